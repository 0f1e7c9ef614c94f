import type {SlotDraft} from '../drag';
import type {QuestionBase} from '../question';

export type OrderDirection = 'ascending' | 'descending';

export interface OrderingQuestion extends QuestionBase {
  gameType: 'ordering';
  direction: OrderDirection;
  /** Distinct integers, in the order of the tray. */
  numbers: number[];
  /** The index of the number that is written in words, if any. */
  wordsIndex: number | null;
}

export type OrderingDraft = SlotDraft;
