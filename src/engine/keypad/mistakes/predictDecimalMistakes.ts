import type {AdditiveOperator} from '../../../types/games/keypad';
import type {MistakePrediction} from '../../../types/marking';
import {applyOperator} from '../applyOperator';
import {convertHundredthsToEntry, normalizeEntry} from '../entries';
import {createPredictions, type MistakeCandidate} from '../../predictions';

/** A decimal as the child sees it: 3,5 is {integerPart: 3, decimalDigits: "5"}. */
interface WrittenDecimal {
  hundredths: number;
  integerPart: number;
  decimalDigits: string;
}

type DecimalRule = (
  operator: AdditiveOperator,
  left: WrittenDecimal,
  right: WrittenDecimal,
) => MistakeCandidate;

const OPERAND_HIGHLIGHTS = ['left', 'right'];

function splitDecimal(hundredths: number, isMoney: boolean): WrittenDecimal {
  const [, digits = ''] = convertHundredthsToEntry(hundredths).split('.');
  return {
    hundredths,
    integerPart: Math.floor(hundredths / 100),
    decimalDigits: isMoney && digits ? digits.padEnd(2, '0') : digits,
  };
}

const alignLastDigits: DecimalRule = (operator, left, right) => {
  const digitCounts = [left.decimalDigits.length, right.decimalDigits.length];
  const result = applyOperator(
    operator,
    Number(`${left.integerPart}${left.decimalDigits}`),
    Number(`${right.integerPart}${right.decimalDigits}`),
  );
  const scale = 10 ** (2 - Math.max(...digitCounts));
  return {
    mistakeId: digitCounts.includes(0)
      ? 'dadd-integer-as-decimal'
      : 'dadd-right-aligned',
    // When misalignment makes the top number the smaller, children swap the two.
    answer: [convertHundredthsToEntry(Math.abs(result) * scale)],
    highlights: OPERAND_HIGHLIGHTS,
  };
};

const combinePartsSeparately: DecimalRule = (operator, left, right) => {
  const integerPart = applyOperator(
    operator,
    left.integerPart,
    right.integerPart,
  );
  const decimalPart = applyOperator(
    operator,
    Number(left.decimalDigits),
    Number(right.decimalDigits),
  );
  return {
    mistakeId: 'dadd-two-integers',
    answer: [normalizeEntry(`${integerPart}.${decimalPart}`)],
    highlights: OPERAND_HIGHLIGHTS,
    isApplicable: decimalPart >= 0,
  };
};

const dropCarryAtSeparator: DecimalRule = (operator, left, right) => {
  const integerSum = left.integerPart + right.integerPart;
  const decimalSum = (left.hundredths + right.hundredths) % 100;
  return {
    mistakeId: 'dadd-no-carry-over-comma',
    answer: [convertHundredthsToEntry(integerSum * 100 + decimalSum)],
    highlights: OPERAND_HIGHLIGHTS,
    isApplicable: operator === 'add',
  };
};

const copyUnmatchedDigits: DecimalRule = (operator, left, right) => {
  const unmatched = right.hundredths % 10 ** (2 - left.decimalDigits.length);
  const result = left.hundredths - (right.hundredths - unmatched) + unmatched;
  return {
    mistakeId: 'dsub-brings-down',
    answer: [convertHundredthsToEntry(Math.max(0, result))],
    highlights: ['left'],
    isApplicable: operator === 'subtract',
  };
};

const RULES = [
  alignLastDigits,
  combinePartsSeparately,
  dropCarryAtSeparator,
  copyUnmatchedDigits,
];

/** `left` and `right` are in hundredths. Each answerKey is a normalized entry, as in "3.12". */
export function predictDecimalMistakes(
  operator: AdditiveOperator,
  left: number,
  right: number,
  isMoney = false,
): MistakePrediction[] {
  const writtenLeft = splitDecimal(left, isMoney);
  const writtenRight = splitDecimal(right, isMoney);
  return createPredictions(
    [convertHundredthsToEntry(applyOperator(operator, left, right))],
    RULES.map(applyRule => applyRule(operator, writtenLeft, writtenRight)),
  );
}
