import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Calculation} from '../../../../types/games/column';
import type {Size} from '../../../../types/geometry';
import {calculateAnswer} from '../../../../utils/calculation';
import {Typography} from '../../../common/Typography';
import {PanelCard} from './PanelCard';

interface DivisionCheckProps extends Size {
  calculation: Calculation;
}

export function DivisionCheck({
  calculation,
  width,
  height,
}: DivisionCheckProps) {
  const {translate} = useMessages();
  const {left, right} = calculation;
  const equation = translate('column.check.equation', {
    left,
    right,
    ...calculateAnswer(calculation),
  });
  const textSize = Math.min(width / 10, height / 4);
  return (
    <PanelCard
      testID="division-check"
      tone="right"
      width={width}
      textSize={textSize}
      style={{height}}>
      <Typography size={textSize} color={COLORS.greenDark}>
        {translate('column.check.formula')}
      </Typography>
      <Typography
        size={Math.min(textSize, (width * 1.6) / equation.length)}
        align="center">
        {equation}
      </Typography>
    </PanelCard>
  );
}
