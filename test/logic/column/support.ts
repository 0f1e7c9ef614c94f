import {columnRules} from '../../../src/engine/column/columnRules';
import {createColumnQuestion} from '../../../src/engine/column/createColumnQuestion';
import type {
  ColumnDraft,
  ColumnOperator,
  ColumnQuestion,
} from '../../../src/types/games/column';
import type {InputKey} from '../../../src/types/keypad';
import type {SubtractionMethod} from '../../../src/types/question';

const OPERATOR_BY_SIGN: Record<string, ColumnOperator> = {
  '+': 'add',
  '−': 'subtract',
  '×': 'multiply',
  ':': 'divide',
};

const KEY_BY_CHARACTER: Record<string, InputKey> = {
  c: 'carry',
  e: 'erase',
  '<': 'previous',
  '>': 'next',
  ',': 'separator',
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

/** Presses digits and the keys of KEY_BY_CHARACTER. Spaces only separate the rows for the reader. */
export function pressKeys(
  question: ColumnQuestion,
  keys: string,
  initialDraft = columnRules.createDraft(question),
): ColumnDraft {
  return [...keys.replaceAll(' ', '')].reduce(
    (draft, character) =>
      columnRules.keypad.applyKey(
        question,
        draft,
        KEY_BY_CHARACTER[character] ?? character,
      ),
    initialDraft,
  );
}

export function markKeys(calculation: string, keys: string) {
  const question = parseQuestion(calculation);
  return columnRules.markDraft(question, pressKeys(question, keys));
}
