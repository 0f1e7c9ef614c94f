import type {TracingDraft, TracingQuestion} from '../../types/games/tracing';
import type {GameRules} from '../../types/rules';

export const tracingRules: GameRules<TracingQuestion, TracingDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
