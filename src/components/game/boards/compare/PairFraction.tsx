import {memo} from 'react';
import {COLORS} from '../../../../config/tokens';
import type {FractionPair} from '../../../../types/games/compare';
import {StackedFraction} from '../../../common/StackedFraction';
import {Typography} from '../../../common/Typography';

const SIDE_COLORS = [COLORS.tealDark, COLORS.pinkDark];

interface PairFractionProps {
  pair: FractionPair;
  sideIndex: number;
  size: number;
}

export const PairFraction = memo(function PairSideFraction({
  pair,
  sideIndex,
  size,
}: PairFractionProps) {
  const fraction = pair[sideIndex];
  const color = SIDE_COLORS[sideIndex];
  return fraction.denominator === 1 ? (
    <Typography size={size * 1.5} color={color}>
      {fraction.numerator}
    </Typography>
  ) : (
    <StackedFraction {...fraction} size={size} color={color} />
  );
});
