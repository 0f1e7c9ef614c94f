import {
  CATEGORY_INDICES,
  MAX_CHART_COUNT,
  MAX_CHART_DIVISIONS,
} from '../../config/charts';
import type {CategoryIndex, ChartQuestion} from '../../types/games/chart';
import {sumNumbers} from '../../utils/numbers';

/** The highlight of a pictogram's key or a bar chart's axis. A category's highlight is its index. */
export const SCALE_HIGHLIGHT = 'scale';

export function getMaxCount(scale: number): number {
  return Math.min(MAX_CHART_COUNT, MAX_CHART_DIVISIONS * scale);
}

export function listCategoryIndices({
  counts,
}: Pick<ChartQuestion, 'counts'>): CategoryIndex[] {
  return CATEGORY_INDICES.slice(0, counts.length);
}

/** The categories whose counts the answer is computed from. */
export function listOperandIndices(question: ChartQuestion): CategoryIndex[] {
  const {task, counts} = question;
  switch (task.kind) {
    case 'read':
      return [task.index];
    case 'difference':
      return [task.largerIndex, task.smallerIndex];
    case 'most':
      return [CATEGORY_INDICES[counts.indexOf(Math.max(...counts))]];
    case 'total':
      return listCategoryIndices(question);
  }
}

export function listOperands(question: ChartQuestion): number[] {
  return listOperandIndices(question).map(index => question.counts[index]);
}

/** `readCount` models how a count is read off the chart; by default, correctly. */
export function computeAnswer(
  question: ChartQuestion,
  readCount = (count: number) => count,
): number {
  const values = listOperands(question).map(count => readCount(count));
  return question.task.kind === 'difference'
    ? values[0] - values[1]
    : sumNumbers(values);
}

/** Splits a count into whole symbols or grid lines, and a half. */
export function splitCount(count: number, scale: number) {
  return {wholeCount: Math.floor(count / scale), hasHalf: count % scale !== 0};
}
