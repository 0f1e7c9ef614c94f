import {MAX_NUMBER} from '../config/limits';
import type {
  Calculation,
  ColumnOperator,
  FinalAnswer,
} from '../types/games/column';
import type {Language} from '../types/language';
import {NOTATION} from './notation';

const MAX_MULTIPLIER = 999;
const MAX_DIVISOR = 99;

export type RangeErrorId =
  | 'numberTooLarge'
  | 'resultTooLarge'
  | 'negativeResult'
  | 'divisionByZero'
  | 'multiplierTooLong'
  | 'divisorTooLong'
  | 'decimalsUnsupported';

export function calculateAnswer({
  operator,
  left,
  right,
}: Calculation): FinalAnswer {
  switch (operator) {
    case 'add':
      return {value: left + right};
    case 'subtract':
      return {value: left - right};
    case 'multiply':
      return {value: left * right};
    case 'divide':
      return {value: Math.floor(left / right), remainder: left % right};
  }
}

/** Returns the reason why no written method covers `calculation`, or null if one does. */
export function findRangeError(calculation: Calculation): RangeErrorId | null {
  const {operator, left, right, hasDecimals} = calculation;
  const maxValue = hasDecimals ? MAX_NUMBER * 100 : MAX_NUMBER;
  if (Math.max(left, right) > maxValue) {
    return 'numberTooLarge';
  }
  if (hasDecimals && (operator === 'multiply' || operator === 'divide')) {
    return 'decimalsUnsupported';
  }
  if (operator === 'divide' && right === 0) {
    return 'divisionByZero';
  }
  if (operator === 'divide' && right > MAX_DIVISOR) {
    return 'divisorTooLong';
  }
  const {value} = calculateAnswer(calculation);
  if (value > maxValue) {
    return 'resultTooLarge';
  }
  if (operator === 'multiply' && right > MAX_MULTIPLIER) {
    return 'multiplierTooLong';
  }
  return value < 0 ? 'negativeResult' : null;
}

export function getOperatorSign(
  operator: ColumnOperator,
  language: Language,
): string {
  const signs = {
    add: '+',
    subtract: '−',
    multiply: '×',
    divide: NOTATION[language].divisionSign,
  };
  return signs[operator];
}
