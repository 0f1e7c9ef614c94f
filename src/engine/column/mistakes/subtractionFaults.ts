import type {VoiceKey} from '../../../types/message';
import {
  joinDigits,
  subtractColumn,
  subtractDigits,
  traceColumns,
  type ColumnInput,
  type ColumnRule,
} from '../arithmetic';
import {countDigits} from '../digits';
import type {FaultyAnswer, FaultyRule} from './faultyAnswer';

type Predicate = (input: ColumnInput) => boolean;

const isTopZero: Predicate = ({digits: [top]}) => top === 0;
const isLendingZero: Predicate = input => isTopZero(input) && input.carryIn > 0;
const isPlainZero: Predicate = input => isTopZero(input) && input.carryIn === 0;
const isNinePlusOne: Predicate = ({digits: [, bottom], carryIn}) =>
  bottom + carryIn === 10;

const writeZero: ColumnRule = () => ({digit: 0, carryOut: 0});
const copyTop: ColumnRule = ({digits: [top]}) => ({digit: top, carryOut: 0});
const copyBottom: ColumnRule = ({digits: [, bottom]}) => ({
  digit: bottom,
  carryOut: 0,
});
const ignoreBorrow: ColumnRule = ({digits: [top, bottom]}) =>
  subtractDigits(top, bottom);
const subtractFromNine: ColumnRule = ({digits: [, bottom]}) =>
  subtractDigits(9, bottom);
const subtractSmaller: ColumnRule = ({digits}) =>
  subtractDigits(Math.max(...digits), Math.min(...digits));
const clampAtZero: ColumnRule = ({digits: [top, bottom]}) =>
  subtractDigits(top, Math.min(top, bottom));
const repayToTop: ColumnRule = ({digits: [top, bottom], carryIn}) =>
  subtractDigits(top + carryIn, bottom);

/** Passes each borrow over the zeros to the next digit, which lends until it is 0. */
const skipZeros: ColumnRule = input => {
  const [top, bottom] = input.digits;
  if (top > 0) {
    return subtractDigits(top, bottom + Math.min(top, input.carryIn));
  }
  const {digit, carryOut} = ignoreBorrow(input);
  return {digit, carryOut: carryOut + input.carryIn};
};

const repeatBorrow: ColumnRule = input => {
  const {digit, carryOut} = subtractColumn(input);
  return {digit, carryOut: Math.max(carryOut, input.carryIn)};
};

/** Subtracts correctly, except in the columns that match `predicate`. */
function createConditionalRule(
  predicate: Predicate,
  rule: ColumnRule,
): ColumnRule {
  return input => (predicate(input) ? rule(input) : subtractColumn(input));
}

// Specific rules precede general ones, because the first match names the mistake.
const NO_BORROW_RULES: FaultyRule[] = [
  ['sub-0-minus-n-is-n', createConditionalRule(isTopZero, copyBottom)],
  ['sub-0-minus-n-is-n', createConditionalRule(isPlainZero, copyBottom)],
  ['sub-0-minus-n-is-0', createConditionalRule(isTopZero, writeZero)],
  ['sub-0-minus-n-is-0', createConditionalRule(isPlainZero, writeZero)],
  ['sub-smaller-from-larger', subtractSmaller],
  ['sub-zero-instead', clampAtZero],
];

function listRepaymentRules(minuend: number, subtrahend: number): FaultyRule[] {
  const subtrahendLength = countDigits(subtrahend);
  const isBottomBlank: Predicate = ({exponent}) => exponent >= subtrahendLength;
  const rules: FaultyRule[] = [
    [
      'sub-borrow-from-zero',
      createConditionalRule(isLendingZero, subtractFromNine),
    ],
    ['sub-borrow-across-zero', skipZeros],
    ['sub-stops-at-zero', createConditionalRule(isLendingZero, ignoreBorrow)],
    ['sub-nine-plus-one', createConditionalRule(isNinePlusOne, copyTop)],
    [
      'sub-not-repaid-at-blank',
      createConditionalRule(isBottomBlank, ignoreBorrow),
    ],
    ['sub-borrow-not-repaid', ignoreBorrow],
    ['sub-repaid-wrong-way', repayToTop],
    ['sub-repaid-forever', repeatBorrow],
  ];
  const isPowerOfTen = /^10{3,}$/.test(String(minuend));
  if (isPowerOfTen) {
    rules.unshift([
      'big-each-to-ten',
      input => (input.isLast ? writeZero(input) : ignoreBorrow(input)),
    ]);
  }
  return rules;
}

export function listSubtractionFaults(
  minuend: number,
  subtrahend: number,
): FaultyAnswer[] {
  const runRules = (rules: FaultyRule[], familyHintKey: VoiceKey) =>
    rules.map(([mistakeId, rule]) => ({
      mistakeId,
      value: joinDigits(traceColumns([minuend, subtrahend], rule)),
      familyHintKey,
    }));
  return [
    ...runRules(NO_BORROW_RULES, 'hints.column.borrow'),
    ...runRules(listRepaymentRules(minuend, subtrahend), 'hints.column.repay'),
    {mistakeId: 'sub-adds', value: minuend + subtrahend},
  ];
}
