import {convertEntryToHundredths} from '../../src/engine/keypad/entries';
import {InputError} from './InputError';

const GROUPED_NUMBER = /^[1-9]\d{0,2}([. ]\d{3})+(,\d*)?$/;
const ENGLISH_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

interface Operand {
  hundredths: number;
  /** The number of digits written after the decimal separator. */
  decimalCount: number;
}

/** Converts digits and separators to a keypad entry: "," and "." are both the decimal separator. */
export function parseDecimalEntry(text: string): string {
  const entry = text.replace(/ ?[.,] ?/g, '.');
  if (!/^[\d.]*$/.test(entry)) {
    throw new InputError(`"${text}" is not a non-negative number.`);
  }
  return entry;
}

/** Converts a number in Greek notation, where "16.000" is sixteen thousand, to a keypad entry. */
export function parseGreekEntry(text: string): string {
  if (ENGLISH_GROUPED_NUMBER.test(text)) {
    throw new InputError(
      `"${text}" is ambiguous: write thousands with "." and at most 2 digits after ",".`,
    );
  }
  return parseDecimalEntry(
    GROUPED_NUMBER.test(text) ? text.replace(/[. ]/g, '') : text,
  );
}

export function parseOperand(text: string): Operand {
  const entry = parseGreekEntry(text);
  if (!/^\d*\.?\d+$/.test(entry)) {
    throw new InputError(`The operand "${text}" is not a number.`);
  }
  const hundredths = convertEntryToHundredths(entry);
  if (hundredths === null) {
    throw new InputError(
      `The operand "${text}" has more than 2 decimal digits.`,
    );
  }
  return {hundredths, decimalCount: entry.split('.')[1]?.length ?? 0};
}
