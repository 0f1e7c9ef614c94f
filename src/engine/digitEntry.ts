import type {DigitKey, InputKey} from '../types/keypad';

function isDigitKey(key: InputKey): key is DigitKey {
  return /^\d$/.test(key);
}

/** Applies a digit or erase key to the digits of an integer. Leading zeros are dropped. */
export function editDigits(
  digits: string,
  key: InputKey,
  maxLength: number,
): string {
  if (key === 'erase') {
    return digits.slice(0, -1);
  }
  if (!isDigitKey(key)) {
    return digits;
  }
  const nextDigits = digits === '0' ? key : digits + key;
  return nextDigits.length <= maxLength ? nextDigits : digits;
}
