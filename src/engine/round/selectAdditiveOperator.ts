import type {AdditiveOperator} from '../../types/games/keypad';

/** Addition and subtraction alternate, starting with addition at `index` 0. */
export function selectAdditiveOperator(index: number): AdditiveOperator {
  return index % 2 === 0 ? 'add' : 'subtract';
}
