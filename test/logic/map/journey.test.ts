import {
  advanceJourney,
  createJourney,
} from '../../../src/engine/progress/journey';
import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import {appendAttempt, endOpenAttempt} from '../../../src/store/profileRecords';
import type {ProfileRecords, RoundMode} from '../../../src/types/save';
import type {UnitId} from '../../../src/types/unit';
import {createRange} from '../../../src/utils/numbers';
import {createOutcomes} from '../../simulation/createOutcomes';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

function addRound(
  records: ProfileRecords,
  unitId: UnitId,
  correctCount = 10,
  mode: RoundMode = 'unit',
): ProfileRecords {
  const id = `attempt-${records.progress.appliedSequence}`;
  return endOpenAttempt(
    appendAttempt(records, {id, unitId, mode, startedAt: TIMESTAMP}),
    {
      status: 'finished',
      finishedAt: TIMESTAMP,
      outcomes: createOutcomes(correctCount),
    },
  );
}

function completeUnits(count: number): ProfileRecords {
  return createRange(count, 1).reduce(
    (records, unitId) => addRound(records, unitId as UnitId),
    EMPTY_RECORDS,
  );
}

function openUnit(records: ProfileRecords, unitId: UnitId): ProfileRecords {
  const units = records.progress.units.map(unit =>
    unit.unitId === unitId ? {...unit, state: 'available' as const} : unit,
  );
  return {...records, progress: {...records.progress, units}};
}

describe('createJourney', () => {
  test.each([
    [0, 1],
    [7, 8],
    [22, 23],
    [23, 'finale'],
  ])('with %i units completed, starts at stop %s', (completedCount, stopId) => {
    expect(createJourney(completeUnits(completedCount))).toMatchObject({
      currentStopId: stopId,
      centeredStopId: stopId,
      departureUnitId: null,
    });
  });

  test('does not jump to a unit that an adult has opened', () => {
    expect(createJourney(openUnit(completeUnits(2), 15)).currentStopId).toBe(3);
  });

  test('continues from an opened unit once the child has played it', () => {
    const records = addRound(openUnit(completeUnits(2), 15), 15);
    expect(createJourney(records).currentStopId).toBe(16);
  });

  test('returns to the first available unit when none is ahead', () => {
    const records = addRound(openUnit(completeUnits(2), 23), 23);
    expect(createJourney(records).currentStopId).toBe(3);
  });
});

describe('advanceJourney', () => {
  const records = completeUnits(9);
  const journey = createJourney(records);

  test('keeps the same journey when nothing was played', () => {
    expect(advanceJourney(journey, records)).toBe(journey);
  });

  test('walks to the unit that a round has opened', () => {
    expect(advanceJourney(journey, addRound(records, 10))).toMatchObject({
      departureUnitId: 10,
      currentStopId: 11,
      centeredStopId: 11,
    });
  });

  test('walks to a next unit that an adult had already opened', () => {
    const openedRecords = openUnit(openUnit(records, 14), 15);
    expect(
      advanceJourney(createJourney(openedRecords), addRound(openedRecords, 14)),
    ).toMatchObject({
      departureUnitId: 14,
      currentStopId: 15,
      centeredStopId: 15,
    });
  });

  test('does not walk after a replay of the previous unit', () => {
    expect(
      advanceJourney(journey, addRound(records, 9)).departureUnitId,
    ).toBeNull();
  });

  test('walks to the finale when the last unit is completed', () => {
    expect(
      advanceJourney(createJourney(completeUnits(22)), completeUnits(23)),
    ).toMatchObject({
      departureUnitId: 23,
      currentStopId: 'finale',
      centeredStopId: 'finale',
    });
  });

  test('does not walk to the finale again after a replay', () => {
    const completedRecords = completeUnits(23);
    const replayedRecords = addRound(completedRecords, 23);
    expect(
      advanceJourney(createJourney(completedRecords), replayedRecords)
        .departureUnitId,
    ).toBeNull();
  });

  test('stays at the unit after a round under five correct', () => {
    expect(advanceJourney(journey, addRound(records, 10, 4))).toMatchObject({
      departureUnitId: null,
      currentStopId: 10,
      centeredStopId: 10,
    });
  });

  test('centres on a replayed unit and leaves the friends at the current one', () => {
    expect(advanceJourney(journey, addRound(records, 2))).toMatchObject({
      departureUnitId: null,
      currentStopId: 10,
      centeredStopId: 2,
    });
  });

  test('does not centre on the unit of a review', () => {
    const reviewed = addRound(records, 2, 10, 'review');
    expect(advanceJourney(journey, reviewed).centeredStopId).toBe(10);
  });
});
