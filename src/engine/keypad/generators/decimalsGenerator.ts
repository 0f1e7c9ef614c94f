import type {Random} from 'random';
import type {
  AdditiveOperator,
  DecimalTask,
  KeypadQuestion,
} from '../../../types/games/keypad';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {MessageKey} from '../../../types/message';
import type {Level} from '../../../types/question';
import {chooseItem, drawUntil} from '../../../utils/random';
import {selectAdditiveOperator} from '../../round/selectAdditiveOperator';
import {selectStory} from '../../round/selectStory';
import {createKeypadQuestion} from './createKeypadQuestion';
import {createSumKey} from './createSumKey';

/** The number of decimal digits of each operand. */
type DigitCounts = [number, number];

// prettier-ignore
const LEVEL_RANGES: Record<Level, {maxInteger: number; digitCounts: DigitCounts[]}> = {
  1: {maxInteger: 2,  digitCounts: [[1, 1]]},
  2: {maxInteger: 6,  digitCounts: [[1, 1], [2, 2]]},
  3: {maxInteger: 9,  digitCounts: [[2, 2], [1, 2]]},
  4: {maxInteger: 19, digitCounts: [[2, 2], [1, 2], [0, 2]]},
  5: {maxInteger: 49, digitCounts: [[2, 2], [1, 2], [0, 2]]},
};

/**
 * Every round holds an integer with a decimal, and unequal decimal lengths. The
 * latter has four indices because up to three become stories, written as prices.
 */
const DIGIT_COUNTS_BY_INDEX: Record<number, DigitCounts | undefined> = {
  4: [0, 1],
  5: [1, 2],
  7: [1, 2],
  8: [1, 2],
  9: [1, 2],
};

const PRICE_INDEX = 6;

const STORY_KEYS: Record<AdditiveOperator, MessageKey[]> = {
  add: [
    'keypad.stories.decimal.bread',
    'keypad.stories.decimal.torch',
    'keypad.stories.decimal.fruit',
  ],
  subtract: [
    'keypad.stories.decimal.purse',
    'keypad.stories.decimal.blanket',
    'keypad.stories.decimal.map',
  ],
};

/** Returns hundredths whose last written decimal digit is not 0. */
function drawOperand(random: Random, maxInteger: number, digitCount: number) {
  if (digitCount === 0) {
    return random.int(1, maxInteger + 1) * 100;
  }
  const decimalPart =
    digitCount === 1
      ? random.int(1, 9) * 10
      : random.int(0, 9) * 10 + random.int(1, 9);
  return random.int(0, maxInteger) * 100 + decimalPart;
}

function drawDistinctOperands({random, level, index}: QuestionRequest) {
  const range = LEVEL_RANGES[level];
  const digitCounts = random.shuffle(
    DIGIT_COUNTS_BY_INDEX[index] ?? chooseItem(random, range.digitCounts),
  );
  // A round at level 1 opens with tenths alone.
  const maxInteger = level === 1 && index === 0 ? 0 : range.maxInteger;
  return drawUntil(
    () => digitCounts.map(count => drawOperand(random, maxInteger, count)),
    ([left, right]) => left !== right,
  );
}

function createQuestion(
  task: DecimalTask,
  storyKey?: MessageKey,
): KeypadQuestion {
  const {operator, left, right} = task;
  return createKeypadQuestion(
    createSumKey(operator, left, right),
    task,
    storyKey
      ? {key: storyKey, values: {left, right}}
      : {key: `keypad.prompts.${operator}`},
  );
}

function generateQuestion(request: QuestionRequest): KeypadQuestion {
  const {index, isStory, subtractionMethod} = request;
  const operator = selectAdditiveOperator(index);
  const operands = drawDistinctOperands(request);
  const [left, right] =
    operator === 'add'
      ? operands
      : [Math.max(...operands), Math.min(...operands)];
  const isMoney = isStory || index === PRICE_INDEX;
  return createQuestion(
    {kind: 'decimal', operator, left, right, isMoney, subtractionMethod},
    isStory ? selectStory(STORY_KEYS[operator], request) : undefined,
  );
}

const EXAMPLES = [
  {operator: 'add', left: 350, right: 275},
  {operator: 'subtract', left: 570, right: 234},
] as const;

export const decimalsGenerator: UnitGenerator = {
  generateQuestion,
  createExamples: subtractionMethod =>
    EXAMPLES.map(example =>
      createQuestion({
        kind: 'decimal',
        ...example,
        isMoney: false,
        subtractionMethod,
      }),
    ),
};
