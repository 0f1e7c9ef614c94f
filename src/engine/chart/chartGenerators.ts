import type {Random} from 'random';
import {CATEGORY_INDICES} from '../../config/charts';
import type {
  ChartKind,
  ChartQuestion,
  ChartTask,
  ChartTopic,
} from '../../types/games/chart';
import type {QuestionRequest, UnitGenerator} from '../../types/generator';
import type {Level} from '../../types/question';
import {createRange} from '../../utils/numbers';
import {chooseItem} from '../../utils/random';
import {getMaxCount} from './chartValues';

/** Every round holds each task on each kind of chart. */
const ROUND_PLAN: [ChartTask['kind'], ChartKind][] = [
  ['read', 'bars'],
  ['most', 'pictogram'],
  ['difference', 'bars'],
  ['read', 'pictogram'],
  ['total', 'bars'],
  ['difference', 'pictogram'],
  ['most', 'bars'],
  ['read', 'pictogram'],
  ['difference', 'bars'],
  ['total', 'pictogram'],
];

const ZERO_COUNT_INDEX = 4;

const LEVEL_SETTINGS: Record<
  Level,
  {scales: number[]; categoryCount: number; hasHalves: boolean}
> = {
  1: {scales: [1], categoryCount: 3, hasHalves: false},
  2: {scales: [2], categoryCount: 3, hasHalves: false},
  3: {scales: [2], categoryCount: 4, hasHalves: true},
  4: {scales: [2, 2, 5], categoryCount: 4, hasHalves: true},
  5: {scales: [2, 2, 4], categoryCount: 4, hasHalves: true},
};

const STORY_TOPICS: ChartTopic[] = ['days', 'flowers'];
const PLAIN_TOPICS: ChartTopic[] = ['fish', 'sky', 'fish', 'kites', 'sky'];

type ChartData = Pick<
  ChartQuestion,
  'chartKind' | 'topic' | 'counts' | 'scale' | 'task'
>;

function createChartQuestion(data: ChartData): ChartQuestion {
  const {kind, ...indices} = data.task;
  return {
    gameType: 'chart',
    key: `${data.chartKind} ${data.counts.join()}`,
    prompt: {key: `chart.topics.${data.topic}.${kind}`, values: indices},
    ...data,
  };
}

interface CountRange {
  scale: number;
  maxCount: number;
}

function drawCountRange(
  random: Random,
  level: Level,
  kind: ChartTask['kind'],
): CountRange {
  const {scales} = LEVEL_SETTINGS[level];
  if (kind !== 'most') {
    const scale = chooseItem(random, scales);
    return {scale, maxCount: getMaxCount(scale)};
  }
  // With a coarse scale or a fixed maxCount, the largest count is too often the top of the axis.
  const scale = Math.min(...scales);
  return {scale, maxCount: getMaxCount(scale) - scale * random.int(0, 3)};
}

/** Returns distinct positive counts in descending order, so "the most" never ties. */
function generateCounts(
  random: Random,
  level: Level,
  {scale, maxCount}: CountRange,
): number[] {
  const {categoryCount, hasHalves} = LEVEL_SETTINGS[level];
  const symbolCounts = createRange(maxCount / scale, 1);
  // At least one is left out: otherwise every chart of scale 5 would have the same counts.
  const counts = random
    .sample(symbolCounts, Math.min(categoryCount, symbolCounts.length - 1))
    .map(symbolCount => symbolCount * scale)
    .sort((first, second) => second - first);
  if (hasHalves && scale % 2 === 0) {
    // One of the two largest counts: halves in both would cancel in their difference.
    counts[random.int(0, 1)] -= scale / 2;
    counts[2] -= random.bool() ? scale / 2 : 0;
  }
  return counts;
}

function generateQuestion({
  random,
  level,
  index,
  isStory,
}: QuestionRequest): ChartQuestion {
  const [kind, chartKind] = ROUND_PLAN[index];
  const countRange = drawCountRange(random, level, kind);
  const {scale} = countRange;
  const sortedCounts = generateCounts(random, level, countRange);
  if (index === ZERO_COUNT_INDEX) {
    sortedCounts[sortedCounts.length - 1] = 0;
  }
  const counts = random.shuffle(sortedCounts);
  const findIndex = (count: number) => CATEGORY_INDICES[counts.indexOf(count)];

  function createTask(): ChartTask {
    switch (kind) {
      case 'read': {
        // The fallback is not the largest count, which the task 'most' already asks for.
        const countWithHalf = sortedCounts.find(count => count % scale !== 0);
        return {
          kind,
          index: findIndex(countWithHalf ?? sortedCounts[1]),
        };
      }
      case 'difference':
        return {
          kind,
          largerIndex: findIndex(sortedCounts[0]),
          smallerIndex: findIndex(chooseItem(random, sortedCounts.slice(1))),
        };
      default:
        return {kind};
    }
  }

  const topic = chooseItem(random, isStory ? STORY_TOPICS : PLAIN_TOPICS);
  return createChartQuestion({
    chartKind,
    topic,
    counts,
    scale,
    task: createTask(),
  });
}

const generator: UnitGenerator = {
  generateQuestion,
  createExamples: () => [
    createChartQuestion({
      chartKind: 'pictogram',
      topic: 'fish',
      counts: [7, 12, 4],
      scale: 2,
      task: {kind: 'difference', largerIndex: 1, smallerIndex: 0},
    }),
  ],
};

export const chartGenerators = {charts: generator};
