import type {QuestionBase} from '../question';

export interface CompareQuestion extends QuestionBase {
  gameType: 'compare';
}

export type CompareDraft = null;
