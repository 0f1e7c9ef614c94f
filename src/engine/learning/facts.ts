import type {FactLearning} from '../../types/learning';
import type {TableFact} from '../../types/question';

const KNOWN_STREAK = 2;

export type FactStatus = 'unseen' | 'missed' | 'improving' | 'known';

function sortFact([left, right]: TableFact): TableFact {
  return left <= right ? [left, right] : [right, left];
}

function findFact(facts: FactLearning[], fact: TableFact) {
  const [smaller, larger] = sortFact(fact);
  return facts.find(
    entry => entry.fact[0] === smaller && entry.fact[1] === larger,
  );
}

export function recordFactResult(
  facts: FactLearning[],
  fact: TableFact,
  isFirstTry: boolean,
  sequence: number,
): FactLearning[] {
  const previous = findFact(facts, fact);
  const entry = {
    fact: sortFact(fact),
    hasBeenMissed: !isFirstTry || Boolean(previous?.hasBeenMissed),
    streak: isFirstTry ? (previous?.streak ?? 0) + 1 : 0,
    lastSequence: sequence,
  };
  return [...facts.filter(other => other !== previous), entry];
}

export function getFactStatus(
  facts: FactLearning[],
  fact: TableFact,
): FactStatus {
  const entry = findFact(facts, fact);
  if (!entry) {
    return 'unseen';
  }
  if (entry.streak === 0) {
    return 'missed';
  }
  return entry.hasBeenMissed && entry.streak < KNOWN_STREAK
    ? 'improving'
    : 'known';
}
