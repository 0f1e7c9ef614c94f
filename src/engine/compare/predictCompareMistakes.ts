import type {FractionPair, Relation} from '../../types/games/compare';
import type {MistakePrediction} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {createPredictions} from '../predictions';
import {
  compareFractions,
  compareNumbers,
  countMissingPieces,
} from './fractions';

interface FaultyMethod {
  mistakeId: MistakeId;
  /** On other pairs the method gives the right sign. */
  appliesTo(pair: FractionPair): boolean;
  comparePair(pair: FractionPair): Relation;
}

const compareNumerators = ([left, right]: FractionPair) =>
  compareNumbers(left.numerator, right.numerator);

const hasUnlikeDenominators = ([left, right]: FractionPair) =>
  left.denominator !== right.denominator;

// From the narrowest method to the broadest, which is the order of `mistakeIds`.
const METHODS: FaultyMethod[] = [
  {
    mistakeId: 'frac-equivalent-denied',
    appliesTo: pair => compareFractions(pair) === '=',
    comparePair: compareNumerators,
  },
  {
    mistakeId: 'frac-numerator-only',
    appliesTo: hasUnlikeDenominators,
    comparePair: compareNumerators,
  },
  {
    mistakeId: 'frac-bigger-denominator',
    appliesTo: hasUnlikeDenominators,
    comparePair: ([left, right]) =>
      compareNumbers(left.denominator, right.denominator),
  },
  {
    mistakeId: 'frac-smaller-denominator',
    appliesTo: hasUnlikeDenominators,
    comparePair: ([left, right]) =>
      compareNumbers(right.denominator, left.denominator),
  },
  {
    mistakeId: 'frac-gap',
    appliesTo: hasUnlikeDenominators,
    comparePair: ([left, right]) =>
      compareNumbers(countMissingPieces(right), countMissingPieces(left)),
  },
];

/** A pair has only two wrong signs, so a method must predict the signs of all the pairs. */
export function predictCompareMistakes(
  pairs: FractionPair[],
): MistakePrediction[] {
  return createPredictions(
    pairs.map(compareFractions),
    METHODS.map(({mistakeId, appliesTo, comparePair}) => ({
      mistakeId,
      answer: pairs.map(pair =>
        appliesTo(pair) ? comparePair(pair) : compareFractions(pair),
      ),
      highlights: [],
    })),
  );
}
