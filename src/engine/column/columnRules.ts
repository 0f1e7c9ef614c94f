import type {ColumnDraft, ColumnQuestion} from '../../types/games/column';
import type {GameRules} from '../../types/rules';

export const columnRules: GameRules<ColumnQuestion, ColumnDraft> = {
  createDraft: () => ({digits: {}, cursorId: ''}),
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: (_question, draft) => draft,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
  keypad: {
    listOptionalKeys: () => ['previous', 'carry', 'next'],
    applyKey: (_question, draft) => draft,
  },
};
