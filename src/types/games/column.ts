import type {QuestionBase} from '../question';

export interface ColumnQuestion extends QuestionBase {
  gameType: 'column';
}

export type ColumnDraft = null;
