import type {FractionTask} from '../../../types/games/keypad';
import type {MistakePrediction} from '../../../types/marking';
import {applyOperator} from '../applyOperator';
import {createPredictions} from '../../predictions';

export function predictFractionMistakes({
  operator,
  left,
  right,
  denominator,
}: FractionTask): MistakePrediction[] {
  const numerator = applyOperator(operator, left, right);
  return createPredictions(
    [numerator, denominator],
    [
      {
        mistakeId: 'frac-add-denominators',
        answer: [numerator, 2 * denominator],
        highlights: ['denominator'],
        isApplicable: operator === 'add',
      },
      {
        mistakeId: 'frac-sub-denominators',
        answer: [numerator, 0],
        highlights: ['denominator'],
        isApplicable: operator === 'subtract',
      },
      {
        mistakeId: 'frac-multiplies',
        answer: [left * right, denominator * denominator],
        highlights: ['operator'],
        isApplicable: operator === 'add',
      },
      {
        mistakeId: 'frac-improper-flipped',
        answer: [denominator, numerator],
        highlights: ['denominator'],
        isApplicable: numerator > denominator,
      },
    ],
  );
}
