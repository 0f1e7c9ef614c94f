import type {OrderingDraft, OrderingQuestion} from '../../types/games/ordering';
import type {GameRules} from '../../types/rules';

export const orderingRules: GameRules<OrderingQuestion, OrderingDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
