import type {KeypadQuestion} from '../../../types/games/keypad';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {MessageKey} from '../../../types/message';
import type {Level} from '../../../types/question';
import {createRange} from '../../../utils/numbers';
import {chooseItem} from '../../../utils/random';
import {selectStory} from '../../round/selectStory';
import {createKeypadQuestion} from './createKeypadQuestion';

const MIN_DIVIDEND = 10;
const MAX_DIVIDEND = 99;

/** The only question of a round whose remainder may be 0. */
const EXACT_DIVISION_INDEX = 6;

interface LevelRange {
  divisors: number[];
  minQuotient: number;
  maxQuotient: number;
}

const ONE_DIGIT_RANGES: Record<Level, LevelRange> = {
  1: {divisors: [2, 3, 5], minQuotient: 2, maxQuotient: 7},
  2: {divisors: [3, 4, 5], minQuotient: 4, maxQuotient: 9},
  3: {divisors: [4, 6, 7, 8], minQuotient: 3, maxQuotient: 8},
  4: {divisors: [6, 7, 8, 9], minQuotient: 5, maxQuotient: 9},
  5: {divisors: [6, 7, 8, 9], minQuotient: 7, maxQuotient: 12},
};

const TWO_DIGIT_RANGES: Record<Level, LevelRange> = {
  1: {divisors: [10, 20, 30], minQuotient: 2, maxQuotient: 6},
  2: {divisors: [11, 15, 20, 25], minQuotient: 2, maxQuotient: 4},
  3: {divisors: [12, 13, 14, 15, 21, 22, 31], minQuotient: 2, maxQuotient: 5},
  4: {divisors: [12, 13, 14, 16, 18, 23, 24], minQuotient: 3, maxQuotient: 6},
  5: {divisors: [13, 14, 16, 17, 18, 19, 27], minQuotient: 3, maxQuotient: 7},
};

function createQuestion(
  dividend: number,
  divisor: number,
  storyKey?: MessageKey,
): KeypadQuestion {
  return createKeypadQuestion(
    `${dividend}:${divisor}`,
    {kind: 'division', dividend, divisor},
    storyKey
      ? {key: storyKey, values: {dividend, divisor}}
      : {key: 'keypad.prompts.division'},
  );
}

function generateQuestion(
  ranges: Record<Level, LevelRange>,
  storyKeys: MessageKey[],
  request: QuestionRequest,
): KeypadQuestion {
  const {random, level, index, isStory} = request;
  const {divisors, minQuotient, maxQuotient} = ranges[level];
  const divisor = chooseItem(random, divisors);
  const min = Math.max(MIN_DIVIDEND, divisor * minQuotient);
  const max = Math.min(MAX_DIVIDEND, divisor * (maxQuotient + 1) - 1);
  const dividends = createRange(max - min + 1, min).filter(
    dividend => index === EXACT_DIVISION_INDEX || dividend % divisor !== 0,
  );
  return createQuestion(
    chooseItem(random, dividends),
    divisor,
    isStory ? selectStory(storyKeys, request) : undefined,
  );
}

const ONE_DIGIT_STORY_KEYS: MessageKey[] = [
  'keypad.stories.sharing.chicks',
  'keypad.stories.sharing.bowls',
  'keypad.stories.sharing.nests',
  'keypad.stories.sharing.pouches',
];

const TWO_DIGIT_STORY_KEYS: MessageKey[] = [
  'keypad.stories.grouping.sails',
  'keypad.stories.grouping.screws',
  'keypad.stories.grouping.rope',
  'keypad.stories.grouping.oil',
];

export const remainderByOneDigitGenerator: UnitGenerator = {
  generateQuestion: request =>
    generateQuestion(ONE_DIGIT_RANGES, ONE_DIGIT_STORY_KEYS, request),
  createExamples: () => [createQuestion(23, 4)],
};

export const remainderByTwoDigitsGenerator: UnitGenerator = {
  generateQuestion: request =>
    generateQuestion(TWO_DIGIT_RANGES, TWO_DIGIT_STORY_KEYS, request),
  createExamples: () => [createQuestion(68, 15)],
};
