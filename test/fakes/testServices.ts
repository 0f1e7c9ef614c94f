import type {Services} from '../../src/types/services';
import {createMemoryStorage} from './memoryStorage';
import {createSilentAudio} from './silentAudio';

// Shared by every instance, so that ids stay unique across simulated relaunches.
let idCount = 0;

export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  let seedCount = 0;
  return {
    storage: createMemoryStorage(),
    audio: createSilentAudio(),
    deviceLocale: {languageCodes: ['el'], regionCode: 'GR'},
    createId: () => `id-${++idCount}`,
    createSeed: () => `seed-${++seedCount}`,
    getCurrentDate: () => new Date('2027-01-08T10:00:00.000Z'),
    setKeepAwake() {},
    subscribeToHardwareKeys: () => () => {},
    ...overrides,
  };
}
