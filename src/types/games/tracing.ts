import type {QuestionBase} from '../question';

export interface TracingQuestion extends QuestionBase {
  gameType: 'tracing';
}

export type TracingDraft = null;
