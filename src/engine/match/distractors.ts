import type {Random} from 'random';
import type {Quantity, WrittenQuantity} from '../../types/games/match';
import type {Level} from '../../types/question';
import {chooseItem} from '../../utils/random';
import {createDecimal, createFraction} from './quantities';

/** A target, its equal card, and the card that one faulty method prefers. */
interface DistractedPair {
  target: Quantity;
  card: WrittenQuantity;
  distractor: WrittenQuantity;
}

interface DistractorTemplate {
  levels: Level[];
  createPair(digit: number, random: Random): DistractedPair;
}

const DISTRACTOR_TEMPLATES: DistractorTemplate[] = [
  // dec-bar-as-comma: 3/10 as 3,10.
  {
    levels: [1, 2, 3, 4],
    createPair: digit => ({
      target: createFraction(digit, 10),
      card: createDecimal(10 * digit),
      distractor: createDecimal(100 * digit + 10, 2),
    }),
  },
  // dec-as-denominator: 0,3 as 1/3.
  {
    levels: [1, 2, 3, 5],
    createPair: digit => ({
      target: createDecimal(10 * digit),
      card: createFraction(digit, 10),
      distractor: createFraction(1, digit),
    }),
  },
  // dec-leading-zero: three tenths as 0,03.
  {
    levels: [1, 2, 3],
    createPair: (digit, random) => ({
      target: {
        form: chooseItem(random, ['square', 'line']),
        hundredths: 10 * digit,
      },
      card: createDecimal(10 * digit),
      distractor: createDecimal(digit),
    }),
  },
  // dec-numerator-after-comma: 7/100 as 0,7.
  {
    levels: [2, 3, 4],
    createPair: digit => ({
      target: createFraction(digit, 100),
      card: createDecimal(digit),
      distractor: createDecimal(10 * digit),
    }),
  },
  // dec-numerator-after-comma: 17/10 as 0,17.
  {
    levels: [4, 5],
    createPair: digit => ({
      target: createFraction(10 + digit, 10),
      card: createDecimal(100 + 10 * digit),
      distractor: createDecimal(10 + digit),
    }),
  },
  // dec-longer-larger: seven cents or cells as 0,7.
  {
    levels: [2, 3, 4, 5],
    createPair: (digit, random) => ({
      target: {
        form: chooseItem(random, ['square', 'coins']),
        hundredths: digit,
      },
      card: createDecimal(digit),
      distractor: createDecimal(10 * digit),
    }),
  },
  // dec-trailing-zero: 0,50 as ten times 0,5.
  {
    levels: [3, 4, 5],
    createPair: digit => ({
      target: createDecimal(10 * digit, 2),
      card: createDecimal(10 * digit),
      distractor: createDecimal(100 * digit),
    }),
  },
];

export function createDistractedPair(
  random: Random,
  level: Level,
  digit: number,
): DistractedPair {
  const templates = DISTRACTOR_TEMPLATES.filter(({levels}) =>
    levels.includes(level),
  );
  return chooseItem(random, templates).createPair(digit, random);
}
