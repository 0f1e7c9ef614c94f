import type {FactLearning} from '../../types/learning';
import type {TableFact} from '../../types/question';
import type {ProfileRecords} from '../../types/save';
import type {UnitId} from '../../types/unit';
import {findMaxBy} from '../../utils/numbers';
import {listFrequentMistakes} from './frequentMistakes';

// Intervals by streak, counted in rounds played: the device clock plays no part.
const UNIT_INTERVALS = [1, 8, 20, 45, 100];
const FACT_INTERVALS = [1, 3, 7, 15, 40];

const MAX_FACT_COUNT = 6;

interface Schedule {
  streak: number;
  lastSequence: number;
}

/** The elapsed part of the interval: 1 or more means due. */
function getDueRatio(
  {streak, lastSequence}: Schedule,
  intervals: number[],
  sequence: number,
) {
  return (
    (sequence - lastSequence) /
    intervals[Math.min(streak, intervals.length - 1)]
  );
}

function selectUnitId(
  {progress, learning}: ProfileRecords,
  sequence: number,
): UnitId {
  const playedUnits = progress.units.filter(unit => unit.attempts > 0);
  if (playedUnits.length === 0) {
    return 1;
  }
  return findMaxBy(playedUnits, ({unitId}) => {
    const schedule = learning.units.find(unit => unit.unitId === unitId) ?? {
      streak: 1,
      lastSequence: 0,
    };
    return getDueRatio(schedule, UNIT_INTERVALS, sequence);
  }).unitId;
}

function listDueFacts(
  facts: FactLearning[],
  tables: number[],
  sequence: number,
): TableFact[] {
  const getFactDueRatio = (entry: FactLearning) =>
    getDueRatio(entry, FACT_INTERVALS, sequence);
  return facts
    .filter(entry => entry.hasBeenMissed && getFactDueRatio(entry) >= 1)
    .filter(({fact}) => fact.some(factor => tables.includes(factor)))
    .sort(
      (first, second) =>
        first.streak - second.streak ||
        getFactDueRatio(second) - getFactDueRatio(first),
    )
    .slice(0, MAX_FACT_COUNT)
    .map(entry => entry.fact);
}

/** Chooses the unit, missed facts and past mistakes of the next review round. */
export function planReview(records: ProfileRecords, tables: number[]) {
  const sequence = records.progress.appliedSequence + 1;
  const unitId = selectUnitId(records, sequence);
  const unitAttempts = records.attempts.attempts.filter(
    attempt => attempt.unitId === unitId,
  );
  return {
    unitId,
    facts: listDueFacts(records.learning.facts, tables, sequence),
    targetMistakeIds: listFrequentMistakes(unitAttempts).map(
      mistake => mistake.mistakeId,
    ),
  };
}
