import type {Calculation} from '../../../types/games/column';
import {hasExcessDecimals, parseHundredths} from '../../keypad/entries';
import {predictDecimalMistakes} from '../../keypad/mistakes/predictDecimalMistakes';
import {predictProductMistakes} from '../../keypad/mistakes/predictProductMistakes';
import {predictRemainderMistakes} from '../../keypad/mistakes/predictRemainderMistakes';
import type {FaultyAnswer} from './faultyAnswer';

// Adapts the predictions of the keypad tasks: each answerKey is converted to numbers.

export function listTableFaults(left: number, right: number): FaultyAnswer[] {
  if (![left, right].every(factor => factor >= 1 && factor <= 10)) {
    return [];
  }
  return predictProductMistakes(left, right).map(({mistakeId, answerKey}) => ({
    mistakeId,
    value: Number(answerKey),
  }));
}

export function listRemainderFaults(
  dividend: number,
  divisor: number,
): FaultyAnswer[] {
  return predictRemainderMistakes(dividend, divisor).map(
    ({mistakeId, answerKey}) => {
      const [value, remainder] = answerKey.split(' ').map(Number);
      return {mistakeId, value, remainder};
    },
  );
}

export function listDecimalFaults({
  operator,
  left,
  right,
}: Calculation): FaultyAnswer[] {
  return predictDecimalMistakes(
    operator === 'add' ? 'add' : 'subtract',
    left,
    right,
  )
    .filter(({answerKey}) => !hasExcessDecimals(answerKey))
    .map(({mistakeId, answerKey}) => ({
      mistakeId,
      value: parseHundredths(answerKey),
    }));
}
