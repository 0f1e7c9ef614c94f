import type {AdditiveOperator} from '../../../types/games/keypad';

/** The two orders of an addition have the same key. */
export function createSumKey(
  operator: AdditiveOperator,
  left: number,
  right: number,
): string {
  return `${operator}:${Math.max(left, right)}:${Math.min(left, right)}`;
}
