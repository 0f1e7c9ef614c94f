import type {ColumnDraft} from '../../types/games/column';
import type {InputKey} from '../../types/keypad';
import type {InputCell, WrittenMethod} from '../../types/writtenMethod';
import {
  findCursor,
  isOnSpareCell,
  moveCursor,
  moveToNextField,
  removeDigit,
} from './cursor';
import {listCellIds} from './methods/cells';
import {listInputCells} from './readWorking';

function writeDigit(
  method: WrittenMethod,
  draft: ColumnDraft,
  digit: number,
): ColumnDraft {
  const {cell, isOnCarry} = findCursor(method, draft.cursorId);
  const cells = listInputCells(method);
  const nextCell = isOnCarry ? cell : (cells[cells.indexOf(cell) + 1] ?? cell);
  return {
    digits: {...draft.digits, [draft.cursorId]: digit},
    cursorId: nextCell.id,
  };
}

/** Clears the cell under the cursor or, if that is empty, the last written cell before it. */
function eraseDigit(
  method: WrittenMethod,
  {digits, cursorId}: ColumnDraft,
): ColumnDraft {
  const {cell, isOnCarry} = findCursor(method, cursorId);
  if (isOnCarry || cursorId in digits) {
    return {digits: removeDigit(digits, cursorId), cursorId: cell.id};
  }
  const cells = listInputCells(method);
  const earlierCells = cells.slice(0, cells.indexOf(cell)).reverse();
  const target = earlierCells.find(({id}) => id in digits) ?? cells[0];
  return {digits: removeDigit(digits, target.id), cursorId: target.id};
}

/** Toggles the borrow of `cell`'s column, or moves the cursor to or from its carry cell. */
function selectCarry(
  method: WrittenMethod,
  draft: ColumnDraft,
  cell: InputCell,
): ColumnDraft {
  const {borrowId, carryCell} = cell;
  const {digits, cursorId} = draft;
  if (borrowId) {
    return {
      cursorId,
      digits:
        borrowId in digits
          ? removeDigit(digits, borrowId)
          : {...digits, [borrowId]: 1},
    };
  }
  return moveCursor(
    method,
    draft,
    carryCell && cursorId !== carryCell.id ? carryCell.id : cell.id,
  );
}

// The two keys show arrows, so within a row they move as the arrows point.
function moveLeft(method: WrittenMethod, draft: ColumnDraft): ColumnDraft {
  const {field, cell} = findCursor(method, draft.cursorId);
  const cellIds = listCellIds(field.cells);
  const previousField = method.fields[method.fields.indexOf(field) - 1];
  const targetId =
    cellIds[cellIds.indexOf(cell.id) - 1] ??
    previousField?.cells[0].id ??
    cell.id;
  return moveCursor(method, draft, targetId);
}

function moveRight(method: WrittenMethod, draft: ColumnDraft): ColumnDraft {
  const cursor = findCursor(method, draft.cursorId);
  const cellIds = listCellIds(cursor.field.cells);
  const targetId = cellIds[cellIds.indexOf(cursor.cell.id) + 1];
  const isEndingField = cursor.nextField && isOnSpareCell(cursor, draft.digits);
  return targetId && !isEndingField
    ? moveCursor(method, draft, targetId)
    : moveToNextField(method, draft);
}

export function applyKey(
  method: WrittenMethod,
  draft: ColumnDraft,
  key: InputKey,
): ColumnDraft {
  switch (key) {
    case 'erase':
      return eraseDigit(method, draft);
    case 'previous':
      return moveLeft(method, draft);
    case 'next':
      return moveRight(method, draft);
    case 'carry':
    case 'borrow':
      return selectCarry(
        method,
        draft,
        findCursor(method, draft.cursorId).cell,
      );
    case 'separator':
      return draft;
    default:
      return writeDigit(method, draft, Number(key));
  }
}

/** Applies a tap: it moves the cursor to an input or carry cell, and toggles the borrow of a top digit. */
export function selectCell(
  method: WrittenMethod,
  draft: ColumnDraft,
  cellId: string,
): ColumnDraft {
  const printedCell = method.printedCells.find(({id}) => id === cellId);
  if (!printedCell) {
    return moveCursor(method, draft, cellId);
  }
  const borrowingCell = listInputCells(method).find(
    cell => cell.borrowId && cell.columnIndex === printedCell.columnIndex,
  );
  return borrowingCell && printedCell.name === 'top'
    ? selectCarry(method, draft, borrowingCell)
    : draft;
}
