import {
  compareFractions,
  compareNumbers,
  createFraction,
  RELATIONS,
} from '../../src/engine/compare/fractions';
import {diagnoseRelations} from '../../src/engine/compare/markRelations';
import {predictMatchMistakes} from '../../src/engine/match/matchMistakes';
import {createDecimal} from '../../src/engine/match/quantities';
import {createWrongMarking} from '../../src/engine/diagnosis';
import type {FractionPair, Relation} from '../../src/types/games/compare';
import type {DecimalQuantity} from '../../src/types/games/match';
import type {MistakePrediction, WrongMarking} from '../../src/types/marking';
import {InputError} from './InputError';
import type {MarkedAnswer} from './markedAnswer';
import {parseFraction} from './parseFraction';
import {parseOperand} from './parseNumber';

interface Comparison {
  expectedRelation: Relation;
  diagnoseRelation(relation: Relation): WrongMarking;
}

function parseFractionComparison(operandTexts: string[]): Comparison {
  const [left, right] = operandTexts.map(text =>
    text === '1' ? createFraction(1, 1) : parseFraction(text),
  );
  const pair: FractionPair = [left, right];
  return {
    expectedRelation: compareFractions(pair),
    diagnoseRelation: relation => diagnoseRelations([pair], [relation]),
  };
}

function parseDecimal(text: string): DecimalQuantity {
  const {hundredths, decimalCount} = parseOperand(text);
  if (hundredths >= 100) {
    throw new InputError(
      `Only fractions and decimals below 1 are compared, not ${text}.`,
    );
  }
  return createDecimal(hundredths, decimalCount > 1 ? 2 : 1);
}

/** The app compares decimals on cards: a wrong "=" pairs two, and a wrong order swaps them on a line. */
function listDecimalMistakes(
  cards: DecimalQuantity[],
  wrongRelation: Relation,
): MistakePrediction[] {
  const [left, right] = cards;
  if (left.hundredths === right.hundredths) {
    return left.decimalCount === right.decimalCount
      ? []
      : [
          {
            mistakeId: 'dec-trailing-zero',
            answerKey: wrongRelation,
            highlights: [],
          },
        ];
  }
  return predictMatchMistakes({
    gameType: 'match',
    key: 'comparison',
    prompt: {key: 'compare.prompt'},
    arrangement: wrongRelation === '=' ? 'pairs' : 'sharedLine',
    targets: left.hundredths < right.hundredths ? cards : [right, left],
    cards,
  });
}

function parseDecimalComparison(operandTexts: string[]): Comparison {
  const cards = operandTexts.map(parseDecimal);
  return {
    expectedRelation: compareNumbers(cards[0].hundredths, cards[1].hundredths),
    diagnoseRelation: relation =>
      createWrongMarking(listDecimalMistakes(cards, relation), {
        hintKey: 'hints.match.placeValue',
        highlights: [],
      }),
  };
}

export function markComparison(
  operandTexts: string[],
  answer: string,
): MarkedAnswer {
  const {expectedRelation, diagnoseRelation} = operandTexts.some(text =>
    text.includes('/'),
  )
    ? parseFractionComparison(operandTexts)
    : parseDecimalComparison(operandTexts);
  if (answer === '') {
    return {
      marking: {verdict: 'unfinished', reasonKey: 'compare.unfinished'},
      expectedText: expectedRelation,
    };
  }
  const relation = RELATIONS.find(sign => sign === answer);
  if (!relation) {
    throw new InputError(`The answer "${answer}" is not one of <, = and >.`);
  }
  return {
    marking:
      relation === expectedRelation
        ? {verdict: 'right'}
        : diagnoseRelation(relation),
    expectedText: expectedRelation,
  };
}
