import type {QuestionBase} from '../question';

export interface ChartQuestion extends QuestionBase {
  gameType: 'chart';
}

export type ChartDraft = null;
