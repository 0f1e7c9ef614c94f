import {QUESTIONS_PER_ROUND} from '../../src/config/limits';
import type {QuestionOutcome} from '../../src/types/save';
import {createRange} from '../../src/utils/numbers';

/** A round whose first `correctCount` questions end in `result`, and the rest wrong. */
export function createOutcomes(
  correctCount: number,
  {level = 3, result = 'firstTry'}: Partial<QuestionOutcome> = {},
): QuestionOutcome[] {
  return createRange(QUESTIONS_PER_ROUND).map(index => ({
    level,
    result: index < correctCount ? result : 'wrong',
  }));
}
