import type {Random} from 'random';
import {MAX_NUMBER} from '../../config/limits';
import type {
  OrderDirection,
  OrderingQuestion,
} from '../../types/games/ordering';
import type {QuestionRequest, UnitGenerator} from '../../types/generator';
import type {MessageKey} from '../../types/message';
import type {Level} from '../../types/question';
import {createRange, sortNumbers} from '../../utils/numbers';
import {chooseItem, drawUntil} from '../../utils/random';

const DESCENDING_INDICES = [2, 3, 6, 9];
const WORDS_INDICES = [5, 7, 9];
const MIN_WORDS_LEVEL = 4;
const MILLION_INDEX = 8;

const STORY_KEYS: Record<OrderDirection, MessageKey[]> = {
  ascending: [
    'ordering.stories.age',
    'ordering.stories.weight',
    'ordering.stories.sparks',
  ],
  descending: [
    'ordering.stories.heavy',
    'ordering.stories.old',
    'ordering.stories.crystals',
  ],
};

interface NumberShape {
  digitCounts: number[];
  /** The number of leading digits that the longest numbers have in common. */
  sharedDigitCount: number;
}

const SHAPE_BY_LEVEL: Record<Level, NumberShape> = {
  1: {digitCounts: [5, 5, 5, 5], sharedDigitCount: 2},
  2: {digitCounts: [5, 5, 5, 4, 4], sharedDigitCount: 0},
  3: {digitCounts: [6, 6, 6, 5, 5], sharedDigitCount: 1},
  4: {digitCounts: [6, 6, 6, 6, 5], sharedDigitCount: 1},
  5: {digitCounts: [6, 6, 6, 6, 5], sharedDigitCount: 2},
};

/** Draws distinct permutations of one set of digits, so that the numbers look alike. */
function generateSimilarNumbers(
  random: Random,
  {digitCounts, sharedDigitCount}: NumberShape,
): number[] {
  const maxDigitCount = Math.max(...digitCounts);
  const digits = [
    ...random.shuffle(createRange(9, 1)).slice(0, maxDigitCount - 1),
    0,
  ];
  const numbers: number[] = [];
  while (numbers.length < digitCounts.length) {
    const digitCount = digitCounts[numbers.length];
    const prefixLength = digitCount === maxDigitCount ? sharedDigitCount : 0;
    const permutation = [
      ...digits.slice(0, prefixLength),
      ...random.shuffle(digits.slice(prefixLength)),
    ];
    const value = Number(permutation.slice(0, digitCount).join(''));
    if (permutation[0] !== 0 && !numbers.includes(value)) {
      numbers.push(value);
    }
  }
  return numbers;
}

function generateNumbersNearMillion(random: Random): number[] {
  const digit = random.int(1, 8);
  const sixDigitNumbers = createRange(5).map(
    exponent => MAX_NUMBER - 1 - digit * 10 ** exponent,
  );
  return [MAX_NUMBER, 99_990 + digit, ...random.sample(sixDigitNumbers, 3)];
}

/**
 * The first number is the one to write in words. It has a neighbour on each
 * side, so that reading it too small or too large changes the order.
 */
function generateNumbersAroundWords(random: Random): number[] {
  const [a, b, c] = random.shuffle(createRange(8, 2));
  const distractors = [
    `${a}${b}${c}00`,
    `${a}00${b}${c}0`,
    `${a}${b}00${c}0`,
    `${a}${b}0${c}00`,
  ];
  return [
    `${a}0${b}0${c}0`,
    `${a}0${b}00${c}`,
    `${a}0${b}${c}00`,
    ...random.sample(distractors, 2),
  ].map(Number);
}

function isMonotonic(numbers: number[]): boolean {
  const signs = numbers
    .slice(1)
    .map((value, index) => Math.sign(value - numbers[index]));
  return new Set(signs).size === 1;
}

function shuffleNumbers(random: Random, numbers: number[]): number[] {
  return drawUntil(
    () => random.shuffle(numbers),
    shuffled => !isMonotonic(shuffled),
  );
}

function generateCards({random, level, index}: QuestionRequest) {
  if (level >= MIN_WORDS_LEVEL && WORDS_INDICES.includes(index)) {
    const values = generateNumbersAroundWords(random);
    const numbers = shuffleNumbers(random, values);
    return {numbers, wordsIndex: numbers.indexOf(values[0])};
  }
  const values =
    index === MILLION_INDEX
      ? generateNumbersNearMillion(random)
      : generateSimilarNumbers(random, SHAPE_BY_LEVEL[level]);
  return {numbers: shuffleNumbers(random, values), wordsIndex: null};
}

function generateQuestion(request: QuestionRequest): OrderingQuestion {
  const {random, index, isStory} = request;
  const direction = DESCENDING_INDICES.includes(index)
    ? 'descending'
    : 'ascending';
  const cards = generateCards(request);
  return {
    gameType: 'ordering',
    key: sortNumbers(cards.numbers).join(),
    prompt: {
      key: isStory
        ? chooseItem(random, STORY_KEYS[direction])
        : `ordering.prompts.${direction}`,
    },
    direction,
    ...cards,
  };
}

const orderToMillion: UnitGenerator = {
  generateQuestion,
  createExamples: () => [
    {
      gameType: 'ordering',
      key: 'example',
      prompt: {key: 'ordering.prompts.ascending'},
      direction: 'ascending',
      numbers: [305_900, 98_500, 350_100, 305_090],
      wordsIndex: null,
    },
  ],
};

export const orderingGenerators = {orderToMillion};
