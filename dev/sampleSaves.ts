import {UNITS} from '../src/config/units';
import {EMPTY_RECORDS} from '../src/storage/defaults';
import {getRecordKey, PROFILES_KEY, RECORD_GROUPS} from '../src/storage/keys';
import {encodeRecord} from '../src/storage/recordCodec';
import {appendAttempt, endOpenAttempt} from '../src/store/profileRecords';
import type {Profile, QuestionOutcome} from '../src/types/save';
import {createRange} from '../src/utils/numbers';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

function createAllOpenSave(): Record<string, string> {
  const profile: Profile = {
    id: 'sample',
    recordId: 'sample',
    name: 'Νεφέλη',
    avatarId: 3,
    createdAt: TIMESTAMP,
    introSeen: true,
    finaleSeen: false,
  };
  let records = EMPTY_RECORDS;
  for (const {id: unitId} of UNITS.slice(0, -1)) {
    const correctCount = [6, 10, 8][unitId % 3];
    const outcomes = createRange(10).map((index): QuestionOutcome => ({
      level: 3,
      result: index < correctCount ? 'firstTry' : 'wrong',
    }));
    records = appendAttempt(records, {
      id: `attempt-${unitId}`,
      unitId,
      mode: 'unit',
      startedAt: TIMESTAMP,
    });
    records = endOpenAttempt(records, {
      status: 'finished',
      finishedAt: TIMESTAMP,
      outcomes,
    });
  }
  return Object.fromEntries([
    [PROFILES_KEY, encodeRecord({profiles: [profile], obsoleteRecordIds: []})],
    ...RECORD_GROUPS.map(group => [
      getRecordKey(group, profile.recordId),
      encodeRecord(records[group]),
    ]),
  ]);
}

export function createSampleSave(sampleName: string): Record<string, string> {
  if (sampleName !== 'all-open') {
    throw new Error(`Unknown sample save "${sampleName}".`);
  }
  return createAllOpenSave();
}
