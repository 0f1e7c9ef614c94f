import {createInstance} from 'i18next';
import QuickLRU from 'quick-lru';
import type {Language} from '../types/language';
import type {Translate} from '../types/message';
import {formatHundredths, formatInteger} from '../utils/notation';
import {greekMessages} from './locales/el';
import {englishMessages} from './locales/en';

const CACHED_TEXT_COUNT = 400;

/** Formats for use in messages, as in "{{price, money}}". */
const NUMBER_FORMATS = {
  integer: formatInteger,
  hundredths: (value: number, language: Language) =>
    formatHundredths(value, language),
  money: (value: number, language: Language) =>
    formatHundredths(value, language, value % 100 === 0 ? 0 : 2),
};

export function createTranslator(language: Language): Translate {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    nsSeparator: false,
    initAsync: false,
    resources: {
      el: {translation: greekMessages},
      en: {translation: englishMessages},
    },
    interpolation: {escapeValue: false},
  });
  for (const [name, formatNumber] of Object.entries(NUMBER_FORMATS)) {
    translator.services.formatter?.add(name, (value, languageCode) =>
      formatNumber(value, languageCode as Language),
    );
  }

  // Boards and the map ask for the same labels on every render.
  const cache = new QuickLRU<string, string>({maxSize: CACHED_TEXT_COUNT});
  return (key, values = {}) => {
    const cacheKey = key + JSON.stringify(values);
    const text = cache.get(cacheKey) ?? translator.t(key, values);
    cache.set(cacheKey, text);
    return text;
  };
}
