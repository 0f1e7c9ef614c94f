import type {QuestionBase} from '../question';

export interface MatchQuestion extends QuestionBase {
  gameType: 'match';
}

export type MatchDraft = null;
