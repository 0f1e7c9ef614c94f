import type {MistakeId} from '../../types/message';
import type {Attempt, DiagnosedAnswer} from '../../types/save';
import type {UnitId} from '../../types/unit';
import {findMaxBy, sumNumbers} from '../../utils/numbers';

const MAX_MISTAKE_COUNT = 3;

type Occurrence = DiagnosedAnswer & {unitId: UnitId};

export interface FrequentMistake {
  mistakeId: MistakeId;
  count: number;
  /** The latest of the child's answers that show the mistake least ambiguously. */
  example: Occurrence;
}

function getCertainty(occurrence: Occurrence): number {
  return 1 / occurrence.mistakeIds.length;
}

function filterByMistake(occurrences: Occurrence[], mistakeId: MistakeId) {
  return occurrences.filter(({mistakeIds}) => mistakeIds.includes(mistakeId));
}

function findLeadingMistakeId(occurrences: Occurrence[]): MistakeId {
  const mistakeIds = new Set(
    occurrences.flatMap(occurrence => occurrence.mistakeIds),
  );
  return findMaxBy([...mistakeIds], mistakeId =>
    sumNumbers(filterByMistake(occurrences, mistakeId).map(getCertainty)),
  );
}

/** An answer that several mistakes explain counts once, for the one with the most evidence. */
export function listFrequentMistakes(attempts: Attempt[]): FrequentMistake[] {
  let occurrences = attempts
    .flatMap(({unitId, outcomes}) =>
      outcomes.flatMap(({diagnosedAnswer}) =>
        diagnosedAnswer ? {...diagnosedAnswer, unitId} : [],
      ),
    )
    .reverse();

  const mistakes: FrequentMistake[] = [];
  while (occurrences.length > 0 && mistakes.length < MAX_MISTAKE_COUNT) {
    const mistakeId = findLeadingMistakeId(occurrences);
    const matches = filterByMistake(occurrences, mistakeId);
    mistakes.push({
      mistakeId,
      count: matches.length,
      example: findMaxBy(matches, getCertainty),
    });
    occurrences = occurrences.filter(
      occurrence => !matches.includes(occurrence),
    );
  }
  return mistakes.sort((first, second) => second.count - first.count);
}
