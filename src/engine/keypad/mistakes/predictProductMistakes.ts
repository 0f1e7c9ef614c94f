import type {MistakePrediction} from '../../../types/marking';
import {createPredictions, type MistakeCandidate} from '../../predictions';

/** Faulty recall of a table fact. Each answerKey is the wrong product in digits. */
export function predictProductMistakes(
  left: number,
  right: number,
): MistakePrediction[] {
  const product = left * right;
  const highlights = ['left', 'right'];
  const adjacentProducts = new Set(
    [-left, left, -right, right].map(offset => product + offset),
  );
  return createPredictions(
    [product],
    [
      {
        mistakeId: 'tab-times-one',
        answer: [1],
        highlights,
        isApplicable: left === 1 || right === 1,
      },
      {mistakeId: 'tab-adds', answer: [left + right], highlights: ['operator']},
      {
        mistakeId: 'tab-reversed',
        answer: [Number([...String(product)].reverse().join(''))],
        highlights: ['answer'],
      },
      {
        mistakeId: 'tab-concatenates',
        answer: [Number(`${left}${right}`)],
        highlights: ['operator'],
      },
      ...[...adjacentProducts].map((adjacentProduct): MistakeCandidate => ({
        mistakeId: 'tab-neighbour',
        answer: [adjacentProduct],
        highlights,
        isApplicable: adjacentProduct > 0,
      })),
    ],
  );
}
