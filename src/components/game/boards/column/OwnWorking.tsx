import {BORDER_WIDTH, COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {CellDigits} from '../../../../types/games/column';
import type {Size} from '../../../../types/geometry';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {clampNumber} from '../../../../utils/numbers';
import {Typography} from '../../../common/Typography';
import {createReviewState} from './gridState';
import {PanelCard} from './PanelCard';
import {WorkingGrid} from './WorkingGrid';

const MIN_ROW_HEIGHT = 14;

/** The height of the title with the card's padding, in multiples of the text size. */
const TITLE_HEIGHT_EMS = 2.6;

interface OwnWorkingProps extends Size {
  method: WrittenMethod;
  digits: CellDigits;
  /** False for a working that the child has yet to finish. */
  isChecked: boolean;
  isHorizontal: boolean;
}

export function OwnWorking({
  method,
  digits,
  isChecked,
  width,
  height,
  isHorizontal,
}: OwnWorkingProps) {
  const {translate} = useMessages();
  const textSize = clampNumber(
    isHorizontal ? width / 28 : Math.min(width / 12, height / 16),
    11,
    24,
  );
  const innerHeight = height - 2 * BORDER_WIDTH;
  const gridSize = isHorizontal
    ? {width: width * 0.6, height: innerHeight - BORDER_WIDTH}
    : {width: width * 0.88, height: innerHeight - textSize * TITLE_HEIGHT_EMS};
  return (
    <PanelCard
      testID="own-working"
      tone="lilac"
      width={width}
      textSize={textSize}
      isHorizontal={isHorizontal}
      style={isHorizontal && {height}}>
      <Typography size={textSize} color={COLORS.primaryDark}>
        {translate('column.ownWorking')}
      </Typography>
      <WorkingGrid
        method={method}
        state={createReviewState(method, digits, isChecked)}
        {...gridSize}
        minRowHeight={MIN_ROW_HEIGHT}
      />
    </PanelCard>
  );
}
