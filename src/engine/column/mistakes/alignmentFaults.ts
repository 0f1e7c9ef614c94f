import type {Calculation} from '../../../types/games/column';
import {countDigits} from '../digits';
import type {FaultyAnswer} from './faultyAnswer';

const MIN_LARGE_NUMBER = 10_000;

/** Lists the results of adding or subtracting integers with the smaller one in the wrong columns. */
export function listAlignmentFaults({
  operator,
  left,
  right,
}: Calculation): FaultyAnswer[] {
  const larger = Math.max(left, right);
  const smaller = Math.min(left, right);
  const familyHintKey = 'hints.column.alignment';
  const faults: FaultyAnswer[] = [];
  if (larger >= MIN_LARGE_NUMBER && smaller % 100 === 0) {
    for (const shifted of [smaller * 10, smaller / 10]) {
      const value = operator === 'add' ? larger + shifted : larger - shifted;
      faults.push({mistakeId: 'big-wrong-place', value, familyHintKey});
    }
  }
  if (operator === 'add') {
    const shift = countDigits(larger) - countDigits(smaller);
    const value = larger + smaller * 10 ** shift;
    faults.push({mistakeId: 'add-left-aligned', value, familyHintKey});
  }
  return faults;
}
