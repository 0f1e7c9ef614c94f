import type {SlotDraft} from '../drag';
import type {QuestionBase} from '../question';

export interface FractionQuantity {
  form: 'fraction';
  numerator: number;
  denominator: number;
}

export interface DecimalQuantity {
  form: 'decimal';
  hundredths: number;
  /** The number of digits written after the separator: 1 for 0,5 and 2 for 0,50. */
  decimalCount: 1 | 2;
}

export interface PictureQuantity {
  form: 'square' | 'line' | 'coins';
  hundredths: number;
}

export type WrittenQuantity = FractionQuantity | DecimalQuantity;

export type Quantity = WrittenQuantity | PictureQuantity;

export interface MatchQuestion extends QuestionBase {
  gameType: 'match';
  /** With `sharedLine`, the targets are ascending points of one number line from 0 to 1. */
  arrangement: 'pairs' | 'sharedLine';
  targets: Quantity[];
  /** Exactly one card equals each target. A further card is a distractor. */
  cards: WrittenQuantity[];
}

export type MatchDraft = SlotDraft;
