import type {AdditiveOperator, BoxId} from '../../../../types/games/keypad';

export interface BoxTerm {
  type: 'box';
  id: BoxId;
  label: string;
  text: string;
  /** Index of the box's entry in the draft. */
  index: number;
  digitCount: number;
}

/** A marking highlights a term by its `id`. Units and words are smaller than symbols. */
export interface TextTerm {
  type: 'symbol' | 'unit' | 'word';
  text: string;
  id?: string;
}

interface FractionTerm {
  type: 'fraction';
  numerator: TextTerm | BoxTerm;
  denominator: TextTerm | BoxTerm;
}

export type Term = TextTerm | BoxTerm | FractionTerm;

/** The two sides of an equation, without the equals sign. */
export interface EquationTerms {
  task: Term[];
  answer: Term[];
}

export const OPERATOR_SIGNS: Record<AdditiveOperator, string> = {
  add: '+',
  subtract: '−',
};

export function createSymbol(value: number | string, id?: string): TextTerm {
  return {type: 'symbol', text: String(value), id};
}

export const EQUALS_TERM = createSymbol('=');

export function createOperationTerms(
  left: number | string,
  sign: string,
  right: number | string,
): Term[] {
  return [
    createSymbol(left, 'left'),
    createSymbol(sign, 'operator'),
    createSymbol(right, 'right'),
  ];
}
