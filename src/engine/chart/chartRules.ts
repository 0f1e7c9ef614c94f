import {MAX_CHART_ANSWER_LENGTH} from '../../config/charts';
import type {ChartDraft, ChartQuestion} from '../../types/games/chart';
import type {Marking} from '../../types/marking';
import type {GameRules} from '../../types/rules';
import {createWrongMarking} from '../diagnosis';
import {filterByAnswerKey} from '../predictions';
import {editDigits} from '../digitEntry';
import {predictChartMistakes} from './chartMistakes';
import {createChartCaption, listChartSteps} from './chartSteps';
import {computeAnswer, listOperandIndices} from './chartValues';

const EMPTY_DRAFT: ChartDraft = {digits: ''};

function markDraft(question: ChartQuestion, {digits}: ChartDraft): Marking {
  if (digits === '') {
    return {verdict: 'unfinished', reasonKey: 'chart.unfinished'};
  }
  const answer = Number(digits);
  if (answer === computeAnswer(question)) {
    return {verdict: 'right'};
  }
  const {kind} = question.task;
  const hintName =
    kind === 'read' || kind === 'most' ? question.chartKind : kind;
  return createWrongMarking(
    filterByAnswerKey(predictChartMistakes(question), String(answer)),
    {
      hintKey: `hints.chart.${hintName}`,
      highlights: listOperandIndices(question).map(String),
    },
  );
}

export const chartRules: GameRules<ChartQuestion, ChartDraft> = {
  createDraft: () => EMPTY_DRAFT,
  markDraft,
  prepareRetry: () => EMPTY_DRAFT,
  explainAnswer: question => ({
    answer: {
      key: 'expressions.integer',
      values: {value: computeAnswer(question)},
    },
    captions: listChartSteps(question).map(step =>
      createChartCaption(question, step),
    ),
  }),
  predictMistakes: predictChartMistakes,
  keypad: {
    listOptionalKeys: () => [],
    applyKey: (_question, {digits}, key) => ({
      digits: editDigits(digits, key, MAX_CHART_ANSWER_LENGTH),
    }),
  },
};
