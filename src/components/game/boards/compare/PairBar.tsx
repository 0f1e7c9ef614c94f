import {memo} from 'react';
import {COLORS} from '../../../../config/tokens';
import type {FractionPair} from '../../../../types/games/compare';
import type {Size} from '../../../../types/geometry';
import {FractionBar} from '../../pictures/FractionBar';

const SIDE_COLORS = [COLORS.teal, COLORS.pink];

interface PairBarProps extends Size {
  pair: FractionPair;
  sideIndex: number;
}

/** The bar of one side of a pair, on the same scale as the other side. */
export const PairBar = memo(function PairSideBar({
  pair,
  sideIndex,
  ...size
}: PairBarProps) {
  const {numerator, denominator} = pair[sideIndex];
  const maxValue = Math.max(
    ...pair.map(fraction => fraction.numerator / fraction.denominator),
  );
  return (
    <FractionBar
      denominator={denominator}
      segments={[{pieceCount: numerator, color: SIDE_COLORS[sideIndex]}]}
      wholeCapacity={Math.ceil(maxValue)}
      hasHalfMark={pair.every(fraction => fraction.denominator > 1)}
      {...size}
    />
  );
});
