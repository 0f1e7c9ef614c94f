import {memo, useCallback, useLayoutEffect, useRef} from 'react';
import {COLORS, MIN_TARGET_SIZE} from '../../../../config/tokens';
import {selectCell} from '../../../../engine/column/editDraft';
import {
  findCursor,
  isOnSpareCell,
  moveToNextField,
} from '../../../../engine/column/cursor';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {ColumnDraft, ColumnQuestion} from '../../../../types/games/column';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {ActionButton} from '../../../common/ActionButton';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {BoardColumns, PANEL_GAP, splitBoardWidth} from './BoardColumns';
import {describeCursor} from './describeCursor';
import {createAnsweringState, createSolvedState} from './gridState';
import {SideCard} from './SideCard';
import {StepGuide} from './StepGuide';
import {WorkingGrid} from './WorkingGrid';

const PANEL_SHARE = 0.31;

const NextRowButton = memo(ActionButton);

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
  // The handlers read the draft through a ref, so that a key press does not change their identity.
  const draftRef = useRef(draft);
  useLayoutEffect(() => {
    draftRef.current = draft;
  }, [draft]);
  const handleSelectCell = useCallback(
    (cellId: string) =>
      onChangeDraft(selectCell(method, draftRef.current, cellId)),
    [method, onChangeDraft],
  );
  const handleNextRow = useCallback(
    () => onChangeDraft(moveToNextField(method, draftRef.current)),
    [method, onChangeDraft],
  );

  const {panelWidth, gridWidth} = splitBoardWidth(width, PANEL_SHARE);
  const isSolved = marking?.verdict === 'right';
  const state = isSolved
    ? createSolvedState(method, draft.digits)
    : createAnsweringState(
        method,
        draft,
        marking?.verdict === 'wrong' ? marking.highlights : [],
      );
  const grid = (
    <WorkingGrid
      method={method}
      state={state}
      width={gridWidth}
      height={height}
      onSelectCell={isLocked ? undefined : handleSelectCell}
    />
  );
  if (isSolved) {
    return (
      <BoardColumns width={width} grid={grid}>
        <SideCard tone="right" width={panelWidth}>
          <Icon
            name="check"
            size={panelWidth * 0.5}
            color={COLORS.greenDark}
            strokeWidth={3.2}
          />
          <Typography size={panelWidth * 0.16} color={COLORS.greenDark}>
            {translate('column.guide.solved')}
          </Typography>
        </SideCard>
      </BoardColumns>
    );
  }

  const cursor = findCursor(method, draft.cursorId);
  const visibleDigits = {
    ...Object.fromEntries(
      method.printedCells.map(({id, digit}) => [id, digit]),
    ),
    ...draft.digits,
  };
  const hasSeveralRows = method.fields.length > 1;
  const isRowEnding =
    cursor.nextField !== undefined && isOnSpareCell(cursor, draft.digits);
  return (
    <BoardColumns width={width} grid={grid}>
      <StepGuide
        {...describeCursor(cursor, visibleDigits, translate)}
        width={panelWidth}
        maxHeight={
          hasSeveralRows ? height - MIN_TARGET_SIZE - PANEL_GAP : height
        }
      />
      {hasSeveralRows && (
        <NextRowButton
          isSmall={panelWidth < 200}
          isRepeatable
          testID="next-row"
          icon={panelWidth < 130 ? undefined : 'down'}
          tone={isRowEnding ? 'gold' : 'paper'}
          label={translate('column.nextRow')}
          disabled={isLocked || !cursor.nextField}
          onPress={handleNextRow}
        />
      )}
    </BoardColumns>
  );
}
