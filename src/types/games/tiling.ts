import type {QuestionBase} from '../question';

export interface TilingQuestion extends QuestionBase {
  gameType: 'tiling';
}

export type TilingDraft = null;
