import type {QuestionBase} from '../question';

export interface ChoiceQuestion extends QuestionBase {
  gameType: 'choice';
}

export type ChoiceDraft = null;
