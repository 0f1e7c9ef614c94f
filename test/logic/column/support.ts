import {columnRules} from '../../../src/engine/column/columnRules';
import {createColumnQuestion} from '../../../src/engine/column/createColumnQuestion';
import type {
  ColumnDraft,
  ColumnOperator,
  ColumnQuestion,
} from '../../../src/types/games/column';
import type {SubtractionMethod} from '../../../src/types/question';
import {applyKeys} from '../support/applyKeys';

const OPERATOR_BY_SIGN: Record<string, ColumnOperator> = {
  '+': 'add',
  '−': 'subtract',
  '×': 'multiply',
  ':': 'divide',
};

export function parseNumber(text: string, hasDecimals: boolean): number {
  return Math.round(Number(text.replace(',', '.')) * (hasDecimals ? 100 : 1));
}

/** Parses a calculation such as "532 − 178" or "3,5 + 2,75". */
export function parseQuestion(
  text: string,
  subtractionMethod?: SubtractionMethod,
): ColumnQuestion {
  const [left, sign, right] = text.split(' ');
  const hasDecimals = text.includes(',');
  return createColumnQuestion({
    operator: OPERATOR_BY_SIGN[sign],
    left: parseNumber(left, hasDecimals),
    right: parseNumber(right, hasDecimals),
    hasDecimals,
    subtractionMethod,
  });
}

/** Spaces in `keys` only separate the rows for the reader. */
export function pressKeys(question: ColumnQuestion, keys: string) {
  return applyKeys(question, keys.replaceAll(' ', '')) as ColumnDraft;
}

export function markKeys(calculation: string, keys: string) {
  const question = parseQuestion(calculation);
  return columnRules.markDraft(question, pressKeys(question, keys));
}
