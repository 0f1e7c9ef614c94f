import type {Message} from '../../../types/message';
import type {
  Field,
  GridSymbol,
  MethodStep,
  NumberName,
  PrintedCell,
} from '../../../types/writtenMethod';
import type {DivisionCycle} from '../arithmetic';
import {countDigits, getDigit} from '../digits';
import {createCells, listCellIds, type RowSpec} from './cells';

interface CycleContext {
  cycleIndex: number;
  divisor: number;
  divisorIds: string[];
  dividendCells: PrintedCell[];
  /** The cells that hold the cycle's partial dividend. */
  partialDividendIds: string[];
}

interface NumberFieldSpec extends RowSpec {
  value: number;
  cellCount: number;
  task: Field['task'];
  operandIds: string[][];
  caption: Message;
}

const SINGLE_DIGIT_NAMES: NumberName[] = ['quotient', 'broughtDown'];

/** Creates a field and the one step that fills it. */
function createNumberField(stageIndex: number, spec: NumberFieldSpec) {
  const {name, value, task, operandIds, caption} = spec;
  const cells = createCells(
    {...spec, id: `${name}${stageIndex}`},
    spec.cellCount,
  ).map((cell, index) => ({
    ...cell,
    exponent: SINGLE_DIGIT_NAMES.includes(name) ? null : index,
    isRequired: index < countDigits(value),
    operandIds,
  }));
  const field: Field = {name, cells, task, stageIndex};
  const step: MethodStep = {
    caption,
    cellId: cells[0].id,
    sourceIds: operandIds.flat(),
    writes: Object.fromEntries(
      cells
        .filter(cell => cell.isRequired)
        .map((cell, index) => [cell.id, getDigit(value, index)]),
    ),
  };
  return {field, step, cellIds: listCellIds(cells)};
}

/** Creates the rows of one cycle: divide, multiply, subtract and bring down. */
export function createDivisionCycle(
  cycle: DivisionCycle,
  context: CycleContext,
) {
  const {exponent, partialDividend, quotientDigit} = cycle;
  const {cycleIndex, divisor, divisorIds, dividendCells, partialDividendIds} =
    context;
  const isLastCycle = exponent === 0;
  const productRowIndex = 2 * cycleIndex + 1;
  const width = countDigits(partialDividend);
  const values = {...cycle, divisor, count: quotientDigit};

  const quotient = createNumberField(cycleIndex, {
    name: 'quotient',
    rowIndex: 1,
    columnIndex: cycleIndex + 1,
    value: quotientDigit,
    cellCount: 1,
    task: {operator: 'divide', operands: [partialDividend, divisor]},
    operandIds: [partialDividendIds, divisorIds],
    caption: {
      key: `column.steps.${quotientDigit === 0 ? 'doesNotFit' : 'fits'}`,
      values,
    },
  });
  const product = createNumberField(cycleIndex, {
    name: 'product',
    rowIndex: productRowIndex,
    columnIndex: -exponent,
    value: cycle.product,
    cellCount: width,
    task: {operator: 'multiply', operands: [divisor, quotientDigit]},
    operandIds: [quotient.cellIds, divisorIds],
    caption: {key: 'column.steps.product', values},
  });
  if (divisor < 10) {
    // A table fact is written as it is said, tens first.
    product.field.cells.reverse();
  }
  const remainder = createNumberField(cycleIndex, {
    name: 'remainder',
    rowIndex: productRowIndex + 1,
    columnIndex: -exponent,
    value: cycle.remainder,
    cellCount: isLastCycle ? width : Math.min(width, divisorIds.length),
    task: {operator: 'subtract', operands: [partialDividend, cycle.product]},
    operandIds: [partialDividendIds, product.cellIds],
    caption: {key: 'column.steps.remainder', values},
  });
  const numbers = [quotient, product, remainder];
  const nextDividendIds = [...remainder.cellIds];
  if (!isLastCycle) {
    const {id, digit, columnIndex} = dividendCells[exponent - 1];
    const broughtDown = createNumberField(cycleIndex, {
      name: 'broughtDown',
      rowIndex: productRowIndex + 1,
      columnIndex,
      value: digit,
      cellCount: 1,
      task: null,
      operandIds: [[id]],
      caption: {
        key: 'column.steps.bringDown',
        values: {digit, total: cycle.remainder * 10 + digit},
      },
    });
    numbers.push(broughtDown);
    nextDividendIds.push(...broughtDown.cellIds);
  }

  const signPosition = {
    rowIndex: productRowIndex,
    columnIndex: -exponent - width,
    stageIndex: cycleIndex,
  };
  const symbols: GridSymbol[] = [
    {kind: 'sign', operator: 'subtract', ...signPosition},
    {kind: 'underline', columnCount: width + 1, ...signPosition},
  ];
  return {
    fields: numbers.map(({field}) => field),
    steps: numbers.map(({step}) => step),
    symbols,
    nextDividendIds,
  };
}
