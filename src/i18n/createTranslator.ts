import {weakMapMemoize} from '@reduxjs/toolkit';
import {createInstance} from 'i18next';
import type {Language} from '../types/language';
import type {MessageKey, Translate} from '../types/message';
import {formatHundredths, formatInteger} from '../utils/notation';
import {greekMessages} from './locales/el';
import {englishMessages} from './locales/en';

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
  const getFixedText = weakMapMemoize((key: MessageKey) => translator.t(key));
  return (key, values) =>
    values ? translator.t(key, values) : getFixedText(key);
}
