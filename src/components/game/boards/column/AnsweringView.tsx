import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {MIN_TARGET_SIZE} from '../../../../config/tokens';
import {
  findCursor,
  isOnSpareCell,
  moveToNextField,
} from '../../../../engine/column/cursor';
import {selectCell} from '../../../../engine/column/editDraft';
import {useMessages} from '../../../../hooks/useMessages';
import {useMetrics} from '../../../../hooks/useMetrics';
import type {BoardProps} from '../../../../types/board';
import type {ColumnDraft, ColumnQuestion} from '../../../../types/games/column';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {ActionButton} from '../../../common/ActionButton';
import {BoardLayout} from './BoardLayout';
import {describeCursor} from './describeCursor';
import {createAnsweringState, createSolvedState} from './gridState';
import {PANEL_GAP, planBoard} from './planBoard';
import {SolvedCard} from './SolvedCard';
import {StepGuide} from './StepGuide';
import {WorkingGrid} from './WorkingGrid';

const MIN_ROW_HEIGHT = 28;
const GUIDE_SHARES = {beside: 0.31, below: 0.19};

const MemoizedButton = memo(ActionButton);

interface AnsweringViewProps extends BoardProps<ColumnQuestion, ColumnDraft> {
  method: WrittenMethod;
}

export function AnsweringView({
  method,
  draft,
  marking,
  width,
  height,
  isLocked,
  onChangeDraft,
}: AnsweringViewProps) {
  const {translate} = useMessages();
  const {isPhone} = useMetrics();
  const handleSelectCell = useLatestCallback((cellId: string) =>
    onChangeDraft(selectCell(method, draft, cellId)),
  );
  const handleNextRow = useLatestCallback(() =>
    onChangeDraft(moveToNextField(method, draft)),
  );

  const {isStacked, gridSize, panelSize} = planBoard(
    method,
    {width, height},
    GUIDE_SHARES,
  );
  const isSolved = marking?.verdict === 'right';
  const highlights = marking?.verdict === 'wrong' ? marking.highlights : [];
  const state = isSolved
    ? createSolvedState(method, draft.digits)
    : createAnsweringState(method, draft, highlights);
  const cursor = findCursor(method, draft.cursorId);
  const hasWrongCell = state.cells.some(({tone}) => tone === 'wrong');
  const hasNextRowButton = !isSolved && method.fields.length > 1;
  const isRowEnding =
    cursor.nextField !== undefined && isOnSpareCell(cursor, draft.digits);

  return (
    <BoardLayout
      width={width}
      height={height}
      isStacked={isStacked}
      grid={
        <WorkingGrid
          method={method}
          state={state}
          {...gridSize}
          minRowHeight={MIN_ROW_HEIGHT}
          onSelectCell={isLocked ? undefined : handleSelectCell}
        />
      }>
      {isSolved ? (
        <SolvedCard {...panelSize} isHorizontal={isStacked} />
      ) : (
        <StepGuide
          {...describeCursor(method, draft, hasWrongCell, translate)}
          width={panelSize.width}
          height={
            panelSize.height -
            (hasNextRowButton ? MIN_TARGET_SIZE + 2 * PANEL_GAP : 0)
          }
          isHorizontal={isStacked}
        />
      )}
      {hasNextRowButton && (
        <MemoizedButton
          isSmall={isPhone}
          activation="touchStart"
          testID="next-row"
          icon={isPhone ? undefined : 'down'}
          tone={isRowEnding ? 'gold' : 'paper'}
          label={translate('column.nextRow')}
          disabled={isLocked || !cursor.nextField}
          onPress={handleNextRow}
        />
      )}
    </BoardLayout>
  );
}
