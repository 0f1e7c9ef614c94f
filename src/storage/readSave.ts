import type {ProfileList, ProfileRecords, SaveData} from '../types/save';
import type {KeyValueStorage} from '../types/services';
import {DEFAULT_SETTINGS, EMPTY_RECORDS} from './defaults';
import {getRecordKey, PROFILES_KEY, SETTINGS_KEY} from './keys';
import {learningSchema} from './learningSchema';
import type {RecordSchema} from './primitiveSchemas';
import {decodeRecord} from './recordCodec';
import {
  attemptLogSchema,
  profileListSchema,
  progressSchema,
  settingsSchema,
} from './schemas';

const READ_RETRY_COUNT = 2;

const EMPTY_PROFILE_LIST: ProfileList = {profiles: [], obsoleteRecordIds: []};

export interface StoredSave {
  save: SaveData;
  /** The raw text of each key that failed validation. */
  damagedTextByKey: Map<string, string>;
}

async function readText(
  storage: KeyValueStorage,
  key: string,
  retriesLeft = READ_RETRY_COUNT,
): Promise<string | null> {
  try {
    return await storage.getItem(key);
  } catch (error) {
    if (retriesLeft === 0) {
      throw error;
    }
    return readText(storage, key, retriesLeft - 1);
  }
}

/** Reads every record and writes none. Rejects when a key stays unreadable. */
export async function readSave(storage: KeyValueStorage): Promise<StoredSave> {
  const damagedTextByKey = new Map<string, string>();

  async function readRecord<Value>(
    key: string,
    schema: RecordSchema<Value>,
    emptyValue: Value,
  ): Promise<Value> {
    const text = await readText(storage, key);
    if (text === null) {
      return emptyValue;
    }
    const {value, isDamaged} = decodeRecord(text, schema, emptyValue);
    if (isDamaged) {
      damagedTextByKey.set(key, text);
    }
    return value;
  }

  async function readProfileRecords(recordId: string): Promise<ProfileRecords> {
    const [attempts, progress, learning] = await Promise.all([
      readRecord(
        getRecordKey('attempts', recordId),
        attemptLogSchema,
        EMPTY_RECORDS.attempts,
      ),
      readRecord(
        getRecordKey('progress', recordId),
        progressSchema,
        EMPTY_RECORDS.progress,
      ),
      readRecord(
        getRecordKey('learning', recordId),
        learningSchema,
        EMPTY_RECORDS.learning,
      ),
    ]);
    return {attempts, progress, learning};
  }

  const [profileList, settings] = await Promise.all([
    readRecord(PROFILES_KEY, profileListSchema, EMPTY_PROFILE_LIST),
    readRecord(SETTINGS_KEY, settingsSchema, DEFAULT_SETTINGS),
  ]);
  const recordEntries = await Promise.all(
    profileList.profiles.map(
      async ({id, recordId}) =>
        [id, await readProfileRecords(recordId)] as const,
    ),
  );
  const recordsByProfileId = Object.fromEntries(recordEntries);
  return {save: {profileList, recordsByProfileId, settings}, damagedTextByKey};
}
