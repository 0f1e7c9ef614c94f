import {applyOperator} from '../../src/engine/keypad/applyOperator';
import {markEntries} from '../../src/engine/keypad/markEntries';
import type {AdditiveOperator} from '../../src/types/games/keypad';
import {InputError} from './InputError';
import type {MarkedAnswer} from './markedAnswer';
import {parseFraction} from './parseFraction';

/** Reads "5/7", the mixed number "1 2/5", the integer "1" and unfinished forms such as "5/". */
function parseFractionEntries(answer: string): string[] {
  if (/^\d*\/\d*$/.test(answer)) {
    return answer.split('/');
  }
  if (/^\d*$/.test(answer)) {
    return [answer, '1'];
  }
  const mixedNumber = answer.match(/^(\d+) (\d+)\/(\d+)$/);
  if (!mixedNumber) {
    throw new InputError(
      `The answer "${answer}" is not a fraction such as 5/7.`,
    );
  }
  const [whole, numerator, denominator] = mixedNumber.slice(1).map(Number);
  return [whole * denominator + numerator, denominator].map(String);
}

export function markFractionSum(
  operator: AdditiveOperator,
  operandTexts: string[],
  answer: string,
): MarkedAnswer {
  const [left, right] = operandTexts.map(parseFraction);
  const {denominator} = left;
  if (right.denominator !== denominator) {
    throw new InputError(
      `The denominators ${denominator} and ${right.denominator} differ; only like fractions are added or subtracted.`,
    );
  }
  const numerator = applyOperator(operator, left.numerator, right.numerator);
  if (numerator < 0) {
    throw new InputError('The result is negative.');
  }
  return {
    marking: markEntries(
      {
        kind: 'fraction',
        operator,
        left: left.numerator,
        right: right.numerator,
        denominator,
      },
      parseFractionEntries(answer),
    ),
    expectedText: `${numerator}/${denominator}`,
  };
}
