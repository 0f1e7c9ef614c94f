import type {
  CategoryIndex,
  ChartSymbolId,
  ChartTopic,
} from '../types/games/chart';
import type {Hue} from '../types/hue';

export const MAX_CHART_COUNT = 20;

/** The most symbols in a row, and the most grid lines above zero. */
export const MAX_CHART_DIVISIONS = 10;

export const MAX_CHART_ANSWER_LENGTH = 2;

export const CATEGORY_INDICES: CategoryIndex[] = [0, 1, 2, 3];

/** The symbol and hue of each category. Its label has the same index in the locale files. */
// prettier-ignore
export const CHART_CATEGORIES: Record<ChartTopic, [ChartSymbolId, Hue][]> = {
  fish:    [['fish', 'pink'],     ['fish', 'blue'],    ['fish', 'yellow'],   ['fish', 'green']],
  kites:   [['kite', 'violet'],   ['kite', 'yellow'],  ['kite', 'green'],    ['kite', 'pink']],
  sky:     [['fish', 'orange'],   ['bird', 'green'],   ['cloud', 'blue'],    ['balloon', 'pink']],
  days:    [['fish', 'blue'],     ['fish', 'violet'],  ['fish', 'pink'],     ['fish', 'orange']],
  flowers: [['flower', 'orange'], ['flower', 'blue'],  ['flower', 'violet'], ['flower', 'pink']],
};
