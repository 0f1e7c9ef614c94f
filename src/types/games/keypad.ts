import type {QuestionBase} from '../question';

export interface KeypadQuestion extends QuestionBase {
  gameType: 'keypad';
}

export type KeypadDraft = null;
