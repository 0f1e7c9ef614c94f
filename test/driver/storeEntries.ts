import type {Page} from 'playwright-core';
import {DATABASE_NAME} from '../../src/storage/keys';
import {findVisible} from './touch';

/** Fills the IndexedDB database of AsyncStorage's web build, and relaunches the app on it. */
export async function storeEntries(
  page: Page,
  entries: Record<string, string>,
) {
  await findVisible(page, 'screen-picker').waitFor();
  await page.evaluate(
    ([databaseName, records]) =>
      new Promise(resolve => {
        const request = indexedDB.open(databaseName);
        request.addEventListener('success', () => {
          const [storeName] = request.result.objectStoreNames;
          const transaction = request.result.transaction(
            storeName,
            'readwrite',
          );
          Object.entries(records).forEach(([key, text]) =>
            transaction.objectStore(storeName).put(text, key),
          );
          transaction.addEventListener('complete', () => resolve(null));
        });
      }),
    [DATABASE_NAME, entries] as const,
  );
  await page.reload();
}
