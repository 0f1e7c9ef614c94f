import type {QuestionBase} from '../question';

/** The whole number 1 is held as 1/1. */
export interface Fraction {
  numerator: number;
  denominator: number;
}

export type FractionPair = [Fraction, Fraction];

export type Relation = '<' | '=' | '>';

export interface CompareQuestion extends QuestionBase {
  gameType: 'compare';
  pairs: FractionPair[];
}

export interface CompareDraft {
  /** The sign chosen for each pair. */
  relations: (Relation | null)[];
}
