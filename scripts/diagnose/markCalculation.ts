import {ALL_TABLES} from '../../src/config/limits';
import {createChoiceQuestion} from '../../src/engine/choice/createChoiceQuestion';
import {diagnoseChoice} from '../../src/engine/choice/diagnoseChoice';
import {markFinalAnswer} from '../../src/engine/column/markFinalAnswer';
import {
  findUnfinishedMarking,
  markEntries,
} from '../../src/engine/keypad/markEntries';
import type {Calculation, ColumnOperator} from '../../src/types/games/column';
import type {Marking} from '../../src/types/marking';
import {
  calculateAnswer,
  findRangeError,
  type RangeErrorId,
} from '../../src/utils/calculation';
import {formatHundredths, formatInteger} from '../../src/utils/notation';
import {InputError} from './InputError';
import type {MarkedAnswer} from './markedAnswer';
import {parseDecimalEntry, parseGreekEntry, parseOperand} from './parseNumber';

const RANGE_ERROR_MESSAGES: Record<RangeErrorId, string> = {
  numberTooLarge: 'An operand is above 1.000.000.',
  resultTooLarge: 'The result is above 1.000.000.',
  negativeResult: 'The result is negative.',
  divisionByZero: 'The divisor is 0.',
  multiplierTooLong: 'The multiplier has more than 3 digits.',
  divisorTooLong: 'The divisor has more than 2 digits.',
  decimalsUnsupported: 'Decimals are only added and subtracted.',
};

const THOUSAND_IN_HUNDREDTHS = 100_000;
const QUOTIENT_PREFIX = /^(πηλ[ίι]κο|π|q)[.:=]? ?/;
const REMAINDER_SEPARATOR =
  /[ ,;]*(?:(?:και|and) )?(?:υπ[όο]λοιπο|υπ|υ|remainder|rem|r)[.:=]? ?/;

function markDecimalSum(
  calculation: Calculation,
  isMoney: boolean,
  answer: string,
): MarkedAnswer {
  const {left, right} = calculation;
  const operator = calculation.operator === 'add' ? 'add' : 'subtract';
  const {value} = calculateAnswer(calculation);
  const entry =
    Math.max(left, value) < THOUSAND_IN_HUNDREDTHS
      ? parseDecimalEntry(answer)
      : parseGreekEntry(answer);
  return {
    marking: markEntries(
      {
        kind: 'decimal',
        operator,
        left,
        right,
        isMoney,
        subtractionMethod: 'equalAdditions',
      },
      [entry],
    ),
    expectedText: formatHundredths(value, 'el'),
  };
}

function markIntegerEntry(calculation: Calculation, entry: string): Marking {
  const {operator, left, right} = calculation;
  if (
    operator === 'multiply' &&
    ALL_TABLES.includes(left) &&
    ALL_TABLES.includes(right)
  ) {
    return markEntries({kind: 'product', left, right}, [entry]);
  }
  return (
    findUnfinishedMarking(['answer'], [entry]) ??
    markFinalAnswer(calculation, {value: Number(entry)})
  );
}

/** Uses the rules of the unit that would ask the division: exact, mental or written. */
function markDivisionEntries(
  calculation: Calculation,
  entries: string[],
): Marking {
  const {left: dividend, right: divisor} = calculation;
  const [value, remainder] = entries.map(Number);
  const quotient = dividend / divisor;
  if (dividend > 100 || !ALL_TABLES.includes(Math.floor(quotient))) {
    return (
      findUnfinishedMarking(['quotient', 'remainder'], entries) ??
      markFinalAnswer(calculation, {value, remainder})
    );
  }
  const marking = markEntries({kind: 'division', dividend, divisor}, entries);
  const isTableFact =
    ALL_TABLES.includes(divisor) && Number.isInteger(quotient);
  return marking.verdict === 'wrong' && isTableFact && remainder === 0
    ? diagnoseChoice(createChoiceQuestion(divisor, quotient), value)
    : marking;
}

/** The remainder of an exact division may be left out. Otherwise its box counts as empty. */
function markDivision(calculation: Calculation, answer: string): MarkedAnswer {
  const {value, remainder} = calculateAnswer(calculation);
  const parts = answer.replace(QUOTIENT_PREFIX, '').split(REMAINDER_SEPARATOR);
  const isDecimalQuotient = remainder !== 0 && /^\d+[.,]\d\d?$/.test(answer);
  if (parts.length > 2 || isDecimalQuotient) {
    throw new InputError(
      `The answer "${answer}" is not a quotient and a remainder such as 7 r 5.`,
    );
  }
  const isRemainderOmitted = parts.length === 1 && remainder === 0;
  const [quotientText, remainderText = isRemainderOmitted ? '0' : ''] = parts;
  const expectedQuotient = formatInteger(value, 'el');
  return {
    marking: markDivisionEntries(
      calculation,
      [quotientText, remainderText].map(parseGreekEntry),
    ),
    expectedText: isRemainderOmitted
      ? expectedQuotient
      : `${expectedQuotient} r ${remainder}`,
  };
}

export function markCalculation(
  operator: ColumnOperator,
  operandTexts: string[],
  answer: string,
): MarkedAnswer {
  const operands = operandTexts.map(parseOperand);
  const hasDecimals = operands.some(({decimalCount}) => decimalCount > 0);
  const [left, right] = operands.map(({hundredths}) =>
    hasDecimals ? hundredths : hundredths / 100,
  );
  const calculation = {operator, left, right, hasDecimals};
  const rangeError = findRangeError(calculation);
  if (rangeError) {
    throw new InputError(RANGE_ERROR_MESSAGES[rangeError]);
  }
  if (hasDecimals) {
    const isMoney = operands.every(({decimalCount}) => decimalCount !== 1);
    return markDecimalSum(calculation, isMoney, answer);
  }
  if (operator === 'divide') {
    return markDivision(calculation, answer);
  }
  return {
    marking: markIntegerEntry(calculation, parseGreekEntry(answer)),
    expectedText: formatInteger(calculateAnswer(calculation).value, 'el'),
  };
}
