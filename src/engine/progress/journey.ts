import {UNITS} from '../../config/units';
import type {Attempt, ProfileRecords, UnitProgress} from '../../types/save';
import type {UnitId} from '../../types/unit';

/** What the map shows, as of the last time it came to the front. */
export interface Journey {
  records: ProfileRecords;
  /** Where the friends stand. */
  currentStopId: UnitId | 'finale';
  /** What the view is centred on. */
  centeredStopId: UnitId | 'finale';
  /** The unit from which the friends walk to the current stop. */
  departureUnitId: UnitId | null;
}

function findLastUnitAttempt({attempts}: ProfileRecords): Attempt | undefined {
  return attempts.attempts.filter(attempt => attempt.mode === 'unit').pop();
}

/** An adult can open any unit, so the search starts from the one played last. */
export function findCurrentUnit(
  records: ProfileRecords,
): UnitProgress | undefined {
  const lastUnitId = findLastUnitAttempt(records)?.unitId ?? 1;
  const availableUnits = records.progress.units.filter(
    unit => unit.state === 'available',
  );
  return (
    availableUnits.find(unit => unit.unitId >= lastUnitId) ?? availableUnits[0]
  );
}

export function createJourney(records: ProfileRecords): Journey {
  const currentStopId = findCurrentUnit(records)?.unitId ?? 'finale';
  return {
    records,
    currentStopId,
    centeredStopId: currentStopId,
    departureUnitId: null,
  };
}

/** Returns `previous` itself when `records` has not changed, so that the view stays where it is. */
export function advanceJourney(
  previous: Journey,
  records: ProfileRecords,
): Journey {
  if (records === previous.records) {
    return previous;
  }
  const journey = createJourney(records);
  const attempt = findLastUnitAttempt(records);
  if (!attempt || attempt.id === findLastUnitAttempt(previous.records)?.id) {
    return journey;
  }
  if (
    journey.currentStopId === 'finale' &&
    previous.currentStopId !== 'finale'
  ) {
    return {...journey, departureUnitId: UNITS[UNITS.length - 1].id};
  }
  const wasCompleted =
    previous.records.progress.units[attempt.unitId - 1].state === 'completed';
  return !wasCompleted && journey.currentStopId === attempt.unitId + 1
    ? {...journey, departureUnitId: attempt.unitId}
    : {...journey, centeredStopId: attempt.unitId};
}
