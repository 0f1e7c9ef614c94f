import type {ChartQuestion} from '../../types/games/chart';
import type {MistakePrediction} from '../../types/marking';
import {createPredictions, type MistakeCandidate} from '../predictions';
import {
  computeAnswer,
  listOperandIndices,
  listOperands,
  SCALE_HIGHLIGHT,
  splitCount,
} from './chartValues';

function listMisreadings(question: ChartQuestion): MistakeCandidate[] {
  const {chartKind, counts, scale} = question;
  const countWholes = (count: number) => splitCount(count, scale).wholeCount;
  if (chartKind === 'bars') {
    return [
      {
        mistakeId: 'data-scale-one',
        answer: [computeAnswer(question, countWholes)],
        highlights: [SCALE_HIGHLIGHT],
      },
    ];
  }
  return [
    {
      mistakeId: 'data-key-ignored',
      // Without the key, a half symbol is one more thing to count.
      answer: [computeAnswer(question, count => Math.ceil(count / scale))],
      highlights: [SCALE_HIGHLIGHT],
    },
    {
      mistakeId: 'data-half-ignored',
      answer: [computeAnswer(question, count => countWholes(count) * scale)],
      highlights: listOperandIndices(question)
        .filter(index => splitCount(counts[index], scale).hasHalf)
        .map(String),
    },
  ];
}

function listMisreadComparisons(question: ChartQuestion): MistakeCandidate[] {
  if (question.task.kind !== 'difference') {
    return [];
  }
  const [larger, smaller] = listOperands(question);
  const highlights = listOperandIndices(question).map(String);
  return [
    {mistakeId: 'data-more-is-value', answer: [larger], highlights},
    {mistakeId: 'data-more-is-add', answer: [larger + smaller], highlights},
  ];
}

export function predictChartMistakes(
  question: ChartQuestion,
): MistakePrediction[] {
  return createPredictions(
    [computeAnswer(question)],
    [...listMisreadings(question), ...listMisreadComparisons(question)],
  );
}
