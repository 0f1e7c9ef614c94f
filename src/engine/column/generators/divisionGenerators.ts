import type {QuestionRequest} from '../../../types/generator';
import type {Level} from '../../../types/question';
import {drawUntil} from '../../../utils/random';
import {
  createUnitGenerator,
  type IntegerCalculation,
} from './createUnitGenerator';

type Range = [min: number, max: number];

interface DivisionSpec {
  dividend: Range;
  divisor: Range;
  /** Defaults to NO_ZERO. */
  quotientPattern?: RegExp;
  isExact?: boolean;
}

interface DivisionTable {
  byLevel: Record<Level, DivisionSpec>;
  /** The content that every round holds, at any level. */
  byIndex: Partial<Record<number, Partial<DivisionSpec>>>;
}

const ONE_DIGIT = /^[2-9]$/;
const NO_ZERO = /^[1-9]{2,}$/;
const INNER_ZERO = /0[1-9]/;
const FINAL_ZERO = /[1-9]0$/;

const TWO_DIGITS_BY_ONE: DivisionTable = {
  byLevel: {
    1: {dividend: [22, 99], divisor: [2, 3], isExact: true},
    2: {dividend: [25, 99], divisor: [2, 4]},
    3: {dividend: [40, 99], divisor: [3, 5]},
    4: {dividend: [60, 99], divisor: [4, 7]},
    5: {dividend: [73, 99], divisor: [6, 8]},
  },
  byIndex: {
    3: {
      dividend: [25, 89],
      divisor: [6, 9],
      quotientPattern: ONE_DIGIT,
      isExact: false,
    },
    7: {quotientPattern: FINAL_ZERO, isExact: false},
  },
};

const BY_ONE_DIGIT: DivisionTable = {
  byLevel: {
    1: {dividend: [120, 699], divisor: [2, 3], isExact: true},
    2: {dividend: [120, 999], divisor: [3, 5]},
    3: {dividend: [200, 999], divisor: [4, 8]},
    4: {dividend: [1000, 4999], divisor: [4, 7]},
    5: {dividend: [3000, 9999], divisor: [6, 9]},
  },
  byIndex: {
    0: {dividend: [120, 699]},
    4: {quotientPattern: INNER_ZERO},
    7: {quotientPattern: FINAL_ZERO, isExact: false},
    9: {dividend: [2000, 9999]},
  },
};

const BY_TWO_DIGITS: DivisionTable = {
  byLevel: {
    1: {dividend: [121, 399], divisor: [11, 15], isExact: true},
    2: {dividend: [150, 599], divisor: [11, 25]},
    3: {dividend: [300, 999], divisor: [13, 42]},
    4: {dividend: [1000, 2999], divisor: [21, 55]},
    5: {dividend: [3000, 9999], divisor: [23, 89]},
  },
  byIndex: {7: {quotientPattern: FINAL_ZERO, isExact: false}},
};

function drawDivision(
  table: DivisionTable,
  {random, level, index}: QuestionRequest,
): IntegerCalculation {
  const {
    dividend,
    divisor,
    quotientPattern = NO_ZERO,
    isExact,
  } = {...table.byLevel[level], ...table.byIndex[index]};
  const operands = drawUntil(
    () => ({left: random.int(...dividend), right: random.int(...divisor)}),
    ({left, right}) =>
      quotientPattern.test(String(Math.floor(left / right))) &&
      (isExact === undefined || isExact === (left % right === 0)),
  );
  return {operator: 'divide', ...operands};
}

export const divisionGenerators = {
  divideTwoDigitsByOne: createUnitGenerator({
    storySetId: 'clock',
    examples: [{operator: 'divide', left: 77, right: 3}],
    drawCalculation: request => drawDivision(TWO_DIGITS_BY_ONE, request),
  }),
  divideByOneDigit: createUnitGenerator({
    storySetId: 'baskets',
    examples: [{operator: 'divide', left: 825, right: 4}],
    drawCalculation: request => drawDivision(BY_ONE_DIGIT, request),
  }),
  divideByTwoDigits: createUnitGenerator({
    storySetId: 'geysers',
    examples: [{operator: 'divide', left: 197, right: 13}],
    drawCalculation: request => drawDivision(BY_TWO_DIGITS, request),
  }),
};
