import type {Random} from 'random';
import {MEASURE_BASES} from '../../../config/measures';
import type {
  ConversionTask,
  KeypadQuestion,
  Measure,
  QuantitySumTask,
} from '../../../types/games/keypad';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import {chooseItem} from '../../../utils/random';
import {createConversionValues} from '../forms/conversionForm';
import {createOperandValues} from '../forms/quantitySumForm';
import {createKeypadQuestion} from './createKeypadQuestion';
import {createSumKey} from './createSumKey';

const MEASURES: Measure[] = ['length', 'mass', 'time'];

/** The first questions of a round convert each measure in both directions. */
const CONVERSION_COUNT = 2 * MEASURES.length;

const FAMILIAR_MINORS: Record<Measure, number[]> = {
  length: [20, 25, 30, 40, 50, 60, 75, 80],
  mass: [100, 200, 250, 300, 400, 500, 750],
  time: [10, 15, 20, 30],
};

const MINOR_STEPS: Record<Measure, number> = {length: 5, mass: 50, time: 5};

/** Returns a multiple of the measure's step from `min` to `max`, both multiples of it. */
function drawMinor(random: Random, measure: Measure, min: number, max: number) {
  const step = MINOR_STEPS[measure];
  return random.int(min / step, max / step) * step;
}

function drawConversionMinor(
  {random, level, index}: QuestionRequest,
  measure: Measure,
): number {
  if (level <= 2) {
    return index === 0 ? 0 : chooseItem(random, FAMILIAR_MINORS[measure]);
  }
  const base = MEASURE_BASES[measure];
  const step = MINOR_STEPS[measure];
  const needsPlaceholderZero =
    measure !== 'time' && (level >= 4 || random.bool());
  return needsPlaceholderZero
    ? random.int(2, base / 10 - 1)
    : drawMinor(random, measure, step, base - step);
}

function drawConversion(
  request: QuestionRequest,
  measure: Measure,
): ConversionTask {
  const {random, level, index} = request;
  const minor = drawConversionMinor(request, measure);
  const major =
    level <= 2 && minor > 0 ? random.int(1, level + 1) : random.int(2, 5);
  return {
    kind: 'conversion',
    measure,
    total: major * MEASURE_BASES[measure] + minor,
    target: index % 2 === 0 ? 'minor' : 'compound',
  };
}

/** A subtraction is drawn as the inverse of an addition with a carry. */
function drawSum(random: Random, measure: Measure): QuantitySumTask {
  const base = MEASURE_BASES[measure];
  const step = MINOR_STEPS[measure];
  const firstMinor = drawMinor(random, measure, 2 * step, base - step);
  const secondMinor = drawMinor(
    random,
    measure,
    base + step - firstMinor,
    base - step,
  );
  const first = random.int(1, 2) * base + firstMinor;
  const right = base + secondMinor;
  return random.bool()
    ? {kind: 'quantitySum', measure, operator: 'add', left: first, right}
    : {
        kind: 'quantitySum',
        measure,
        operator: 'subtract',
        left: first + right,
        right,
      };
}

function createConversionQuestion(task: ConversionTask, isStory: boolean) {
  const {measure, total, target} = task;
  const name = target === 'minor' ? 'toMinor' : 'toCompound';
  return createKeypadQuestion(
    `${measure}:${total}`,
    task,
    isStory
      ? {
          key: `keypad.measures.${measure}.stories.${name}`,
          values: createConversionValues(task),
        }
      : {key: `keypad.measures.${measure}.prompts.${name}`},
  );
}

function createSumQuestion(task: QuantitySumTask, isStory: boolean) {
  const {measure, operator, left, right} = task;
  return createKeypadQuestion(
    `${measure}:${createSumKey(operator, left, right)}`,
    task,
    isStory
      ? {
          key: `keypad.measures.${measure}.stories.${operator}`,
          values: createOperandValues(task),
        }
      : {key: `keypad.prompts.${operator}`},
  );
}

function generateQuestion(request: QuestionRequest): KeypadQuestion {
  const {random, level, index, isStory} = request;
  const measure = MEASURES[index % MEASURES.length];
  const isSum =
    index >= CONVERSION_COUNT &&
    (level === 5 || (level === 4 && random.bool()));
  return isSum
    ? createSumQuestion(drawSum(random, measure), isStory)
    : createConversionQuestion(drawConversion(request, measure), isStory);
}

const EXAMPLE_TASKS: ConversionTask[] = [
  {kind: 'conversion', measure: 'time', total: 135, target: 'minor'},
  {kind: 'conversion', measure: 'length', total: 305, target: 'compound'},
];

export const quantitiesGenerator: UnitGenerator = {
  generateQuestion,
  createExamples: () =>
    EXAMPLE_TASKS.map(task => createConversionQuestion(task, false)),
};
