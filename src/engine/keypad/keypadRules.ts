import type {KeypadDraft, KeypadQuestion} from '../../types/games/keypad';
import type {GameRules} from '../../types/rules';

export const keypadRules: GameRules<KeypadQuestion, KeypadDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
  keypad: {listOptionalKeys: () => [], applyKey: () => null},
};
