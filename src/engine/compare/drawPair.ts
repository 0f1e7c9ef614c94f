import type {Random} from 'random';
import type {Fraction, FractionPair} from '../../types/games/compare';
import {createRange} from '../../utils/numbers';
import {createFraction} from './fractions';

const WHOLE = createFraction(1, 1);
const HALF = createFraction(1, 2);
const MAX_IMPROPER_DENOMINATOR = 6;

type PairDrawer = (random: Random, maxDenominator: number) => Fraction[];

function drawTwoDistinct(random: Random, min: number, max: number): number[] {
  return random.sample(createRange(max - min + 1, min), 2);
}

function drawBelowHalf(random: Random, denominator: number): Fraction {
  const maxNumerator = Math.ceil(denominator / 2) - 1;
  return createFraction(random.int(1, maxNumerator), denominator);
}

function drawAboveHalf(random: Random, denominator: number): Fraction {
  const missingCount = drawBelowHalf(random, denominator).numerator;
  return createFraction(denominator - missingCount, denominator);
}

const DRAWERS = {
  likeDenominators(random, maxDenominator) {
    const denominator = random.int(3, maxDenominator);
    return drawTwoDistinct(random, 1, denominator - 1).map(numerator =>
      createFraction(numerator, denominator),
    );
  },
  likeNumerators(random, maxDenominator) {
    const denominators = drawTwoDistinct(random, 2, maxDenominator);
    const numerator = random.int(1, Math.min(...denominators) - 1);
    return denominators.map(denominator =>
      createFraction(numerator, denominator),
    );
  },
  againstHalf(random, maxDenominator) {
    const drawFraction = random.bool() ? drawBelowHalf : drawAboveHalf;
    return [drawFraction(random, random.int(3, maxDenominator)), HALF];
  },
  acrossHalf(random, maxDenominator) {
    const [first, second] = drawTwoDistinct(random, 3, maxDenominator);
    return [drawBelowHalf(random, first), drawAboveHalf(random, second)];
  },
  onePieceMissing: (random, maxDenominator) =>
    drawTwoDistinct(random, 3, maxDenominator).map(denominator =>
      createFraction(denominator - 1, denominator),
    ),
  belowWhole: (random, maxDenominator) => [
    drawAboveHalf(random, random.int(3, maxDenominator)),
    WHOLE,
  ],
  aboveWhole(random) {
    const denominator = random.int(2, MAX_IMPROPER_DENOMINATOR);
    const numerator = denominator + random.int(1, denominator - 1);
    return [createFraction(numerator, denominator), WHOLE];
  },
  equalsWhole(random, maxDenominator) {
    const denominator = random.int(2, maxDenominator);
    return [createFraction(denominator, denominator), WHOLE];
  },
  equivalent(random, maxDenominator) {
    const denominator = random.int(2, Math.floor(maxDenominator / 2));
    const numerator = random.int(1, denominator - 1);
    const factor = random.int(2, Math.floor(maxDenominator / denominator));
    return [
      createFraction(numerator, denominator),
      createFraction(numerator * factor, denominator * factor),
    ];
  },
} satisfies Record<string, PairDrawer>;

export type PairKind = keyof typeof DRAWERS;

export function drawPair(
  kind: PairKind,
  random: Random,
  maxDenominator: number,
): FractionPair {
  const [left, right] = random.shuffle(DRAWERS[kind](random, maxDenominator));
  return [left, right];
}
