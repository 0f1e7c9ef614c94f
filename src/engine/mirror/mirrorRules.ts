import type {MirrorDraft, MirrorQuestion} from '../../types/games/mirror';
import type {GameRules} from '../../types/rules';

export const mirrorRules: GameRules<MirrorQuestion, MirrorDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
