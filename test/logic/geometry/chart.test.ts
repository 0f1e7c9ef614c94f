import * as v from 'valibot';
import {chartRules} from '../../../src/engine/chart/chartRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {chartQuestionSchema} from '../../../src/storage/games/chartSchema';
import type {
  ChartKind,
  ChartQuestion,
  ChartTask,
} from '../../../src/types/games/chart';
import {createRange} from '../../../src/utils/numbers';
import {computeRecall, listMistakeIds} from '../support/markings';
import {generateRounds} from '../support/rounds';

const ROUNDS = generateRounds<'chart'>(15, 120);
const QUESTIONS = ROUNDS.flat();
const READ_FIRST: ChartTask = {kind: 'read', index: 0};
const FIRST_MINUS_SECOND: ChartTask = {
  kind: 'difference',
  largerIndex: 0,
  smallerIndex: 1,
};

function createQuestion(
  chartKind: ChartKind,
  counts: number[],
  task: ChartTask,
): ChartQuestion {
  return {...QUESTIONS[0], topic: 'fish', scale: 2, chartKind, counts, task};
}

function markAnswer(question: ChartQuestion, answer: number | string) {
  return chartRules.markDraft(question, {digits: String(answer)});
}

interface Method {
  readCount?(count: number, question: ChartQuestion): number;
  compareCounts?(larger: number, smaller: number): number;
}

function solveQuestion(
  question: ChartQuestion,
  {
    readCount = count => count,
    compareCounts = (larger, smaller) => larger - smaller,
  }: Method = {},
): number {
  const {task} = question;
  const counts = question.counts.map(count => readCount(count, question));
  switch (task.kind) {
    case 'read':
      return counts[task.index];
    case 'most':
      return Math.max(...counts);
    case 'total':
      return counts.reduce((sum, count) => sum + count);
    case 'difference':
      return compareCounts(counts[task.largerIndex], counts[task.smallerIndex]);
  }
}

describe('generator', () => {
  test('counts cover 0 to 20 and nothing else', () => {
    expect(new Set(QUESTIONS.flatMap(question => question.counts))).toEqual(
      new Set(createRange(21)),
    );
  });

  test('every count is a whole or half number of symbols or grid lines', () => {
    expect(
      QUESTIONS.filter(({counts, scale}) =>
        counts.some(count => (2 * count) % scale !== 0),
      ),
    ).toEqual([]);
  });

  test.each([1, 2, 4, 5])('the counts of scale %i vary', scale => {
    const countLists = QUESTIONS.filter(
      question => question.scale === scale,
    ).map(({counts}) => [...counts].sort().join());
    expect(new Set(countLists).size).toBeGreaterThanOrEqual(4);
  });

  test('no two counts tie', () => {
    expect(
      QUESTIONS.filter(({counts}) => new Set(counts).size < counts.length),
    ).toEqual([]);
  });

  test('every round has all four tasks on both kinds of chart', () => {
    for (const round of ROUNDS) {
      expect(
        new Set(round.map(({chartKind, task}) => chartKind + task.kind)).size,
      ).toBe(8);
    }
  });

  test('every round has a zero bar', () => {
    for (const round of ROUNDS) {
      expect(
        round.flatMap(({chartKind, counts}) =>
          chartKind === 'bars' ? counts : [],
        ),
      ).toContain(0);
    }
  });

  test('the schema refuses a task about a missing category', () => {
    expect(
      v.is(
        chartQuestionSchema,
        createQuestion('bars', [2, 4, 6], {kind: 'read', index: 3}),
      ),
    ).toBe(false);
  });
});

describe('marking', () => {
  test.each([
    [0, 'right'],
    [1, 'wrong'],
    [-1, 'wrong'],
  ])('the answer plus %i is %s', (error, expected) => {
    const verdicts = QUESTIONS.map(
      question => markAnswer(question, solveQuestion(question) + error).verdict,
    );
    expect(new Set(verdicts)).toEqual(new Set([expected]));
  });

  test('an empty box is unfinished', () => {
    expect(markAnswer(QUESTIONS[0], '').verdict).toBe('unfinished');
  });

  test.each([
    ['data-key-ignored', 6, createQuestion('pictogram', [12, 4], READ_FIRST)],
    ['data-half-ignored', 6, createQuestion('pictogram', [7, 4], READ_FIRST)],
    ['data-scale-one', 7, createQuestion('bars', [14, 4], READ_FIRST)],
    [
      'data-more-is-value',
      14,
      createQuestion('bars', [14, 9], FIRST_MINUS_SECOND),
    ],
    [
      'data-more-is-add',
      23,
      createQuestion('bars', [14, 9], FIRST_MINUS_SECOND),
    ],
  ])('%s is named for %i', (mistakeId, answer, question) => {
    expect(listMistakeIds(markAnswer(question, answer))).toEqual([mistakeId]);
  });

  test('the worked answer uses the numbers of its question', () => {
    const translate = createTranslator('el');
    const question = createQuestion('pictogram', [7, 2], FIRST_MINUS_SECOND);
    const {captions} = chartRules.explainAnswer(question, {digits: ''});
    expect(captions.map(({key, values}) => translate(key, values))).toEqual([
      'Κοιτάζω το καρτελάκι: κάθε εικόνα αξίζει 2.',
      'Ροζ: 3 × 2 = 6 και 1 από τη μισή εικόνα. Μαζί 7.',
      'Γαλάζια: 1 εικόνα, άρα 2.',
      'Αφαιρώ: 7 − 2 = 5. Τόσο είναι το κομμάτι που περισσεύει.',
    ]);
  });
});

describe('simulated children', () => {
  test.each<[string, ChartKind, Method]>([
    [
      'data-key-ignored',
      'pictogram',
      {readCount: (count, {scale}) => Math.round(count / scale)},
    ],
    [
      'data-half-ignored',
      'pictogram',
      {readCount: (count, {scale}) => count - (count % scale)},
    ],
    [
      'data-scale-one',
      'bars',
      {readCount: (count, {scale}) => Math.trunc(count / scale)},
    ],
    ['data-more-is-value', 'bars', {compareCounts: larger => larger}],
    [
      'data-more-is-add',
      'pictogram',
      {compareCounts: (larger, smaller) => larger + smaller},
    ],
  ])('%s on %s', (mistakeId, chartKind, method) => {
    const markings = QUESTIONS.filter(
      question => question.chartKind === chartKind,
    ).map(question => markAnswer(question, solveQuestion(question, method)));
    expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
  });
});
