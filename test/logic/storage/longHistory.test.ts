import {encodeSave} from '../../../dev/sampleSaves';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {simulateChild} from '../../simulation/simulateChild';
import {launchStore} from '../support/launchStore';

const entries = encodeSave(Array(8).fill(simulateChild(10_000, 0.6)));

test('no key passes 256 kB after 10,000 rounds for each of 8 children', () => {
  const sizes = Object.values(entries).map(text => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(256_000);
});

test('totals are exact after 10,000 rounds', async () => {
  const store = await launchStore(createMemoryStorage(entries));
  const [{progress, learning}] = Object.values(
    store.getState().save.recordsByProfileId,
  );
  const tenRoundTotal = simulateChild(10, 0.6).learning.total;
  expect(progress.units.reduce((sum, unit) => sum + unit.attempts, 0)).toBe(
    10_000,
  );
  expect(learning.total).toEqual({
    questionCount: 100_000,
    firstTryCount: 1000 * tenRoundTotal.firstTryCount,
  });
});
