import type {
  DecimalQuantity,
  FractionQuantity,
  MatchQuestion,
  Quantity,
} from '../../types/games/match';

export function createFraction(
  numerator: number,
  denominator: number,
): FractionQuantity {
  return {form: 'fraction', numerator, denominator};
}

/** Writes a value in tenths where it can be, and in hundredths otherwise. */
export function createDecimalFraction(hundredths: number): FractionQuantity {
  return hundredths % 10 === 0
    ? createFraction(hundredths / 10, 10)
    : createFraction(hundredths, 100);
}

export function createDecimal(
  hundredths: number,
  decimalCount: 1 | 2 = hundredths % 10 === 0 ? 1 : 2,
): DecimalQuantity {
  return {form: 'decimal', hundredths, decimalCount};
}

/** An integer for every target. Only a distractor such as 1/3 has a fractional result. */
export function getHundredths(quantity: Quantity): number {
  return quantity.form === 'fraction'
    ? (100 * quantity.numerator) / quantity.denominator
    : quantity.hundredths;
}

/** Reads the digits after the separator as an integer: 7 for 0,7 and for 0,07, but 70 for 0,70. */
export function readDecimalDigits({
  hundredths,
  decimalCount,
}: DecimalQuantity): number {
  return (hundredths % 100) / (decimalCount === 1 ? 10 : 1);
}

/** The ends of the ten-step number line on which `hundredths` falls on a tick. */
export function getLineRange(hundredths: number) {
  const length = hundredths % 10 === 0 ? 100 : 10;
  const start = hundredths - (hundredths % length);
  return {start, end: start + length};
}

/** Returns the index of the equal card for each target. */
export function solveMatch({
  targets,
  cards,
}: Pick<MatchQuestion, 'targets' | 'cards'>): number[] {
  const cardValues = cards.map(getHundredths);
  return targets.map(target => cardValues.indexOf(getHundredths(target)));
}

const COIN_VALUES = [200, 100, 50, 20, 10, 5, 2, 1];

/** Returns the fewest euro coins that make `cents`, largest first, each in cents. */
export function listCoins(cents: number): number[] {
  const coin = COIN_VALUES.find(value => value <= cents);
  return coin === undefined ? [] : [coin, ...listCoins(cents - coin)];
}
