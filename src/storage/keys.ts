import type {ProfileRecords} from '../types/save';

export const DATABASE_NAME = 'arithmonauts';

export const PROFILES_KEY = 'profiles';
export const SETTINGS_KEY = 'settings';

type RecordGroup = keyof ProfileRecords;

/** In write order: the attempt log commits a round and the later groups derive from it. */
export const RECORD_GROUPS: RecordGroup[] = [
  'attempts',
  'progress',
  'learning',
];

export function getRecordKey(group: RecordGroup, recordId: string): string {
  return `${group}:${recordId}`;
}

/** The key that keeps the raw text of `key` when it fails validation. */
export function getBackupKey(key: string): string {
  return `damaged:${key}`;
}
