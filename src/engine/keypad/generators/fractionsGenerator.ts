import type {
  AdditiveOperator,
  FractionTask,
  KeypadQuestion,
} from '../../../types/games/keypad';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {MessageKey} from '../../../types/message';
import type {Level} from '../../../types/question';
import {selectAdditiveOperator} from '../../round/selectAdditiveOperator';
import {selectStory} from '../../round/selectStory';
import {createKeypadQuestion} from './createKeypadQuestion';
import {createSumKey} from './createSumKey';

const DENOMINATOR_RANGES: Record<Level, [number, number]> = {
  1: [4, 6],
  2: [5, 8],
  3: [6, 10],
  4: [7, 12],
  5: [8, 12],
};

/** Every round holds a sum above 1. */
const IMPROPER_SUM_INDEX = 6;

// The Greek stories put a plural article before each fraction.
const MIN_STORY_NUMERATOR = 2;
const MIN_STORY_DENOMINATOR = 2 * MIN_STORY_NUMERATOR + 1;

const STORY_KEYS: Record<AdditiveOperator, MessageKey[]> = {
  add: [
    'keypad.stories.fraction.inflate',
    'keypad.stories.fraction.gas',
    'keypad.stories.fraction.climb',
  ],
  subtract: [
    'keypad.stories.fraction.burn',
    'keypad.stories.fraction.sand',
    'keypad.stories.fraction.patch',
  ],
};

function drawNumerators(
  {random, level, index, isStory}: QuestionRequest,
  operator: AdditiveOperator,
  denominator: number,
): number[] {
  const min = isStory ? MIN_STORY_NUMERATOR : 1;
  const max = denominator - 1;
  if (operator === 'subtract') {
    const left =
      level === 5 ? denominator + random.int(1, 5) : random.int(min + 1, max);
    return [left, random.int(min, Math.min(left - 1, max))];
  }
  if (level >= 4 || index === IMPROPER_SUM_INDEX) {
    const left = random.int(2, max);
    return [left, random.int(denominator + 1 - left, max)];
  }
  const maxSum = level === 3 ? denominator : max;
  const left = random.int(min, maxSum - min);
  return [left, random.int(min, maxSum - left)];
}

function createQuestion(
  task: FractionTask,
  storyKey?: MessageKey,
): KeypadQuestion {
  const {operator, left, right, denominator} = task;
  return createKeypadQuestion(
    `${createSumKey(operator, left, right)}/${denominator}`,
    task,
    storyKey
      ? {key: storyKey, values: {left, right, denominator}}
      : {key: `keypad.prompts.${operator}`},
  );
}

function generateQuestion(request: QuestionRequest): KeypadQuestion {
  const {random, level, index, isStory} = request;
  const operator = selectAdditiveOperator(index);
  const denominator = Math.max(
    random.int(...DENOMINATOR_RANGES[level]),
    isStory ? MIN_STORY_DENOMINATOR : 0,
  );
  const [left, right] = drawNumerators(request, operator, denominator);
  return createQuestion(
    {kind: 'fraction', operator, left, right, denominator},
    isStory ? selectStory(STORY_KEYS[operator], request) : undefined,
  );
}

const EXAMPLE_TASKS: FractionTask[] = [
  {kind: 'fraction', operator: 'add', left: 2, right: 3, denominator: 7},
  {kind: 'fraction', operator: 'subtract', left: 5, right: 2, denominator: 8},
];

export const fractionsGenerator: UnitGenerator = {
  generateQuestion,
  createExamples: () => EXAMPLE_TASKS.map(task => createQuestion(task)),
};
