import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getCountry, getLocales} from 'react-native-localize';
import uuid from 'react-native-uuid';
import {DATABASE_NAME} from '../src/storage/keys';
import type {Services} from '../src/types/services';
import {createNativeAudio} from './createNativeAudio';
import {subscribeToHardwareKeys} from './hardwareKeys';

export function createNativeServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    audio: createNativeAudio(),
    deviceLocale: {
      languageCodes: getLocales().map(locale => locale.languageCode),
      regionCode: getCountry(),
    },
    createId: () => uuid.v4(),
    createSeed: () => uuid.v4(),
    getCurrentDate: () => new Date(),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    subscribeToHardwareKeys,
  };
}
