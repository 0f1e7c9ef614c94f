import type {CompareDraft, FractionPair} from '../../types/games/compare';
import type {Marking, WrongMarking} from '../../types/marking';
import {createWrongMarking} from '../diagnosis';
import {createAnswerKey, filterByAnswerKey} from '../predictions';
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

/** Its hint names the mistake, so it belongs in the worked answer. */
export function diagnoseRelations(
  pairs: FractionPair[],
  relations: Relations,
): WrongMarking {
  const answerKey = createAnswerKey(relations.map(relation => relation ?? ''));
  return createWrongMarking(
    filterByAnswerKey(predictCompareMistakes(pairs), answerKey),
    {hintKey: 'hints.compare.bothTerms', highlights: []},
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
  return {
    ...diagnoseRelations(pairs, relations),
    hintKey: getMethodHintKey(pairs[wrongIndex]),
    highlights: [String(wrongIndex)],
  };
}
