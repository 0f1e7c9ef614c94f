import type {QuestionBase} from '../question';

export interface OrderingQuestion extends QuestionBase {
  gameType: 'ordering';
}

export type OrderingDraft = null;
