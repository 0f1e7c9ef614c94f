import type {SaveData} from '../types/save';
import type {KeyValueStorage} from '../types/services';
import {
  getBackupKey,
  getRecordKey,
  PROFILES_KEY,
  RECORD_GROUPS,
  SETTINGS_KEY,
} from './keys';
import type {StoredSave} from './readSave';
import {encodeRecord} from './recordCodec';

type RecordEntry = [key: string, value: unknown];

interface WriteResult {
  isSuccess: boolean;
  removedRecordIds: string[];
}

export interface SaveWriter {
  /** Queues a write of every record of `save` that differs from the stored one. */
  writeSave(save: SaveData): Promise<WriteResult>;
}

/**
 * Lists the records in batches, the profile list first. A failure stops its
 * own batch, so that derived records never get ahead of their attempt log.
 */
function listBatches(save: SaveData): RecordEntry[][] {
  return [
    [[PROFILES_KEY, save.profileList]],
    [[SETTINGS_KEY, save.settings]],
    ...save.profileList.profiles.map(({id, recordId}) =>
      RECORD_GROUPS.map((group): RecordEntry => [
        getRecordKey(group, recordId),
        save.recordsByProfileId[id][group],
      ]),
    ),
  ];
}

export function createSaveWriter(
  storage: KeyValueStorage,
  {save: storedSave, damagedTextByKey}: StoredSave,
): SaveWriter {
  // Records are immutable, so an identical reference means an unchanged record.
  const storedValueByKey = new Map(listBatches(storedSave).flat());
  let queue: Promise<unknown> = Promise.resolve();

  async function writeRecord([key, value]: RecordEntry) {
    const damagedText = damagedTextByKey.get(key);
    if (damagedText !== undefined) {
      await storage.setItem(getBackupKey(key), damagedText);
      damagedTextByKey.delete(key);
    }
    if (storedValueByKey.get(key) !== value) {
      await storage.setItem(key, encodeRecord(value));
      storedValueByKey.set(key, value);
    }
  }

  async function tryWriteBatch(batch: RecordEntry[]): Promise<boolean> {
    try {
      for (const entry of batch) {
        await writeRecord(entry);
      }
      return true;
    } catch {
      return false;
    }
  }

  async function tryRemoveRecords(recordIds: string[]): Promise<boolean> {
    const keys = recordIds.flatMap(recordId =>
      RECORD_GROUPS.map(group => getRecordKey(group, recordId)),
    );
    try {
      for (const key of keys) {
        await storage.removeItem(key);
        await storage.removeItem(getBackupKey(key));
        storedValueByKey.delete(key);
      }
      return true;
    } catch {
      return false;
    }
  }

  async function writeChanges(save: SaveData): Promise<WriteResult> {
    const batchResults: boolean[] = [];
    for (const batch of listBatches(save)) {
      batchResults.push(await tryWriteBatch(batch));
    }
    // The profile list commits a delete or a reset, so removal waits for it.
    const [isProfileListStored] = batchResults;
    const {obsoleteRecordIds} = save.profileList;
    const isRemoved =
      isProfileListStored && (await tryRemoveRecords(obsoleteRecordIds));
    return {
      isSuccess: isRemoved && batchResults.every(Boolean),
      removedRecordIds: isRemoved ? obsoleteRecordIds : [],
    };
  }

  return {
    writeSave(save) {
      const result = queue.then(() => writeChanges(save));
      queue = result;
      return result;
    },
  };
}
