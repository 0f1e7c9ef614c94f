import {keypadRules} from '../../../src/engine/keypad/keypadRules';
import {applyKeys} from '../support/applyKeys';

export const BASES = {length: 100, mass: 1000, time: 60};

/** A space in `text` moves to the next box. */
export function typeKeys(question, text) {
  return applyKeys(question, text.replaceAll(' ', '>'));
}

export function markKeys(question, text) {
  return keypadRules.markDraft(question, typeKeys(question, text));
}

/** Solves a task with BigInt arithmetic and returns the text of each box. */
export function solveIndependently(task) {
  const combineOperands = () =>
    task.operator === 'add'
      ? BigInt(task.left) + BigInt(task.right)
      : BigInt(task.left) - BigInt(task.right);
  const divideWithRemainder = (dividend, divisor) =>
    [
      BigInt(dividend) / BigInt(divisor),
      BigInt(dividend) % BigInt(divisor),
    ].map(String);
  switch (task.kind) {
    case 'product':
      return [String(BigInt(task.left) * BigInt(task.right))];
    case 'division':
      return divideWithRemainder(task.dividend, task.divisor);
    case 'decimal': {
      const [units, hundredths] = divideWithRemainder(combineOperands(), 100);
      return [`${units},${hundredths.padStart(2, '0')}`];
    }
    case 'fraction':
      return [combineOperands(), task.denominator].map(String);
    case 'conversion':
      return task.target === 'minor'
        ? [String(task.total)]
        : divideWithRemainder(task.total, BASES[task.measure]);
    default:
      return divideWithRemainder(combineOperands(), BASES[task.measure]);
  }
}
