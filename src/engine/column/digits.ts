import type {Calculation} from '../../types/games/column';
import {createRange} from '../../utils/numbers';

// A round reads thousands of digits, and a lookup is faster than `**`.
const POWERS_OF_TEN = createRange(16).map(exponent => 10 ** exponent);

export function countDigits(value: number): number {
  return String(value).length;
}

/** Returns the digit of `value` that is worth 10 ** `exponent`. */
export function getDigit(value: number, exponent: number): number {
  return Math.floor(value / POWERS_OF_TEN[exponent]) % 10;
}

/** Lists the digits of `value`, least significant first. */
export function listDigits(value: number): number[] {
  return String(value).split('').map(Number).reverse();
}

export function countDecimals(hundredths: number): number {
  if (hundredths % 100 === 0) {
    return 0;
  }
  return hundredths % 10 === 0 ? 1 : 2;
}

/**
 * Returns the operands as the integers that the columns hold: 3.5 + 2 becomes
 * 35 + 20. Multiplying by `scale` converts such an integer back to hundredths.
 */
export function alignOperands({left, right, hasDecimals}: Calculation) {
  if (!hasDecimals) {
    return {top: left, bottom: right, decimalCount: 0, scale: 1};
  }
  const decimalCount = Math.max(countDecimals(left), countDecimals(right));
  const scale = 10 ** (2 - decimalCount);
  return {top: left / scale, bottom: right / scale, decimalCount, scale};
}
