import type {AdditiveOperator} from '../../types/games/keypad';

export function applyOperator(
  operator: AdditiveOperator,
  left: number,
  right: number,
): number {
  return operator === 'add' ? left + right : left - right;
}
