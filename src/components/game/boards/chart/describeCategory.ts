import {splitCount} from '../../../../engine/chart/chartValues';
import type {CategoryIndex, ChartQuestion} from '../../../../types/games/chart';
import type {Translate} from '../../../../types/message';

/** Describes a bar in grid lines, or a row in symbols, so a screen reader leaves the scale to the child. */
export function describeCategory(
  {chartKind, topic, counts, scale}: ChartQuestion,
  index: CategoryIndex,
  translate: Translate,
): string {
  const {wholeCount, hasHalf} = splitCount(counts[index], scale);
  return translate(`chart.${chartKind}.${hasHalf ? 'labelHalf' : 'label'}`, {
    name: translate(`chart.topics.${topic}.labels.${index}`),
    count: wholeCount,
  });
}
