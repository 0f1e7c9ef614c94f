import type {Fraction, FractionPair, Relation} from '../../types/games/compare';

export const RELATIONS: Relation[] = ['<', '=', '>'];

export function createFraction(
  numerator: number,
  denominator: number,
): Fraction {
  return {numerator, denominator};
}

export function compareNumbers(left: number, right: number): Relation {
  return RELATIONS[Math.sign(left - right) + 1];
}

export function compareFractions([left, right]: FractionPair): Relation {
  return compareNumbers(
    left.numerator * right.denominator,
    right.numerator * left.denominator,
  );
}

export function compareWithHalf({numerator, denominator}: Fraction): Relation {
  return compareNumbers(2 * numerator, denominator);
}

export function countMissingPieces({numerator, denominator}: Fraction): number {
  return denominator - numerator;
}

export function formatFraction({numerator, denominator}: Fraction): string {
  return denominator === 1 ? String(numerator) : `${numerator}/${denominator}`;
}
