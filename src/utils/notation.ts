import type {Language} from '../types/language';

export const NOTATION = {
  el: {
    groupSeparator: '.',
    decimalSeparator: ',',
    divisionSign: ':',
    isCurrencyFirst: false,
  },
  en: {
    groupSeparator: ',',
    decimalSeparator: '.',
    divisionSign: '÷',
    isCurrencyFirst: true,
  },
} as const;

/** Groups a non-negative integer, or a string of digits, in thousands. */
export function formatInteger(value: number | string, language: Language) {
  return String(value).replace(
    /\B(?=(\d{3})+$)/g,
    NOTATION[language].groupSeparator,
  );
}

/** Formats a count of hundredths with at least `minDecimals` decimal digits. */
export function formatHundredths(
  hundredths: number,
  language: Language,
  minDecimals = 0,
) {
  const integerPart = formatInteger(Math.floor(hundredths / 100), language);
  const decimalPart = String(hundredths % 100)
    .padStart(2, '0')
    .replace(/0+$/, '')
    .padEnd(minDecimals, '0');
  return decimalPart
    ? integerPart + NOTATION[language].decimalSeparator + decimalPart
    : integerPart;
}

/** Formats a number as it is being typed, with "." for each decimal separator in `text`. */
export function formatEntry(text: string, language: Language): string {
  const [integerDigits, ...decimalParts] = text.split('.');
  return [formatInteger(integerDigits, language), ...decimalParts].join(
    NOTATION[language].decimalSeparator,
  );
}
