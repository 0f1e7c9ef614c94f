import {isOnSpareCell, type Cursor} from '../../../../engine/column/cursor';
import {readNumber} from '../../../../engine/column/readWorking';
import type {CellDigits} from '../../../../types/games/column';
import type {MessageKey, Translate} from '../../../../types/message';
import {getPlaceValueKey} from './placeValues';

/** Built from the digits on the paper, right or wrong, so that it reveals nothing. */
function formatTask(
  {field, cell}: Cursor,
  digits: CellDigits,
  translate: Translate,
): string {
  const operands = cell.operandIds.flatMap(
    cellIds => readNumber(cellIds, digits) ?? [],
  );
  const carries =
    cell.carryCell && cell.carryCell.id in digits
      ? [digits[cell.carryCell.id]]
      : [];
  const operator = field.task?.operator;
  if (operator === undefined || operator === 'add') {
    return [...operands, ...carries].join(' + ');
  }
  const [left, right] = operands;
  return operands.length === 2
    ? [
        translate(`column.guide.tasks.${operator}`, {left, right}),
        ...carries,
      ].join(' + ')
    : '';
}

function getNoteKey(cursor: Cursor, digits: CellDigits): MessageKey | null {
  const {field, cell, nextField, isOnCarry} = cursor;
  const cellIndex = field.cells.indexOf(cell);
  if (isOnCarry) {
    return 'column.guide.carry';
  }
  if (isOnSpareCell(cursor, digits)) {
    return nextField ? 'column.guide.rowEnd' : 'column.guide.lastRowEnd';
  }
  if (
    !nextField &&
    field.cells.every(({id}) => id in digits) &&
    cellIndex === field.cells.length - 1
  ) {
    return 'column.guide.done';
  }
  if (cell.borrowId) {
    return cellIndex === 0
      ? 'column.guide.borrowNote'
      : 'column.guide.repayNote';
  }
  if (cell.carryCell) {
    return cell.carryCell.id in digits ? null : 'column.guide.carryNote';
  }
  const isWrittenLeftwards =
    cellIndex === 0 && field.cells[1]?.columnIndex < cell.columnIndex;
  return isWrittenLeftwards ? 'column.guide.unitsFirst' : null;
}

/** Puts into words what the cell under the cursor asks for. `digits` includes the printed ones. */
export function describeCursor(
  cursor: Cursor,
  digits: CellDigits,
  translate: Translate,
) {
  const {field, cell} = cursor;
  const noteKey = getNoteKey(cursor, digits);
  return {
    location: translate(
      field.name === 'result' && cell.exponent !== null
        ? getPlaceValueKey(cell.exponent, 'name')
        : `column.numbers.${field.name}`,
    ),
    action: translate(`column.guide.${field.task?.operator ?? 'copy'}`),
    task: formatTask(cursor, digits, translate),
    note: noteKey ? translate(noteKey) : '',
  };
}
