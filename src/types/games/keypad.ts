import type {QuestionBase} from '../question';

export type AdditiveOperator = 'add' | 'subtract';

export interface ProductTask {
  kind: 'product';
  left: number;
  right: number;
}

export interface DivisionTask {
  kind: 'division';
  dividend: number;
  divisor: number;
}

/** `left` and `right` are counts of hundredths. */
export interface DecimalTask {
  kind: 'decimal';
  operator: AdditiveOperator;
  left: number;
  right: number;
  /** Prices are written with two decimal digits or none. */
  isMoney: boolean;
}

interface KeypadTasks {
  product: ProductTask;
  division: DivisionTask;
  decimal: DecimalTask;
}

export type KeypadTaskKind = keyof KeypadTasks;

export type KeypadTask<Kind extends KeypadTaskKind = KeypadTaskKind> =
  KeypadTasks[Kind];

export type BoxId = 'answer' | 'quotient' | 'remainder';

export interface KeypadQuestion extends QuestionBase {
  gameType: 'keypad';
  task: KeypadTask;
}

export interface KeypadDraft {
  /** The text of each box. The decimal separator is "." in every language. */
  entries: string[];
  activeIndex: number;
  /** The entries of the first try, once it has been marked wrong. */
  firstEntries: string[] | null;
}
