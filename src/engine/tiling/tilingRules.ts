import type {TilingDraft, TilingQuestion} from '../../types/games/tiling';
import type {GameRules} from '../../types/rules';

export const tilingRules: GameRules<TilingQuestion, TilingDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
