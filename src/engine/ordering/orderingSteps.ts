import type {OrderingQuestion} from '../../types/games/ordering';
import type {Message} from '../../types/message';
import {findDecidingDigitIndex, solveOrdering} from './numberOrder';

interface OrderingStep {
  caption: Message;
  /** The number of cards on the stair. */
  solvedCount: number;
  /** The cards whose digits the step underlines. */
  cardIndices: number[];
  /** The index, from the left, of the underlined digit; null underlines every digit. */
  digitIndex: number | null;
}

function createComparisonStep(
  {numbers, direction}: OrderingQuestion,
  solution: number[],
  slotIndex: number,
): OrderingStep {
  const cardIndices = solution.slice(slotIndex, slotIndex + 2);
  const [first, second] = cardIndices.map(cardIndex => numbers[cardIndex]);
  const digitIndex = findDecidingDigitIndex(first, second);
  const sign = direction === 'ascending' ? '<' : '>';
  const caption: Message =
    digitIndex === null
      ? {key: `ordering.steps.length.${direction}`, values: {first, second}}
      : {
          key: 'ordering.steps.digit',
          values: {
            first,
            second,
            sign,
            firstDigit: String(first)[digitIndex],
            secondDigit: String(second)[digitIndex],
            exponent: String(first).length - 1 - digitIndex,
          },
        };
  return {caption, solvedCount: slotIndex + 1, cardIndices, digitIndex};
}

export function listOrderingSteps(question: OrderingQuestion): OrderingStep[] {
  const {numbers, direction, wordsIndex} = question;
  const solution = solveOrdering(question);
  const firstStep: OrderingStep = {
    caption:
      wordsIndex === null
        ? {key: `ordering.steps.first.${direction}`}
        : {key: 'ordering.steps.words', values: {value: numbers[wordsIndex]}},
    solvedCount: 0,
    cardIndices: wordsIndex === null ? [] : [wordsIndex],
    digitIndex: null,
  };
  const lastStep: OrderingStep = {
    caption: {
      key: `ordering.steps.last.${direction}`,
      values: {value: numbers[solution[solution.length - 1]]},
    },
    solvedCount: solution.length,
    cardIndices: [],
    digitIndex: null,
  };
  return [
    firstStep,
    ...solution
      .slice(1)
      .map((_, slotIndex) =>
        createComparisonStep(question, solution, slotIndex),
      ),
    lastStep,
  ];
}
