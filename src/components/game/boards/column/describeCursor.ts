import {
  findCursor,
  isOnSpareCell,
  type Cursor,
} from '../../../../engine/column/cursor';
import {readNumber} from '../../../../engine/column/readWorking';
import {traceTask} from '../../../../engine/column/traceTask';
import type {CellDigits, ColumnDraft} from '../../../../types/games/column';
import type {MessageKey, Translate} from '../../../../types/message';
import type {
  GridCell,
  GridSymbol,
  PrintedCell,
  WrittenMethod,
} from '../../../../types/writtenMethod';
import {formatCellLabel, getPlaceValueKey} from './cellLabels';

/** Returns a printed digit as the borrow marks of its column have changed it. */
function applyBorrowMarks(
  {name, digit}: PrintedCell,
  columnMarks: GridSymbol[],
): number {
  return columnMarks.reduce((value, mark) => {
    if (name === 'bottom') {
      return mark.kind === 'plusOne' ? value + 1 : value;
    }
    if (mark.kind === 'regrouped') {
      return mark.value;
    }
    return mark.kind === 'borrowedTen' ? value + 10 : value;
  }, digit);
}

/** Built from the values on the paper, right or wrong, so that it reveals nothing. */
function formatTask(
  {field, cell}: Cursor,
  values: CellDigits,
  translate: Translate,
): string {
  const operands = cell.operandIds.flatMap(
    cellIds => readNumber(cellIds, values) ?? [],
  );
  const carry = cell.carryCell && values[cell.carryCell.id];
  const carries = carry === undefined ? [] : [carry];
  const operator = field.task?.operator;
  if (operator === undefined) {
    return operands.join('');
  }
  if (operator === 'add') {
    const addends = [...operands, ...carries];
    return addends.length > 1 ? addends.join(' + ') : '';
  }
  if (operands.length < 2) {
    return '';
  }
  const [left, right] = operands;
  return [
    translate(`column.guide.tasks.${operator}`, {left, right}),
    ...carries,
  ].join(' + ');
}

function getBorrowNoteKey({field, cell}: Cursor): MessageKey {
  const hasEarlierBorrow = traceTask(field.task)
    .slice(0, field.cells.indexOf(cell))
    .some(({carryOut}) => carryOut > 0);
  return hasEarlierBorrow
    ? 'column.guide.repayNote'
    : 'column.guide.borrowNote';
}

/** The note on the first cell of a row. The zeros that shift a partial product are printed to its right. */
function getRowStartNoteKey({columnIndex}: GridCell): MessageKey {
  if (columnIndex >= 0) {
    return 'column.guide.unitsFirst';
  }
  return columnIndex === -1
    ? 'column.guide.zeroPrinted'
    : 'column.guide.zerosPrinted';
}

interface NoteContext {
  hasBorrowMarks: boolean;
  /** A cell is still marked wrong, so no note may suggest Check. */
  hasWrongCell: boolean;
}

function getNoteKey(
  cursor: Cursor,
  digits: CellDigits,
  {hasBorrowMarks, hasWrongCell}: NoteContext,
): MessageKey | null {
  const {field, cell, nextField, isOnCarry} = cursor;
  const cellIndex = field.cells.indexOf(cell);
  const isLastCell = !nextField && cellIndex === field.cells.length - 1;
  if (isOnCarry) {
    return 'column.guide.carry';
  }
  if (isLastCell && cell.id in digits && !hasWrongCell) {
    return 'column.guide.done';
  }
  if (field.cells.some(({borrowId}) => borrowId)) {
    return hasBorrowMarks ? null : getBorrowNoteKey(cursor);
  }
  if (isOnSpareCell(cursor, digits) && !hasWrongCell) {
    return isLastCell ? 'column.guide.lastRowEnd' : 'column.guide.rowEnd';
  }
  if (cell.carryCell) {
    return cell.carryCell.id in digits ? null : 'column.guide.carryNote';
  }
  const isWrittenLeftwards =
    cellIndex === 0 && field.cells[1]?.columnIndex < cell.columnIndex;
  return isWrittenLeftwards && !(cell.id in digits)
    ? getRowStartNoteKey(cell)
    : null;
}

/** Puts into words what the cell under the cursor asks for. */
export function describeCursor(
  method: WrittenMethod,
  {digits, cursorId}: ColumnDraft,
  hasWrongCell: boolean,
  translate: Translate,
) {
  const cursor = findCursor(method, cursorId);
  const {field, cell} = cursor;
  const columnMarks = (method.listAnnotations?.(digits) ?? []).filter(
    mark => mark.columnIndex === cell.columnIndex,
  );
  const printedValues = Object.fromEntries(
    method.printedCells.map(printedCell => [
      printedCell.id,
      applyBorrowMarks(printedCell, columnMarks),
    ]),
  );
  const noteKey = getNoteKey(cursor, digits, {
    hasBorrowMarks: columnMarks.length > 0,
    hasWrongCell,
  });
  return {
    cellLabel: formatCellLabel(cell, digits[cell.id], translate),
    location: translate(
      field.name === 'result' && cell.exponent !== null
        ? getPlaceValueKey(cell.exponent, 'name')
        : `column.numbers.${field.name}`,
    ),
    action: translate(`column.guide.${field.task?.operator ?? 'copy'}`),
    task: formatTask(cursor, {...printedValues, ...digits}, translate),
    note: noteKey ? translate(noteKey) : '',
  };
}
