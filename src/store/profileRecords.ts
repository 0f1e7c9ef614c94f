import {MAX_STORED_ATTEMPTS} from '../config/limits';
import {updateLearning} from '../engine/learning/updateLearning';
import {applyAttempt, openEarnedUnits} from '../engine/progress/applyAttempt';
import {countCorrect} from '../engine/round/scoring';
import type {Attempt, ProfileRecords} from '../types/save';

type AttemptStart = Pick<Attempt, 'id' | 'unitId' | 'mode' | 'startedAt'>;

type AttemptEnd = Pick<Attempt, 'status' | 'finishedAt' | 'outcomes'>;

function isInProgress(attempt: Attempt): boolean {
  return attempt.status === 'in_progress';
}

/** Brings the derived records up to date with the attempt log. */
function applyEndedAttempts(records: ProfileRecords): ProfileRecords {
  const {attempts} = records.attempts;
  return {
    ...records,
    progress: attempts.reduce(applyAttempt, records.progress),
    learning: attempts.reduce(updateLearning, records.learning),
  };
}

export function appendAttempt(
  records: ProfileRecords,
  start: AttemptStart,
): ProfileRecords {
  const attempt: Attempt = {
    ...start,
    // Either record may have been emptied by damage.
    sequence:
      Math.max(
        records.progress.appliedSequence,
        records.learning.appliedSequence,
      ) + 1,
    status: 'in_progress',
    finishedAt: null,
    correct: 0,
    wrong: 0,
    outcomes: [],
  };
  const attempts = [...records.attempts.attempts, attempt];
  return {
    ...records,
    attempts: {attempts: attempts.slice(-MAX_STORED_ATTEMPTS)},
  };
}

export function endOpenAttempt(
  records: ProfileRecords,
  end: AttemptEnd,
): ProfileRecords {
  const correct = countCorrect(end.outcomes);
  const wrong = end.outcomes.length - correct;
  const attempts = records.attempts.attempts.map(attempt =>
    isInProgress(attempt) ? {...attempt, ...end, correct, wrong} : attempt,
  );
  return applyEndedAttempts({...records, attempts: {attempts}});
}

/** Completes whatever a killed process or a damaged record left inconsistent. */
export function recoverRecords(stored: ProfileRecords): ProfileRecords {
  const records = stored.attempts.attempts.some(isInProgress)
    ? endOpenAttempt(stored, {
        status: 'abandoned',
        finishedAt: null,
        outcomes: [],
      })
    : applyEndedAttempts(stored);
  const units = openEarnedUnits(records.progress.units);
  const isUnchanged = units.every(
    (unit, index) => unit === records.progress.units[index],
  );
  return isUnchanged
    ? records
    : {...records, progress: {...records.progress, units}};
}
