import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Calculation} from '../../../../types/games/column';
import {calculateAnswer} from '../../../../utils/calculation';
import {Typography} from '../../../common/Typography';
import {SideCard} from './SideCard';

export const CHECK_ASPECT_RATIO = 2.1;

interface DivisionCheckProps {
  calculation: Calculation;
  width: number;
}

export function DivisionCheck({calculation, width}: DivisionCheckProps) {
  const {translate} = useMessages();
  const {left, right} = calculation;
  const equation = translate('column.check.equation', {
    left,
    right,
    ...calculateAnswer(calculation),
  });
  return (
    <SideCard
      testID="division-check"
      tone="right"
      width={width}
      style={{height: width / CHECK_ASPECT_RATIO}}>
      <Typography size={width * 0.1} color={COLORS.greenDark}>
        {translate('column.check.formula')}
      </Typography>
      <Typography
        size={width * Math.min(0.1, 1.6 / equation.length)}
        align="center">
        {equation}
      </Typography>
    </SideCard>
  );
}
