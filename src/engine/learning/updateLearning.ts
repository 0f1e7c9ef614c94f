import type {
  AccuracyCount,
  DailyAccuracy,
  Learning,
  UnitLearning,
} from '../../types/learning';
import type {Attempt} from '../../types/save';
import {formatDate} from '../../utils/dates';
import {countFirstTries} from '../round/scoring';
import {recordFactResult} from './facts';
import {estimateSkill, updateSkill} from './skill';

const MAX_DAY_COUNT = 30;
const CONFIDENT_FIRST_TRY_COUNT = 8;

function addAttempt(count: AccuracyCount, {outcomes}: Attempt): AccuracyCount {
  return {
    questionCount: count.questionCount + outcomes.length,
    firstTryCount: count.firstTryCount + countFirstTries(outcomes),
  };
}

function updateDays(days: DailyAccuracy[], attempt: Attempt): DailyAccuracy[] {
  const {startedAt} = attempt;
  const lastDay = days.at(-1);
  if (lastDay && formatDate(lastDay.startedAt) === formatDate(startedAt)) {
    return [
      ...days.slice(0, -1),
      {...lastDay, ...addAttempt(lastDay, attempt)},
    ];
  }
  const count = addAttempt({questionCount: 0, firstTryCount: 0}, attempt);
  return [...days, {startedAt, ...count}].slice(-MAX_DAY_COUNT);
}

function updateUnits(
  learning: Learning,
  {unitId, outcomes, sequence}: Attempt,
): UnitLearning[] {
  const previous = learning.units.find(unit => unit.unitId === unitId);
  const isConfident = countFirstTries(outcomes) >= CONFIDENT_FIRST_TRY_COUNT;
  const entry = {
    unitId,
    skill: outcomes.reduce(updateSkill, estimateSkill(learning, unitId)),
    streak: isConfident ? (previous?.streak ?? 0) + 1 : 0,
    lastSequence: sequence,
  };
  return [...learning.units.filter(unit => unit !== previous), entry];
}

/** Adds a finished attempt to `learning`. An attempt that is already included has no effect. */
export function updateLearning(learning: Learning, attempt: Attempt): Learning {
  if (
    attempt.status !== 'finished' ||
    attempt.sequence <= learning.appliedSequence
  ) {
    return learning;
  }
  let {facts} = learning;
  for (const {fact, result} of attempt.outcomes) {
    if (fact) {
      facts = recordFactResult(
        facts,
        fact,
        result === 'firstTry',
        attempt.sequence,
      );
    }
  }
  return {
    appliedSequence: attempt.sequence,
    units: updateUnits(learning, attempt),
    facts,
    days: updateDays(learning.days, attempt),
    total: addAttempt(learning.total, attempt),
  };
}
