import {UNITS} from '../src/config/units';
import {EMPTY_RECORDS} from '../src/storage/defaults';
import {getRecordKey, PROFILES_KEY, RECORD_GROUPS} from '../src/storage/keys';
import {encodeRecord} from '../src/storage/recordCodec';
import type {AvatarId, Profile, ProfileRecords} from '../src/types/save';
import {addFinishedRound} from '../test/simulation/addFinishedRound';
import {createOutcomes} from '../test/simulation/createOutcomes';
import {simulateChild} from '../test/simulation/simulateChild';

const CHILDREN: [name: string, avatarId: AvatarId][] = [
  ['Νεφέλη', 3],
  ['Γιώργος', 2],
  ['Άννα-Μαρία', 1],
  ['Κωνσταντίνος', 7],
  ['Μαΐα', 9],
  ['Άρης', 4],
  ['Ελένη', 5],
  ['Ιάσονας', 12],
];

export function encodeSave(
  childRecords: ProfileRecords[],
): Record<string, string> {
  const profiles = childRecords.map((_, index): Profile => {
    const [name, avatarId] = CHILDREN[index];
    const id = `sample-${index}`;
    return {
      id,
      recordId: id,
      name,
      avatarId,
      createdAt: '2026-12-01T09:00:00.000Z',
      introSeen: true,
      finaleSeen: false,
    };
  });
  return Object.fromEntries([
    [PROFILES_KEY, encodeRecord({profiles, obsoleteRecordIds: []})],
    ...profiles.flatMap(({recordId}, index) =>
      RECORD_GROUPS.map(group => [
        getRecordKey(group, recordId),
        encodeRecord(childRecords[index][group]),
      ]),
    ),
  ]);
}

/** Completes units 1–22, cycling through `correctCounts`. */
function completeUnits(correctCounts: number[]): ProfileRecords {
  return UNITS.slice(0, -1).reduce((records, {id}) => {
    const correctCount = correctCounts[id % correctCounts.length];
    const outcomes = createOutcomes(correctCount, {level: 5});
    return addFinishedRound(records, id, outcomes);
  }, EMPTY_RECORDS);
}

const SAMPLES: Record<string, (() => ProfileRecords[]) | undefined> = {
  // Progress alone, so that every unit plays at its default levels.
  'all-open': () => [
    {...EMPTY_RECORDS, progress: completeUnits([6, 10, 8]).progress},
  ],
  expert: () => [completeUnits([10])],
  class: () => [
    ...[0.62, 0.95, 0.8, 0.45, 1.1, 0.7, 0.88].map(successRate =>
      simulateChild(10, successRate),
    ),
    EMPTY_RECORDS,
  ],
};

export function createSampleSave(sampleName: string): Record<string, string> {
  const createRecords = SAMPLES[sampleName];
  if (!createRecords) {
    throw new Error(
      `Unknown sample save "${sampleName}". Expected one of: ${Object.keys(SAMPLES).join(', ')}.`,
    );
  }
  return encodeSave(createRecords());
}
