import {MEASURE_BASES} from '../../config/measures';
import type {Measure} from '../../types/games/keypad';

/** `total` is in the measure's minor unit. */
export function splitQuantity(measure: Measure, total: number) {
  const base = MEASURE_BASES[measure];
  return {major: Math.floor(total / base), minor: total % base};
}
