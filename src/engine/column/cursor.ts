import type {CellDigits, ColumnDraft} from '../../types/games/column';
import type {Field, InputCell, WrittenMethod} from '../../types/writtenMethod';

export interface Cursor {
  field: Field;
  /** The input cell under the cursor, or the one whose carry cell is. */
  cell: InputCell;
  nextField: Field | undefined;
  isOnCarry: boolean;
}

/** An unknown `cursorId` resolves to the first cell. */
export function findCursor({fields}: WrittenMethod, cursorId: string): Cursor {
  const isMatch = (cell: InputCell) =>
    cell.id === cursorId || cell.carryCell?.id === cursorId;
  const fieldIndex = Math.max(
    0,
    fields.findIndex(({cells}) => cells.some(isMatch)),
  );
  const field = fields[fieldIndex];
  const cell = field.cells.find(isMatch) ?? field.cells[0];
  return {
    field,
    cell,
    nextField: fields[fieldIndex + 1],
    isOnCarry: cell.carryCell?.id === cursorId,
  };
}

export function removeDigit(digits: CellDigits, cellId: string): CellDigits {
  const remainingDigits = {...digits};
  delete remainingDigits[cellId];
  return remainingDigits;
}

/** Moves a lone digit of a field that is written tens first into the units cell. */
function alignToUnits({cells}: Field, digits: CellDigits): CellDigits {
  const [first, second] = cells;
  const isTensFirst =
    cells.length === 2 && first.columnIndex < second.columnIndex;
  return isTensFirst && first.id in digits && !(second.id in digits)
    ? {...removeDigit(digits, first.id), [second.id]: digits[first.id]}
    : digits;
}

export function moveCursor(
  method: WrittenMethod,
  draft: ColumnDraft,
  cursorId: string,
): ColumnDraft {
  const {field} = findCursor(method, draft.cursorId);
  const isLeavingField = findCursor(method, cursorId).field !== field;
  return {
    cursorId,
    digits: isLeavingField ? alignToUnits(field, draft.digits) : draft.digits,
  };
}

export function moveToNextField(
  method: WrittenMethod,
  draft: ColumnDraft,
): ColumnDraft {
  const {nextField} = findCursor(method, draft.cursorId);
  return nextField ? moveCursor(method, draft, nextField.cells[0].id) : draft;
}

/** True on the empty last cell of a field: only the child knows whether the number has ended. */
export function isOnSpareCell(
  {field: {cells}, cell}: Cursor,
  digits: CellDigits,
): boolean {
  return (
    cells.length > 1 && cell === cells[cells.length - 1] && !(cell.id in digits)
  );
}
