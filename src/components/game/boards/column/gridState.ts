import {replaySteps} from '../../../../engine/column/createWrittenMethod';
import {findCursor, type Cursor} from '../../../../engine/column/cursor';
import {formatWrongHighlight} from '../../../../engine/column/markDraft';
import {
  isFieldStarted,
  listWrongCells,
} from '../../../../engine/column/readWorking';
import type {CellDigits, ColumnDraft} from '../../../../types/games/column';
import type {
  Field,
  GridCell,
  GridSymbol,
  WrittenMethod,
} from '../../../../types/writtenMethod';

export type CellTone =
  | 'printed'
  | 'faint'
  | 'source'
  | 'hint'
  | 'empty'
  | 'written'
  | 'cursor'
  | 'wrong'
  | 'right'
  | 'worked';

interface VisibleCell {
  cell: GridCell;
  digit: number | undefined;
  tone: CellTone;
  isInput: boolean;
}

/** What the grid shows at one moment. */
export interface GridState {
  cells: VisibleCell[];
  symbols: GridSymbol[];
  /** The row that scrolling keeps in view. */
  focusRowIndex: number;
  cursorId?: string;
  /** The cell that carries the tick of a right answer. */
  tickedId?: string;
}

interface GridSpec {
  digits: CellDigits;
  /** Absent once the working is finished. */
  active?: Cursor;
  /** The tone of a printed cell that is pointed at. */
  getHighlight?(cell: GridCell): CellTone | undefined;
  /** The tone of an input or carry cell, or undefined to hide it. */
  getInputTone(cell: GridCell, field: Field): CellTone | undefined;
}

function createGridState(
  method: WrittenMethod,
  {digits, active, getHighlight, getInputTone}: GridSpec,
): GridState {
  const {fields, printedCells, symbols, rowSizes} = method;
  const reachedFields = fields.filter(
    field => field === active?.field || isFieldStarted(field, digits),
  );
  const lastStageIndex = Math.max(
    0,
    ...reachedFields.map(field => field.stageIndex),
  );
  const isReached = ({stageIndex = 0}) => stageIndex <= lastStageIndex;

  function listFieldCells(field: Field): VisibleCell[] {
    // Partial products share one carry row, which shows those of the active one.
    const hasCarries =
      field === active?.field ||
      (field.name === 'result' && isFieldStarted(field, digits));
    const carryCells = hasCarries
      ? field.cells.flatMap(cell => cell.carryCell ?? [])
      : [];
    return [...field.cells, ...carryCells].flatMap(cell => {
      const tone = getInputTone(cell, field);
      return tone ? {cell, digit: digits[cell.id], tone, isInput: true} : [];
    });
  }

  return {
    cells: [
      ...printedCells.map(cell => ({
        cell,
        digit: cell.digit,
        tone: getHighlight?.(cell) ?? (cell.isFaint ? 'faint' : 'printed'),
        isInput: false,
      })),
      ...fields.filter(isReached).flatMap(listFieldCells),
    ],
    symbols: [
      ...symbols.filter(isReached),
      ...(method.listAnnotations?.(digits) ?? []),
    ],
    focusRowIndex:
      active?.cell.rowIndex ??
      (reachedFields.length > 0 ? rowSizes.length - 1 : 0),
  };
}

export function createAnsweringState(
  method: WrittenMethod,
  {digits, cursorId}: ColumnDraft,
  highlights: string[],
): GridState {
  const active = findCursor(method, cursorId);
  const isWrong = ({id}: GridCell) =>
    highlights.includes(formatWrongHighlight(id, digits[id]));
  const isHintPending = method.fields.some(field => field.cells.some(isWrong));
  const litIds = isHintPending ? highlights : active.cell.operandIds.flat();
  const litTone = isHintPending ? 'hint' : 'source';
  const getHighlight = ({id}: GridCell) =>
    litIds.includes(id) ? litTone : undefined;

  function getInputTone(cell: GridCell): CellTone {
    if (isWrong(cell)) {
      return 'wrong';
    }
    if (cell.id === cursorId) {
      return 'cursor';
    }
    return cell.id in digits ? (getHighlight(cell) ?? 'written') : 'empty';
  }

  return {
    ...createGridState(method, {digits, active, getHighlight, getInputTone}),
    cursorId,
  };
}

/** A right working, with its answer in green. */
export function createSolvedState(
  method: WrittenMethod,
  digits: CellDigits,
): GridState {
  const lastField = method.fields[method.fields.length - 1];
  function getInputTone({id, name}: GridCell, field: Field) {
    const isAnswer =
      name === 'quotient' || (field === lastField && name !== 'carry');
    const tone = isAnswer ? 'right' : 'worked';
    return id in digits ? tone : undefined;
  }
  return {
    ...createGridState(method, {digits, getInputTone}),
    tickedId: lastField.cells[0].id,
  };
}

export function createStepState(
  method: WrittenMethod,
  stepIndex: number,
): GridState {
  const digits = replaySteps(method.steps.slice(0, stepIndex + 1));
  if (stepIndex >= method.steps.length - 1) {
    return createSolvedState(method, digits);
  }
  const {cellId, sourceIds, writes} = method.steps[stepIndex];
  const getHighlight = ({id}: GridCell) =>
    sourceIds.includes(id) ? 'source' : undefined;
  function getInputTone(cell: GridCell) {
    if (cell.id in writes) {
      return 'right';
    }
    return cell.id in digits ? (getHighlight(cell) ?? 'worked') : undefined;
  }
  const active = cellId ? findCursor(method, cellId) : undefined;
  return createGridState(method, {digits, active, getHighlight, getInputTone});
}

/** The child's own working, with its first wrong digit marked. A missing digit counts only if `isChecked`. */
export function createReviewState(
  method: WrittenMethod,
  digits: CellDigits,
  isChecked: boolean,
): GridState {
  const firstWrong = listWrongCells(method, digits).find(
    ({id}) => isChecked || id in digits,
  );
  function getInputTone(cell: GridCell) {
    if (cell === firstWrong) {
      return 'wrong';
    }
    return cell.id in digits ? 'worked' : undefined;
  }
  const active = firstWrong ? findCursor(method, firstWrong.id) : undefined;
  return createGridState(method, {digits, active, getInputTone});
}
