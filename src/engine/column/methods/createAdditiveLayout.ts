import type {Calculation} from '../../../types/games/column';
import type {GridSymbol, RowSize} from '../../../types/writtenMethod';
import {alignOperands, countDecimals} from '../digits';
import {
  createHeadings,
  createPrintedCells,
  createUnderline,
  MAX_INTEGER_DIGITS,
  type RowSpec,
} from './cells';

/** Lays out the two operands of an addition or a subtraction above its result row. */
export function createAdditiveLayout(
  calculation: Calculation,
  hasCarryRow: boolean,
) {
  const {operator} = calculation;
  const {top, bottom, decimalCount, scale} = alignOperands(calculation);
  const headerSizes: RowSize[] = hasCarryRow ? ['half', 'half'] : ['half'];
  const rowSizes: RowSize[] = [...headerSizes, 'full', 'full', 'full'];
  const rows = (['top', 'bottom', 'result'] as const).map((name, index) => ({
    name,
    rowIndex: headerSizes.length + index,
    exponent: -decimalCount,
  }));
  const [topRow, bottomRow, resultRow] = rows;

  function createOperandCells(row: RowSpec, value: number) {
    const paddingCount = decimalCount - countDecimals(value * scale);
    return createPrintedCells(row, value).map((cell, index) => ({
      ...cell,
      isFaint: index < paddingCount,
    }));
  }

  const topCells = createOperandCells(topRow, top);
  const bottomCells = createOperandCells(bottomRow, bottom);
  const operandLength = Math.max(topCells.length, bottomCells.length);
  // Every sum has a spare cell, so that the row does not reveal a final carry.
  const cellCount =
    operator === 'add'
      ? Math.min(operandLength + 1, MAX_INTEGER_DIGITS + decimalCount)
      : operandLength;
  const separators = rows.map(({rowIndex}): GridSymbol => ({
    kind: 'separator',
    rowIndex,
    columnIndex: -decimalCount,
  }));
  const symbols: GridSymbol[] = [
    ...createHeadings(cellCount, decimalCount),
    {
      kind: 'sign',
      operator,
      rowIndex: bottomRow.rowIndex,
      columnIndex: -operandLength,
    },
    createUnderline(bottomRow.rowIndex, operandLength + 1),
    ...(decimalCount > 0 ? separators : []),
  ];
  return {
    grid: {rowSizes, printedCells: [...topCells, ...bottomCells], symbols},
    operands: [top, bottom],
    topCells,
    resultRow,
    cellCount,
  };
}
