import type {QuestionBase} from '../question';

export interface MirrorQuestion extends QuestionBase {
  gameType: 'mirror';
}

export type MirrorDraft = null;
