import type {Random} from 'random';
import type {Level} from '../../../types/question';
import {createRange} from '../../../utils/numbers';
import {getDigit} from '../digits';
import {createUnitGenerator} from './createUnitGenerator';

type FactorSpec = [digitCount: number, minDigit: number, maxDigit: number];

type LevelTable = Record<Level, {left: FactorSpec; right: FactorSpec}>;

const BY_ONE_DIGIT: LevelTable = {
  1: {left: [2, 1, 5], right: [1, 2, 3]},
  2: {left: [2, 2, 9], right: [1, 3, 6]},
  3: {left: [3, 1, 7], right: [1, 3, 6]},
  4: {left: [3, 2, 9], right: [1, 4, 8]},
  5: {left: [3, 4, 9], right: [1, 6, 9]},
};

const BY_TWO_DIGITS: LevelTable = {
  1: {left: [2, 1, 4], right: [2, 1, 3]},
  2: {left: [2, 2, 6], right: [2, 1, 4]},
  3: {left: [2, 2, 9], right: [2, 2, 6]},
  4: {left: [2, 4, 9], right: [2, 3, 9]},
  5: {left: [3, 1, 9], right: [2, 3, 9]},
};

const BY_THREE_DIGITS: LevelTable = {
  1: {left: [3, 1, 3], right: [3, 1, 3]},
  2: {left: [3, 1, 5], right: [3, 1, 4]},
  3: {left: [3, 1, 7], right: [3, 1, 5]},
  4: {left: [3, 2, 9], right: [3, 2, 7]},
  5: {left: [3, 3, 9], right: [3, 3, 9]},
};

const INNER_ZERO_INDEX = 6;

function drawFactor(
  random: Random,
  [digitCount, minDigit, maxDigit]: FactorSpec,
): number {
  return createRange(digitCount).reduce(
    value => value * 10 + random.int(minDigit, maxDigit),
    0,
  );
}

function drawProduct(random: Random, {left, right}: LevelTable[Level]) {
  return {
    operator: 'multiply' as const,
    left: drawFactor(random, left),
    right: drawFactor(random, right),
  };
}

function clearTensDigit(value: number): number {
  return value - getDigit(value, 1) * 10;
}

export const multiplicationGenerators = {
  multiplyByOneDigit: createUnitGenerator({
    storySetId: 'snail',
    examples: [{operator: 'multiply', left: 47, right: 6}],
    drawCalculation({random, level, index}) {
      const product = drawProduct(random, BY_ONE_DIGIT[level]);
      if (index === INNER_ZERO_INDEX) {
        return {
          ...product,
          left: clearTensDigit(drawFactor(random, [3, 2, 9])),
        };
      }
      return index === 0 ? {...product, left: product.left % 100} : product;
    },
  }),
  multiplyByTwoDigits: createUnitGenerator({
    storySetId: 'vine',
    examples: [{operator: 'multiply', left: 46, right: 23}],
    drawCalculation: ({random, level}) =>
      drawProduct(random, BY_TWO_DIGITS[level]),
  }),
  multiplyByThreeDigits: createUnitGenerator({
    storySetId: 'lava',
    examples: [{operator: 'multiply', left: 213, right: 124}],
    drawCalculation({random, level, index}) {
      const product = drawProduct(random, BY_THREE_DIGITS[level]);
      return index === INNER_ZERO_INDEX
        ? {...product, right: clearTensDigit(product.right)}
        : product;
    },
  }),
};
