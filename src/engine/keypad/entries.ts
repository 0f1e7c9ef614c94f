import type {InputKey} from '../../types/keypad';
import {formatHundredths} from '../../utils/notation';
import {editDigits} from '../digitEntry';

/** A second separator is kept, so that the box shows exactly what was typed. */
export function editDecimal(entry: string, key: InputKey, maxLength: number) {
  return key === 'separator' && entry.length < maxLength
    ? `${entry}.`
    : editDigits(entry, key, maxLength);
}

/** Gives equal numbers equal text: "007" becomes "7" and ".50" becomes "0.5". */
export function normalizeEntry(entry: string): string {
  const [integerDigits, decimalDigits = ''] = entry.split('.');
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  const decimalPart = decimalDigits.replace(/0+$/, '');
  return decimalPart ? `${integerPart}.${decimalPart}` : integerPart;
}

export function convertHundredthsToEntry(hundredths: number): string {
  return formatHundredths(hundredths, 'en').replace(/,/g, '');
}

/** True when `entry` has more than two decimal digits, even if they are zeros. */
export function hasExcessDecimals(entry: string): boolean {
  return /\.\d{3}/.test(entry);
}

/** `entry` must have at most two decimal digits. */
export function parseHundredths(entry: string): number {
  const [integerDigits, decimalDigits = ''] = entry.split('.');
  return Number(integerDigits + decimalDigits.padEnd(2, '0'));
}

/** Returns null when `entry` is not a whole number of hundredths. */
export function convertEntryToHundredths(entry: string): number | null {
  const normalizedEntry = normalizeEntry(entry);
  return hasExcessDecimals(normalizedEntry)
    ? null
    : parseHundredths(normalizedEntry);
}
