import type {Calculation} from '../../types/games/column';
import type {CalculationEntry, EntryErrorId} from '../../types/notebook';
import {findRangeError} from '../../utils/calculation';
import {hasExcessDecimals, parseHundredths} from '../keypad/entries';

type ParseResult = {calculation: Calculation} | {errorId: EntryErrorId};

const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

export function parseEntry({
  left,
  right,
  operator,
}: CalculationEntry): ParseResult {
  if (left === '') {
    return {errorId: 'missingLeft'};
  }
  if (operator === null) {
    return {errorId: 'missingOperator'};
  }
  if (right === '') {
    return {errorId: 'missingRight'};
  }
  if (!NUMBER_PATTERN.test(left) || !NUMBER_PATTERN.test(right)) {
    return {errorId: 'malformedNumber'};
  }
  // "16.000" is refused rather than read as 16: the child probably means thousands.
  if (hasExcessDecimals(left) || hasExcessDecimals(right)) {
    return {errorId: 'tooManyDecimals'};
  }
  const hundredths = [left, right].map(parseHundredths);
  const hasDecimals = hundredths.some(value => value % 100 !== 0);
  const scale = hasDecimals ? 1 : 100;
  const calculation = {
    operator,
    left: hundredths[0] / scale,
    right: hundredths[1] / scale,
    hasDecimals,
  };
  const errorId = findRangeError(calculation);
  return errorId ? {errorId} : {calculation};
}
