import type {CompareDraft, CompareQuestion} from '../../types/games/compare';
import type {GameRules} from '../../types/rules';

export const compareRules: GameRules<CompareQuestion, CompareDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
