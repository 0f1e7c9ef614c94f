import {STAR_THRESHOLDS} from '../../config/limits';
import type {QuestionOutcome} from '../../types/save';

export function countCorrect(outcomes: QuestionOutcome[]): number {
  return outcomes.filter(outcome => outcome.result !== 'wrong').length;
}

export function countStars(correctCount: number): number {
  return STAR_THRESHOLDS.filter(threshold => correctCount >= threshold).length;
}

export function countFirstTries(outcomes: QuestionOutcome[]): number {
  return outcomes.filter(outcome => outcome.result === 'firstTry').length;
}
