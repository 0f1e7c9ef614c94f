import type {Calculation} from '../../types/games/column';
import type {CalculationEntry, EntryErrorId} from '../../types/notebook';
import {findRangeError} from '../../utils/calculation';

type ParseResult = {calculation: Calculation} | {errorId: EntryErrorId};

const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

function findFormatError(text: string): EntryErrorId | null {
  if (!NUMBER_PATTERN.test(text)) {
    return 'malformedNumber';
  }
  // "16.000" is refused rather than read as 16: the child probably means thousands.
  return /\.\d{3}/.test(text) ? 'tooManyDecimals' : null;
}

function parseHundredths(text: string): number {
  const [integerDigits, decimalDigits = ''] = text.split('.');
  return Number(integerDigits + decimalDigits.padEnd(2, '0'));
}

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
  const formatErrorId =
    right === ''
      ? 'missingRight'
      : (findFormatError(left) ?? findFormatError(right));
  if (formatErrorId) {
    return {errorId: formatErrorId};
  }
  const hundredths = [left, right].map(parseHundredths);
  const hasDecimals = hundredths.some(value => value % 100 !== 0);
  const operands = hasDecimals
    ? hundredths
    : hundredths.map(value => value / 100);
  const calculation = {
    operator,
    left: operands[0],
    right: operands[1],
    hasDecimals,
  };
  const errorId = findRangeError(calculation);
  return errorId ? {errorId} : {calculation};
}
