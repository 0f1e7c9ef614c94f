import type {ColumnDraft, ColumnQuestion} from '../../types/games/column';
import type {GameRules} from '../../types/rules';

export const columnRules: GameRules<ColumnQuestion, ColumnDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
  keypad: {
    listOptionalKeys: () => ['previous', 'carry', 'next'],
    applyKey: () => null,
  },
};
