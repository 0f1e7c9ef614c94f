import type {MatchDraft, MatchQuestion} from '../../types/games/match';
import type {GameRules} from '../../types/rules';

export const matchRules: GameRules<MatchQuestion, MatchDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
