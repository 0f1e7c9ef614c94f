import {appendAttempt, endOpenAttempt} from '../../src/store/profileRecords';
import type {ProfileRecords, QuestionOutcome} from '../../src/types/save';
import type {UnitId} from '../../src/types/unit';

const FIRST_ROUND_TIME = Date.parse('2026-12-01T15:00:00Z');
const ROUND_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Adds a finished round, one day after the previous one. */
export function addFinishedRound(
  records: ProfileRecords,
  unitId: UnitId,
  outcomes: QuestionOutcome[],
): ProfileRecords {
  const roundCount = records.progress.appliedSequence;
  const timestamp = new Date(
    FIRST_ROUND_TIME + roundCount * ROUND_INTERVAL_MS,
  ).toISOString();
  const started = appendAttempt(records, {
    id: `attempt-${roundCount}`,
    unitId,
    mode: 'unit',
    startedAt: timestamp,
  });
  return endOpenAttempt(started, {
    status: 'finished',
    finishedAt: timestamp,
    outcomes,
  });
}
