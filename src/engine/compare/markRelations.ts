import type {CompareDraft, FractionPair} from '../../types/games/compare';
import type {Marking} from '../../types/marking';
import {createWrongMarking} from '../diagnosis';
import {createAnswerKey} from '../keypad/predictions';
import {getMethodHintKey} from './explainPair';
import {compareFractions} from './fractions';
import {predictCompareMistakes} from './predictCompareMistakes';

type Relations = CompareDraft['relations'];

export function findFirstWrongIndex(
  pairs: FractionPair[],
  relations: Relations,
) {
  return pairs.findIndex(
    (pair, index) => compareFractions(pair) !== relations[index],
  );
}

export function listMatchingMistakes(
  pairs: FractionPair[],
  relations: Relations,
) {
  const answerKey = createAnswerKey(relations.map(relation => relation ?? ''));
  return predictCompareMistakes(pairs).filter(
    prediction => prediction.answerKey === answerKey,
  );
}

/** A wrong marking highlights the index of the first wrong pair, and no other. */
export function markRelations(
  pairs: FractionPair[],
  relations: Relations,
): Marking {
  if (relations.includes(null)) {
    return {verdict: 'unfinished', reasonKey: 'compare.unfinished'};
  }
  const wrongIndex = findFirstWrongIndex(pairs, relations);
  if (wrongIndex === -1) {
    return {verdict: 'right'};
  }
  // A hint that named the mistake would narrow the choices for a guesser.
  const methodHint = {
    hintKey: getMethodHintKey(pairs[wrongIndex]),
    highlights: [String(wrongIndex)],
  };
  return {
    ...createWrongMarking(listMatchingMistakes(pairs, relations), methodHint),
    ...methodHint,
  };
}
