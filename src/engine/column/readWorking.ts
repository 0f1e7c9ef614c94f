import type {
  Calculation,
  CellDigits,
  FinalAnswer,
} from '../../types/games/column';
import type {Field, InputCell, WrittenMethod} from '../../types/writtenMethod';
import {replaySteps} from './createWrittenMethod';
import {alignOperands} from './digits';
import {listCellIds} from './methods/cells';

export function listInputCells(method: WrittenMethod): InputCell[] {
  return method.fields.flatMap(field => field.cells);
}

export function isFieldStarted(field: Field, digits: CellDigits): boolean {
  return field.cells.some(({id}) => id in digits);
}

/** Reads cells as one number. Returns null if all are empty, or if one is empty after the first digit. */
export function readNumber(
  cellIds: string[],
  digits: CellDigits,
): number | null {
  const text = cellIds.map(id => digits[id] ?? ' ').join('');
  return /^ *\d+$/.test(text) ? Number(text) : null;
}

export function readField(field: Field, digits: CellDigits): number | null {
  return readNumber(listCellIds(field.cells), digits);
}

function readDivisionAnswer(
  method: WrittenMethod,
  digits: CellDigits,
): FinalAnswer | null {
  const writtenCells = listInputCells(method).filter(({id}) => id in digits);
  const lastRowIndex = Math.max(
    ...writtenCells
      .filter(({name}) => name === 'remainder')
      .map(cell => cell.rowIndex),
  );
  const value = readNumber(
    listCellIds(writtenCells.filter(({name}) => name === 'quotient')),
    digits,
  );
  const remainder = readNumber(
    listCellIds(writtenCells.filter(({rowIndex}) => rowIndex === lastRowIndex)),
    digits,
  );
  return value === null || remainder === null ? null : {value, remainder};
}

/** True if no remainder follows the last quotient digit. A 0 needs none, since it subtracts nothing. */
export function hasOpenDivisionCycle(
  method: WrittenMethod,
  digits: CellDigits,
): boolean {
  const lastCell = listInputCells(method)
    .filter(
      ({id, name}) =>
        id in digits && (name === 'quotient' || name === 'remainder'),
    )
    .at(-1);
  return lastCell?.name === 'quotient' && digits[lastCell.id] !== 0;
}

/** Returns the answer that the working ends with, or null if it has none yet. */
export function readFinalAnswer(
  calculation: Calculation,
  method: WrittenMethod,
  digits: CellDigits,
): FinalAnswer | null {
  if (calculation.operator === 'divide') {
    return readDivisionAnswer(method, digits);
  }
  const value = readField(method.fields[method.fields.length - 1], digits);
  return value === null
    ? null
    : {value: value * alignOperands(calculation).scale};
}

/** Lists the cells with a wrong or missing digit, in written order. Carries and borrows are not read. */
export function listWrongCells(
  method: WrittenMethod,
  digits: CellDigits,
): InputCell[] {
  const solution = replaySteps(method.steps);
  return listInputCells(method).filter(({id, isRequired}) =>
    id in digits ? digits[id] !== (solution[id] ?? 0) : isRequired,
  );
}
