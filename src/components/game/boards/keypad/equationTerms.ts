import type {
  AdditiveOperator,
  BoxId,
  DecimalTask,
  KeypadTask,
} from '../../../../types/games/keypad';
import type {Language} from '../../../../types/language';
import type {Translate} from '../../../../types/message';
import {
  formatHundredths,
  formatInteger,
  NOTATION,
} from '../../../../utils/notation';

export interface BoxTerm {
  type: 'box';
  id: BoxId;
  /** Index of the box's entry in the draft. */
  index: number;
  digitCount: number;
}

/** A marking highlights a term by its `id`. */
export type Term =
  | {type: 'symbol'; text: string; id?: string}
  | {type: 'word'; text: string; id?: string}
  | BoxTerm;

/** The two sides of an equation. The equals sign opens `answer`. */
export interface EquationTerms {
  task: Term[];
  answer: Term[];
}

export const OPERATOR_SIGNS: Record<AdditiveOperator, string> = {
  add: '+',
  subtract: '−',
};

export const EQUALS_TERM: Term = {type: 'symbol', text: '='};

export function createBoxTerm(
  id: BoxId,
  index: number,
  digitCount = 2,
): BoxTerm {
  return {type: 'box', id, index, digitCount};
}

export function createOperationTerms(
  left: number | string,
  sign: string,
  right: number | string,
): Term[] {
  return [
    {type: 'symbol', id: 'left', text: String(left)},
    {type: 'symbol', id: 'operator', text: sign},
    {type: 'symbol', id: 'right', text: String(right)},
  ];
}

function createDecimalTerms(
  {operator, left, right, isMoney}: DecimalTask,
  language: Language,
): EquationTerms {
  const formatOperand = (hundredths: number) =>
    formatHundredths(
      hundredths,
      language,
      isMoney && hundredths % 100 !== 0 ? 2 : 0,
    );
  const [leftTerm, operatorTerm, rightTerm] = createOperationTerms(
    formatOperand(left),
    OPERATOR_SIGNS[operator],
    formatOperand(right),
  );
  const currency: Term[] = isMoney ? [{type: 'word', text: '€'}] : [];
  return {
    task: [leftTerm, ...currency, operatorTerm, rightTerm, ...currency],
    answer: [EQUALS_TERM, createBoxTerm('answer', 0, 5), ...currency],
  };
}

export function createEquationTerms(
  task: KeypadTask,
  language: Language,
  translate: Translate,
): EquationTerms {
  switch (task.kind) {
    case 'product':
      return {
        task: createOperationTerms(task.left, '×', task.right),
        answer: [EQUALS_TERM, createBoxTerm('answer', 0, 3)],
      };
    case 'division':
      return {
        task: createOperationTerms(
          task.dividend,
          NOTATION[language].divisionSign,
          task.divisor,
        ),
        answer: [
          EQUALS_TERM,
          createBoxTerm('quotient', 0),
          {type: 'word', text: translate('keypad.remainderLink')},
          createBoxTerm('remainder', 1),
        ],
      };
    case 'decimal':
      return createDecimalTerms(task, language);
  }
}

/** Integers are grouped as they are typed; decimals take the language's separator. */
export function formatEntry(
  task: KeypadTask,
  entry: string,
  language: Language,
): string {
  return task.kind === 'decimal'
    ? entry.replace(/\./g, NOTATION[language].decimalSeparator)
    : formatInteger(entry, language);
}
