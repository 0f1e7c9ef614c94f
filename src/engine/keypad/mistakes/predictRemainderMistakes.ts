import type {MistakePrediction} from '../../../types/marking';
import {createRange} from '../../../utils/numbers';
import {createPredictions, type MistakeCandidate} from '../../predictions';

const MAX_QUOTIENT_SHORTFALL = 9;

/** Each answerKey is the wrong quotient and remainder, as in "6 11". */
export function predictRemainderMistakes(
  dividend: number,
  divisor: number,
): MistakePrediction[] {
  const quotient = Math.floor(dividend / divisor);
  const remainder = dividend % divisor;
  const shortfalls = createRange(Math.min(quotient, MAX_QUOTIENT_SHORTFALL), 1);
  return createPredictions(
    [quotient, remainder],
    [
      ...shortfalls.map((shortfall): MistakeCandidate => ({
        mistakeId: 'rem-too-big',
        answer: [quotient - shortfall, remainder + shortfall * divisor],
        highlights: ['right', 'remainder'],
      })),
      {
        mistakeId: 'rem-overshoot',
        answer: [quotient + 1, divisor - remainder],
        highlights: ['left', 'quotient'],
        isApplicable: remainder > 0,
      },
      {
        mistakeId: 'rem-ignored',
        answer: [quotient, 0],
        highlights: ['remainder'],
      },
      {
        mistakeId: 'rem-swapped',
        answer: [remainder, quotient],
        highlights: ['quotient', 'remainder'],
      },
      {
        mistakeId: 'rem-is-product',
        answer: [quotient, quotient * divisor],
        highlights: ['left', 'remainder'],
        isApplicable: quotient > 0,
      },
    ],
  );
}
