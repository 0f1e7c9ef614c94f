import type {OrderingQuestion} from '../../types/games/ordering';
import {createRange} from '../../utils/numbers';

type NumberList = Pick<OrderingQuestion, 'numbers' | 'direction'>;

/** Returns the card indices in the question's direction by `sortKeys`. Equal keys keep their true order. */
export function sortCards(
  {numbers, direction}: NumberList,
  sortKeys: number[],
): number[] {
  const indices = createRange(numbers.length).sort(
    (first, second) =>
      sortKeys[first] - sortKeys[second] || numbers[first] - numbers[second],
  );
  return direction === 'ascending' ? indices : indices.reverse();
}

/** Returns the index of the right card for each step. */
export function solveOrdering(question: NumberList): number[] {
  return sortCards(question, question.numbers);
}

/** Returns the index, from the left, of the first differing digit, or null when the lengths differ. */
export function findDecidingDigitIndex(
  first: number,
  second: number,
): number | null {
  const [firstDigits, secondDigits] = [String(first), String(second)];
  return firstDigits.length === secondDigits.length
    ? [...firstDigits].findIndex(
        (digit, index) => digit !== secondDigits[index],
      )
    : null;
}
