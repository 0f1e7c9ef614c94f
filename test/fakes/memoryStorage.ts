import type {KeyValueStorage} from '../../src/types/services';

type Operation = 'get' | 'set' | 'remove';

interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** An operation rejects, without effect, when this returns true. */
  shouldFail: (operation: Operation, key: string) => boolean;
}

export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
): MemoryStorage {
  function throwIfFailing(operation: Operation, key: string) {
    if (storage.shouldFail(operation, key)) {
      throw new Error(`Simulated "${operation}" failure for key "${key}".`);
    }
  }

  const storage: MemoryStorage = {
    entries: new Map(Object.entries(initialEntries)),
    shouldFail: () => false,
    async getItem(key) {
      throwIfFailing('get', key);
      return storage.entries.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFailing('set', key);
      storage.entries.set(key, value);
    },
    async removeItem(key) {
      throwIfFailing('remove', key);
      storage.entries.delete(key);
    },
  };
  return storage;
}
