import {Random} from 'random';
import {DEFAULT_LEVELS} from '../../src/config/limits';
import {estimateSkill, selectLevels} from '../../src/engine/learning/skill';
import {EMPTY_RECORDS} from '../../src/storage/defaults';
import type {QuestionOutcome} from '../../src/types/save';
import type {UnitId} from '../../src/types/unit';
import {addFinishedRound} from './addFinishedRound';

/** First-try success by level. These are assumptions, set apart from the estimator's own curve. */
export const SUCCESS_RATES_BY_LEARNER = {
  weak: [0.88, 0.76, 0.58, 0.42, 0.28],
  average: [0.96, 0.9, 0.82, 0.7, 0.58],
  strong: [0.99, 0.97, 0.94, 0.88, 0.8],
};

const CHILD_COUNT = 200;
const UNIT_SEQUENCE: UnitId[] = [1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4];

/** Returns the first-try success rate of simulated children over twelve rounds each. */
export function simulateFirstTryRate(
  successRates: number[],
  difficulty: 'adaptive' | 'fixed',
): number {
  const random = new Random('learners');
  let rateSum = 0;
  for (let childIndex = 0; childIndex < CHILD_COUNT; childIndex++) {
    let records = EMPTY_RECORDS;
    for (const unitId of UNIT_SEQUENCE) {
      const levels =
        difficulty === 'adaptive'
          ? selectLevels(estimateSkill(records.learning, unitId))
          : DEFAULT_LEVELS;
      const outcomes = levels.map((level): QuestionOutcome => ({
        level,
        result: random.float() < successRates[level - 1] ? 'firstTry' : 'wrong',
      }));
      records = addFinishedRound(records, unitId, outcomes);
    }
    rateSum +=
      records.learning.total.firstTryCount /
      records.learning.total.questionCount;
  }
  return rateSum / CHILD_COUNT;
}
