import type {DeviceLocale, Language} from '../types/language';

const GREEK_REGION_CODES = ['GR', 'CY'];

export function detectLanguage(locale: DeviceLocale): Language {
  return locale.languageCodes.includes('el') ||
    GREEK_REGION_CODES.includes(locale.regionCode)
    ? 'el'
    : 'en';
}
