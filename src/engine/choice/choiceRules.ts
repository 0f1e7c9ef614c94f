import type {ChoiceDraft, ChoiceQuestion} from '../../types/games/choice';
import type {GameRules} from '../../types/rules';

export const choiceRules: GameRules<ChoiceQuestion, ChoiceDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
};
