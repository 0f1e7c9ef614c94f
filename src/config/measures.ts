import type {Measure} from '../types/games/keypad';

/** Minor units in one major unit: cm in a metre, g in a kilo, minutes in an hour. */
export const MEASURE_BASES: Record<Measure, number> = {
  length: 100,
  mass: 1000,
  time: 60,
};
