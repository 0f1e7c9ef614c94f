import {createFraction} from '../../src/engine/compare/fractions';
import type {Fraction} from '../../src/types/games/compare';
import {InputError} from './InputError';

const MIN_DENOMINATOR = 2;
const MAX_DENOMINATOR = 12;
const MAX_NUMERATOR = 99;

export function parseFraction(text: string): Fraction {
  const match = text.match(/^(\d+)\/(\d+)$/);
  if (!match) {
    throw new InputError(`"${text}" is not a fraction such as 2/7.`);
  }
  const [numerator, denominator] = match.slice(1).map(Number);
  if (denominator < MIN_DENOMINATOR || denominator > MAX_DENOMINATOR) {
    throw new InputError(
      `The denominator of ${text} is outside ${MIN_DENOMINATOR}–${MAX_DENOMINATOR}.`,
    );
  }
  if (numerator > MAX_NUMERATOR) {
    throw new InputError(`The numerator of ${text} is above ${MAX_NUMERATOR}.`);
  }
  return createFraction(numerator, denominator);
}
