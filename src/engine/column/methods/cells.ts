import {MAX_NUMBER} from '../../../config/limits';
import type {
  GridCell,
  GridSymbol,
  NumberName,
  PrintedCell,
} from '../../../types/writtenMethod';
import {createRange} from '../../../utils/numbers';
import {countDigits, getDigit} from '../digits';

export const MAX_INTEGER_DIGITS = countDigits(MAX_NUMBER);

export interface RowSpec {
  name: NumberName;
  /** Defaults to `name`. Needed where a name occurs more than once. */
  id?: string;
  rowIndex: number;
  /** The column of the last digit. Defaults to 0. */
  columnIndex?: number;
  /** The place value of the last digit. Defaults to 0, and is negative for decimals. */
  exponent?: number;
}

export function countRowDecimals({exponent = 0}: RowSpec): number {
  return Math.max(0, -exponent);
}

/** Creates `cellCount` adjacent cells, least significant first. */
export function createCells(
  {name, id = name, rowIndex, columnIndex = 0, exponent = 0}: RowSpec,
  cellCount: number,
): GridCell[] {
  return createRange(cellCount).map(index => ({
    id: `${id}-${index}`,
    name,
    exponent: exponent + index,
    rowIndex,
    columnIndex: columnIndex - index,
  }));
}

export function createPrintedCells(row: RowSpec, value: number): PrintedCell[] {
  const cellCount = Math.max(countDigits(value), countRowDecimals(row) + 1);
  return createCells(row, cellCount).map((cell, index) => ({
    ...cell,
    digit: getDigit(value, index),
    isFaint: false,
  }));
}

export function createHeadings(
  columnCount: number,
  decimalCount = 0,
): GridSymbol[] {
  return createRange(columnCount).map(index => ({
    kind: 'heading',
    exponent: index - decimalCount,
    rowIndex: 0,
    columnIndex: -index,
  }));
}

/** Creates the line under the last `columnCount` columns of a row. */
export function createUnderline(
  rowIndex: number,
  columnCount: number,
): GridSymbol {
  return {
    kind: 'underline',
    rowIndex,
    columnIndex: 1 - columnCount,
    columnCount,
  };
}

/** Lists the ids of `cells` from left to right. */
export function listCellIds(cells: GridCell[]): string[] {
  return [...cells]
    .sort((first, second) => first.columnIndex - second.columnIndex)
    .map(cell => cell.id);
}

/** Lists the cells of one column as one-digit operands. */
export function listColumnOperands(
  cells: GridCell[],
  columnIndex: number,
): string[][] {
  return cells
    .filter(cell => cell.columnIndex === columnIndex)
    .map(cell => [cell.id]);
}
