import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DEFAULT_SETTINGS} from '../src/storage/defaults';
import {DATABASE_NAME, SETTINGS_KEY} from '../src/storage/keys';
import {encodeRecord} from '../src/storage/recordCodec';
import type {DeviceLocale} from '../src/types/language';
import type {Services} from '../src/types/services';
import {createMemoryStorage} from '../test/fakes/memoryStorage';
import {createBrowserAudio} from './createBrowserAudio';

function getDeviceLocale(languageTag: string | null): DeviceLocale {
  const tags = languageTag ? [languageTag] : navigator.languages;
  return {
    languageCodes: tags.map(tag => tag.split('-')[0]),
    regionCode: tags[0]?.split('-')[1] ?? '',
  };
}

function createSeedSource(baseSeed: string | null): Services['createSeed'] {
  let seedCount = 0;
  return () =>
    baseSeed === null ? crypto.randomUUID() : `${baseSeed}:${seedCount++}`;
}

function createKeepAwake(): Services['setKeepAwake'] {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  return isEnabled => {
    wakeLock?.then(sentinel => sentinel?.release());
    // Browsers refuse the lock for a hidden page or on low battery.
    wakeLock = isEnabled
      ? navigator.wakeLock.request().catch(() => null)
      : null;
  };
}

const subscribeToHardwareKeys: Services['subscribeToHardwareKeys'] =
  listener => {
    function handleKeyDown(event: KeyboardEvent) {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      // Shift+Tab enters focus navigation, where Tab and Enter keep their default meaning.
      const isFocusNavigation =
        ['Tab', 'Enter'].includes(event.key) &&
        (event.shiftKey || focusedByKeyboard);
      if (!isShortcut && !isFocusNavigation && listener(event.key)) {
        focusedByKeyboard = false;
        event.preventDefault();
        event.stopPropagation();
      }
    }
    function handleFocusIn(event: FocusEvent) {
      focusedByKeyboard = (event.target as Element).matches(':focus-visible');
    }

    let focusedByKeyboard = false;
    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('focusin', handleFocusIn, options);
    return () => controller.abort();
  };

async function createStorage(
  parameters: URLSearchParams,
): Promise<Services['storage']> {
  const sampleName = parameters.get('save');
  if (sampleName === null) {
    return createAsyncStorage(DATABASE_NAME);
  }
  const {createSampleSave} = await import('./sampleSaves');
  const settings = JSON.parse(parameters.get('settings') ?? '{}');
  return createMemoryStorage({
    ...createSampleSave(sampleName),
    [SETTINGS_KEY]: encodeRecord({...DEFAULT_SETTINGS, ...settings}),
  });
}

export async function createBrowserServices(
  parameters: URLSearchParams,
): Promise<Services> {
  return {
    storage: await createStorage(parameters),
    audio: createBrowserAudio(),
    deviceLocale: getDeviceLocale(parameters.get('lang')),
    createId: () => crypto.randomUUID(),
    createSeed: createSeedSource(parameters.get('seed')),
    getCurrentDate: () => new Date(),
    setKeepAwake: createKeepAwake(),
    subscribeToHardwareKeys,
  };
}
