import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {CellDigits} from '../../../../types/games/column';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {Typography} from '../../../common/Typography';
import {createReviewState} from './gridState';
import {SideCard} from './SideCard';
import {WorkingGrid} from './WorkingGrid';

const MIN_ROW_HEIGHT = 18;

/** The title, padding and border of the card, as a fraction of its width. */
const CHROME_HEIGHT_RATIO = 0.29;

interface OwnWorkingProps {
  method: WrittenMethod;
  digits: CellDigits;
  width: number;
  maxHeight: number;
}

export function OwnWorking({
  method,
  digits,
  width,
  maxHeight,
}: OwnWorkingProps) {
  const {translate} = useMessages();
  return (
    <SideCard testID="own-working" tone="lilac" width={width}>
      <Typography size={width * 0.085} color={COLORS.primaryDark}>
        {translate('column.ownWorking')}
      </Typography>
      <WorkingGrid
        method={method}
        state={createReviewState(method, digits)}
        width={width * 0.9}
        height={maxHeight - width * CHROME_HEIGHT_RATIO}
        minRowHeight={MIN_ROW_HEIGHT}
      />
    </SideCard>
  );
}
