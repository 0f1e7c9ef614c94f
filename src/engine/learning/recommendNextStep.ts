import {QUESTIONS_PER_ROUND} from '../../config/limits';
import type {ProfileRecords, UnitProgress} from '../../types/save';
import type {UnitId} from '../../types/unit';
import {findMaxBy} from '../../utils/numbers';
import {findCurrentUnit} from '../progress/journey';
import {countFirstTries} from '../round/scoring';

const MIN_FIRST_TRY_COUNT = QUESTIONS_PER_ROUND / 2;

interface Recommendation {
  kind: 'start' | 'stuck' | 'weakRound' | 'practise' | 'continue' | 'finished';
  unitId: UnitId;
  /** The score that the advice quotes: the first tries of a weak round, or else the unit's best. */
  score: number;
}

export function isStuck(unit: UnitProgress): boolean {
  return unit.attempts > 0 && unit.state !== 'completed';
}

function createRecommendation(
  kind: Recommendation['kind'],
  {unitId, bestCorrect}: UnitProgress,
): Recommendation {
  return {kind, unitId, score: bestCorrect};
}

/** Stars keep the best result and count second tries, so they hide a weak latest round. */
function findWeakRound({attempts}: ProfileRecords): Recommendation | null {
  const attempt = attempts.attempts
    .filter(({status}) => status === 'finished')
    .at(-1);
  if (!attempt) {
    return null;
  }
  const score = countFirstTries(attempt.outcomes);
  return score < MIN_FIRST_TRY_COUNT
    ? {kind: 'weakRound', unitId: attempt.unitId, score}
    : null;
}

export function recommendNextStep(records: ProfileRecords): Recommendation {
  const {units} = records.progress;
  if (units.every(unit => unit.attempts === 0)) {
    return createRecommendation('start', units[0]);
  }
  const stuckUnits = units.filter(isStuck);
  if (stuckUnits.length > 0) {
    return createRecommendation(
      'stuck',
      findMaxBy(stuckUnits, unit => unit.attempts),
    );
  }
  const weakRound = findWeakRound(records);
  if (weakRound) {
    return weakRound;
  }
  const oneStarUnits = units.filter(unit => unit.stars === 1);
  if (oneStarUnits.length > 0) {
    return createRecommendation(
      'practise',
      findMaxBy(oneStarUnits, unit => -unit.bestCorrect),
    );
  }
  const nextUnit = findCurrentUnit(records);
  return nextUnit
    ? createRecommendation('continue', nextUnit)
    : createRecommendation('finished', units[0]);
}
