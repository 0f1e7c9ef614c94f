import type {CellDigits} from '../../../types/games/column';
import type {Message} from '../../../types/message';
import type {Field, InputCell, MethodStep} from '../../../types/writtenMethod';
import {joinDigitsWithCarry, type ColumnTrace} from '../arithmetic';
import {countDigits} from '../digits';
import {traceTask} from '../traceTask';
import {countRowDecimals, createCells, type RowSpec} from './cells';

interface CarryRowSpec extends RowSpec {
  /** The addends, or the multiplicand and a one-digit factor. */
  task: {operator: 'add' | 'multiply'; operands: number[]};
  cellCount: number;
  carryRowIndex: number;
  /** `index` counts the row's cells from the right. */
  listOperandIds(index: number): string[][];
}

/** Lists the numbers that are said aloud for a column. A blank is not one of them. */
function listTerms(
  row: CarryRowSpec,
  {digits, exponent}: ColumnTrace,
): number[] {
  const {task} = row;
  return task.operator === 'multiply'
    ? [task.operands[1], digits[0]]
    : digits.filter(
        (_, index) =>
          exponent <= countRowDecimals(row) ||
          exponent < countDigits(task.operands[index]),
      );
}

function createCaption(row: CarryRowSpec, trace: ColumnTrace): Message {
  const {carryIn, carryOut, digit, isLast} = trace;
  const total = carryOut * 10 + digit;
  const terms = listTerms(row, trace);
  const expression = terms.join(row.task.operator === 'add' ? ' + ' : ' × ');
  const equation =
    terms.length > 1 ? `${expression} = ${total - carryIn}` : expression;
  const values = {equation, total, digit, carryIn, carryOut};
  const action = carryOut > 0 && !isLast ? 'carry' : 'write';
  if (carryIn > 0) {
    return {key: `column.steps.withCarry.${action}`, values};
  }
  return {
    key: `column.steps.withoutCarry.${terms.length > 1 ? action : 'copy'}`,
    values,
  };
}

function listWrites(
  cells: InputCell[],
  {exponent, digit, carryOut, isLast}: ColumnTrace,
): CellDigits {
  const writes = {[cells[exponent].id]: digit};
  if (carryOut === 0) {
    return writes;
  }
  const nextCell = cells[exponent + 1];
  const target = !isLast && nextCell.carryCell ? nextCell.carryCell : nextCell;
  return {...writes, [target.id]: carryOut};
}

/** Creates a row that is written from the right with carries: a sum or a product by one digit. */
export function createCarryRow(row: CarryRowSpec): {
  field: Field;
  steps: MethodStep[];
} {
  const {name, task} = row;
  const decimalCount = countRowDecimals(row);
  const traces = traceTask(task, decimalCount + 1);
  const value = joinDigitsWithCarry(traces);
  const isOptionalRow = value === 0 && name !== 'result';
  const requiredCount = isOptionalRow
    ? 0
    : Math.max(countDigits(value), decimalCount);
  const carryCells = createCells(
    {
      name: 'carry',
      id: `carry-${name}`,
      rowIndex: row.carryRowIndex,
      exponent: -decimalCount,
    },
    row.cellCount,
  );
  const cells = createCells(row, row.cellCount).map((cell, index) => {
    const operandIds = row.listOperandIds(index);
    const hasCarryCell = index > 0 && operandIds.length > 0;
    return {
      ...cell,
      isRequired: index < requiredCount,
      operandIds,
      carryCell: hasCarryCell ? carryCells[index] : undefined,
    };
  });
  return {
    field: {name, cells, task, stageIndex: 0},
    steps: traces.map((trace, index) => ({
      caption: createCaption(row, trace),
      cellId: cells[index].id,
      sourceIds: [...cells[index].operandIds.flat(), carryCells[index].id],
      writes: listWrites(cells, trace),
    })),
  };
}
