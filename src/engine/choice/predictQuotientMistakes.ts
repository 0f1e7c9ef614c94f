import type {MistakePrediction} from '../../types/marking';
import {createPredictions} from '../predictions';

/** Mistakes in an exact division. Each answerKey is the wrong quotient in digits. */
export function predictQuotientMistakes(
  dividend: number,
  divisor: number,
): MistakePrediction[] {
  const quotient = dividend / divisor;
  return createPredictions(
    [quotient],
    [
      {
        mistakeId: 'div-self',
        answer: [dividend],
        highlights: [],
        isApplicable: dividend === divisor,
      },
      {
        mistakeId: 'div-subtracts',
        answer: [dividend - divisor],
        highlights: [],
      },
      {mistakeId: 'div-neighbour', answer: [quotient + 1], highlights: []},
      {
        mistakeId: 'div-neighbour',
        answer: [quotient - 1],
        highlights: [],
        isApplicable: quotient > 1,
      },
    ],
  );
}
