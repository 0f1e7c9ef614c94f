import type {CellDigits, ColumnQuestion} from '../../../types/games/column';
import type {Message} from '../../../types/message';
import type {SubtractionMethod} from '../../../types/question';
import type {
  GridSymbol,
  MethodStep,
  PrintedCell,
  WrittenMethod,
} from '../../../types/writtenMethod';
import {
  joinDigits,
  subtractColumn,
  traceColumns,
  type ColumnTrace,
} from '../arithmetic';
import {countDigits} from '../digits';
import {countRowDecimals, createCells, listColumnOperands} from './cells';
import {createAdditiveLayout} from './createAdditiveLayout';

function getBorrowId(index: number): string {
  return `borrow-${index}`;
}

function listEqualAdditionMarks(
  topCells: PrintedCell[],
  digits: CellDigits,
): GridSymbol[] {
  return topCells
    .filter((_, index) => getBorrowId(index) in digits)
    .flatMap(({rowIndex, columnIndex}) => [
      {kind: 'borrowedTen', rowIndex, columnIndex},
      {kind: 'plusOne', rowIndex: rowIndex + 1, columnIndex: columnIndex - 1},
    ]);
}

function listRegroupingMarks(
  topCells: PrintedCell[],
  digits: CellDigits,
): GridSymbol[] {
  const marks: GridSymbol[] = [];
  let isLending = false;
  topCells.forEach(({digit, rowIndex, columnIndex}, index) => {
    const reducedDigit = isLending ? digit - 1 : digit;
    // A zero that lends must itself borrow from the next column.
    const isBorrowing = getBorrowId(index) in digits || reducedDigit < 0;
    if (isLending || isBorrowing) {
      const value = isBorrowing ? reducedDigit + 10 : reducedDigit;
      marks.push(
        {kind: 'strike', rowIndex, columnIndex},
        {kind: 'regrouped', value, rowIndex: rowIndex - 1, columnIndex},
      );
    }
    isLending = isBorrowing;
  });
  return marks;
}

function createCaption(
  method: SubtractionMethod,
  trace: ColumnTrace,
  isNextTopZero: boolean,
): Message {
  const {carryIn, carryOut, digit} = trace;
  const [top, bottom] = trace.digits;
  const isRegrouping = method === 'regrouping';
  const subtrahend = isRegrouping ? bottom : bottom + carryIn;
  const equation = `${subtrahend + digit} − ${subtrahend} = ${digit}`;
  const values = {
    top,
    bottom,
    subtrahend,
    reducedTop: top - carryIn,
    digit,
    equation,
  };
  if (isRegrouping && top < carryIn) {
    return {key: 'column.steps.regrouping.lendingZero', values};
  }
  if (carryIn > 0) {
    return {
      key: `column.steps.${method}.${carryOut > 0 ? 'repayAndBorrow' : 'repay'}`,
      values,
    };
  }
  if (carryOut === 0) {
    return {
      key: 'column.steps.withoutCarry.write',
      values: {equation, total: digit},
    };
  }
  return isRegrouping && isNextTopZero
    ? {key: 'column.steps.regrouping.borrowAcrossZero', values}
    : {key: `column.steps.${method}.borrow`, values};
}

export function createSubtraction(question: ColumnQuestion): WrittenMethod {
  const {subtractionMethod} = question;
  const isRegrouping = subtractionMethod === 'regrouping';
  const {grid, operands, topCells, resultRow, cellCount} = createAdditiveLayout(
    question,
    isRegrouping,
  );
  const decimalCount = countRowDecimals(resultRow);
  const traces = traceColumns(operands, subtractColumn, cellCount);
  const requiredCount = Math.max(countDigits(joinDigits(traces)), decimalCount);
  const cells = createCells(resultRow, cellCount).map((cell, index) => ({
    ...cell,
    isRequired: index < requiredCount,
    operandIds: listColumnOperands(grid.printedCells, cell.columnIndex),
    borrowId: index < cellCount - 1 ? getBorrowId(index) : undefined,
  }));

  const steps = traces.map((trace, index): MethodStep => {
    const {id: cellId, operandIds, isRequired} = cells[index];
    const sourceIds = operandIds.flat();
    if (!isRequired && index > decimalCount) {
      return {
        caption: {key: 'column.steps.leadingZero'},
        cellId,
        sourceIds,
        writes: {},
      };
    }
    const borrow = trace.carryOut > 0 ? {[getBorrowId(index)]: 1} : {};
    return {
      caption: createCaption(
        subtractionMethod,
        trace,
        topCells[index + 1]?.digit === 0,
      ),
      cellId,
      sourceIds,
      writes: {[cellId]: trace.digit, ...borrow},
    };
  });

  const listMarks = isRegrouping ? listRegroupingMarks : listEqualAdditionMarks;
  return {
    ...grid,
    fields: [
      {
        name: 'result',
        cells,
        task: {operator: 'subtract', operands},
        stageIndex: 0,
      },
    ],
    steps,
    listAnnotations: digits => listMarks(topCells, digits),
  };
}
