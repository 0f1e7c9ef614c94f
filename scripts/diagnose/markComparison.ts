import {
  compareFractions,
  createFraction,
  RELATIONS,
} from '../../src/engine/compare/fractions';
import {
  diagnoseRelations,
  markRelations,
} from '../../src/engine/compare/markRelations';
import type {FractionPair} from '../../src/types/games/compare';
import {InputError} from './InputError';
import type {MarkedAnswer} from './markedAnswer';
import {parseFraction} from './parseFraction';

function parseSide(text: string) {
  return text === '1' ? createFraction(1, 1) : parseFraction(text);
}

export function markComparison(
  [left, right]: string[],
  answer: string,
): MarkedAnswer {
  const pairs: FractionPair[] = [[parseSide(left), parseSide(right)]];
  const relation = RELATIONS.find(sign => sign === answer) ?? null;
  if (relation === null && answer !== '') {
    throw new InputError(`The answer "${answer}" is not one of <, = and >.`);
  }
  const marking = markRelations(pairs, [relation]);
  return {
    marking:
      marking.verdict === 'wrong'
        ? diagnoseRelations(pairs, [relation])
        : marking,
    rightText: compareFractions(pairs[0]),
  };
}
