export type Language = 'el' | 'en';

export interface DeviceLocale {
  languageCodes: string[];
  regionCode: string;
}
