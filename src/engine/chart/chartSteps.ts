import type {
  CategoryIndex,
  ChartQuestion,
  ChartStep,
} from '../../types/games/chart';
import type {Message} from '../../types/message';
import {
  computeAnswer,
  listOperandIndices,
  listOperands,
  splitCount,
} from './chartValues';

export function listChartSteps(question: ChartQuestion): ChartStep[] {
  const {kind} = question.task;
  const indices = listOperandIndices(question);
  const readSteps = indices.map((index): ChartStep => ({kind: 'read', index}));
  switch (kind) {
    case 'read':
      return [{kind: 'scale'}, ...readSteps];
    case 'most':
      return [{kind: 'scale'}, {kind, index: indices[0]}, ...readSteps];
    case 'total':
    case 'difference':
      return [{kind: 'scale'}, ...readSteps, {kind}];
  }
}

function createReadCaption(
  {chartKind, topic, counts, scale}: ChartQuestion,
  index: CategoryIndex,
): Message {
  const value = counts[index];
  const {wholeCount, hasHalf} = splitCount(value, scale);
  const values = {
    topic,
    index,
    value,
    scale,
    count: wholeCount,
    half: scale / 2,
    below: wholeCount * scale,
    above: (wholeCount + 1) * scale,
  };
  if (value === 0) {
    return {key: `chart.${chartKind}.readZero`, values};
  }
  if (chartKind === 'pictogram' && scale === 1) {
    return {key: 'chart.pictogram.readOnes', values};
  }
  return {key: `chart.${chartKind}.${hasHalf ? 'readHalf' : 'read'}`, values};
}

export function createChartCaption(
  question: ChartQuestion,
  step: ChartStep,
): Message {
  const {chartKind, scale} = question;
  const operands = listOperands(question);
  const answer = computeAnswer(question);
  switch (step.kind) {
    case 'scale':
      return {key: `chart.${chartKind}.scale`, values: {scale}};
    case 'most':
      return {key: `chart.${chartKind}.most`};
    case 'read':
      return createReadCaption(question, step.index);
    case 'total':
      return {
        key: 'chart.total',
        values: {terms: operands.join(' + '), answer},
      };
    case 'difference':
      return {
        key: 'chart.difference',
        values: {terms: operands.join(' − '), answer},
      };
  }
}
