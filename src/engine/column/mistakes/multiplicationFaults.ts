import {sumNumbers} from '../../../utils/numbers';
import {
  createMultiplyRule,
  joinDigitsWithCarry,
  splitTotal,
  traceColumns,
  type ColumnRule,
} from '../arithmetic';
import {countDigits, getDigit, listDigits} from '../digits';
import {
  dropCarry,
  listCarryFaults,
  swapCarry,
  writeWholeTotal,
  type FaultyAnswer,
} from './faultyAnswer';

/** Lists the faulty products of one row. Every `factor` yields the same mistakes in the same order. */
export function listRowFaults(
  multiplicand: number,
  factor: number,
): FaultyAnswer[] {
  const multiplyColumn = createMultiplyRule(factor);
  const addCarryFirst: ColumnRule = ({digits: [digit], carryIn}) =>
    splitTotal((digit + carryIn) * factor);
  const treatZeroAsOne: ColumnRule = ({digits: [digit], carryIn}) => {
    const product =
      digit * factor === 0 ? Math.max(digit, factor) : digit * factor;
    return splitTotal(product + carryIn);
  };
  return [
    ...listCarryFaults([multiplicand], multiplyColumn, [
      ['mul-carry-dropped', dropCarry(multiplyColumn)],
      ['mul-carry-first', addCarryFirst],
      ['mul-whole-products', writeWholeTotal(multiplyColumn)],
      ['mul-carry-swapped', swapCarry(multiplyColumn)],
    ]),
    {
      mistakeId: 'mul-zero-as-one',
      value: joinDigitsWithCarry(traceColumns([multiplicand], treatZeroAsOne)),
    },
    {
      mistakeId: 'mul-no-place-value',
      value: sumNumbers(listDigits(multiplicand)) * factor,
    },
  ];
}

function sumShiftedRows(rows: number[], maxShift = Infinity): number {
  return sumNumbers(
    rows.map((row, index) => row * 10 ** Math.min(index, maxShift)),
  );
}

/** Lists the results of making the same mistake in every row. */
function listRepeatedRowFaults(
  multiplicand: number,
  factors: number[],
): FaultyAnswer[] {
  const faultsByRow = factors.map(factor =>
    listRowFaults(multiplicand, factor),
  );
  return faultsByRow[0].map((fault, faultIndex) => ({
    ...fault,
    value: sumShiftedRows(faultsByRow.map(faults => faults[faultIndex].value)),
  }));
}

function listShiftFaults(rows: number[]): FaultyAnswer[] {
  const familyHintKey = 'hints.column.shift';
  const nonZeroRows = rows.filter(row => row > 0);
  return [
    {
      mistakeId: 'mul-zero-row',
      value: sumShiftedRows(nonZeroRows),
      familyHintKey,
    },
    {mistakeId: 'mul-no-shift', value: sumShiftedRows(rows, 0), familyHintKey},
    {
      mistakeId: 'mul-third-row-shift',
      value: sumShiftedRows(rows, 1),
      familyHintKey,
    },
  ];
}

function listOmissionFaults(
  multiplicand: number,
  multiplier: number,
): FaultyAnswer[] {
  const familyHintKey = 'hints.column.everyDigit';
  const factors = listDigits(multiplier);
  const multiplyWithinColumn: ColumnRule = ({
    digits: [top, bottom],
    exponent,
    carryIn,
  }) => splitTotal((exponent < factors.length ? top * bottom : top) + carryIn);
  const faults: FaultyAnswer[] = [
    {
      mistakeId: 'mul-partial-missing',
      value: multiplicand * (multiplier % 10),
      familyHintKey,
    },
    {
      mistakeId: 'mul-partial-missing',
      value: multiplicand * (multiplier % 100),
      familyHintKey,
    },
    {
      mistakeId: 'mul-columnwise',
      value: joinDigitsWithCarry(
        traceColumns([multiplicand, multiplier], multiplyWithinColumn),
      ),
      familyHintKey,
    },
  ];
  if (countDigits(multiplicand) === factors.length) {
    const diagonal = factors.map(
      (factor, exponent) =>
        factor * getDigit(multiplicand, exponent) * 100 ** exponent,
    );
    faults.push({
      mistakeId: 'mul-grid-diagonal',
      value: sumNumbers(diagonal),
      familyHintKey,
    });
  }
  return faults;
}

export function listMultiplicationFaults(
  multiplicand: number,
  multiplier: number,
): FaultyAnswer[] {
  const factors = listDigits(multiplier);
  if (factors.length === 1) {
    return listRowFaults(multiplicand, multiplier);
  }
  return [
    ...listShiftFaults(factors.map(factor => factor * multiplicand)),
    ...listOmissionFaults(multiplicand, multiplier),
    ...listRepeatedRowFaults(multiplicand, factors),
  ];
}
