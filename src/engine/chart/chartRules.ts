import type {ChartDraft, ChartQuestion} from '../../types/games/chart';
import type {GameRules} from '../../types/rules';

export const chartRules: GameRules<ChartQuestion, ChartDraft> = {
  createDraft: () => null,
  markDraft: () => ({verdict: 'unfinished', reasonKey: 'common.empty'}),
  prepareRetry: () => null,
  explainAnswer: () => ({captions: [{key: 'common.empty'}]}),
  predictMistakes: () => [],
  keypad: {listOptionalKeys: () => [], applyKey: () => null},
};
