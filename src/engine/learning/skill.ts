import {DEFAULT_LEVELS} from '../../config/limits';
import type {Learning} from '../../types/learning';
import type {Level} from '../../types/question';
import type {QuestionOutcome} from '../../types/save';
import type {UnitId} from '../../types/unit';
import {averageNumbers, clampNumber, findMaxBy} from '../../utils/numbers';

const TARGET_SUCCESS_RATE = 0.8;

// Skills and difficulties are log-odds, as in an Elo rating.
const STANDARD_LEVEL = 3;
const DIFFICULTY_PER_LEVEL = 0.7;
const INITIAL_SKILL = 1.65;
const MIN_SKILL = -0.5;
const MAX_SKILL = 3.5;
const LEARNING_RATE = 0.25;

// Even the easiest plan has three standard questions, so two stars need the unit's real skill.
export const LEVEL_PLANS: Level[][] = [
  [1, 1, 1, 1, 1, 2, 2, 3, 3, 3],
  [1, 1, 1, 2, 2, 2, 3, 3, 3, 4],
  [1, 1, 2, 2, 2, 3, 3, 3, 4, 5],
  DEFAULT_LEVELS,
  [2, 2, 3, 3, 3, 4, 4, 4, 5, 5],
  [3, 3, 4, 4, 4, 4, 5, 5, 5, 5],
];

function predictSuccessRate(skill: number, level: number): number {
  const difficulty = (level - STANDARD_LEVEL) * DIFFICULTY_PER_LEVEL;
  return 1 / (1 + Math.exp(difficulty - skill));
}

/** A unit that has not been played starts from the child's average in the others. */
export function estimateSkill({units}: Learning, unitId: UnitId): number {
  if (units.length === 0) {
    return INITIAL_SKILL;
  }
  return (
    units.find(unit => unit.unitId === unitId)?.skill ??
    averageNumbers(units.map(unit => unit.skill))
  );
}

export function updateSkill(
  skill: number,
  {level, result}: QuestionOutcome,
): number {
  const error =
    Number(result === 'firstTry') - predictSuccessRate(skill, level);
  return clampNumber(skill + LEARNING_RATE * error, MIN_SKILL, MAX_SKILL);
}

/** Picks the ten levels whose expected first-try success is nearest the target. */
export function selectLevels(skill: number): Level[] {
  return findMaxBy(LEVEL_PLANS, levels => {
    const successRate = averageNumbers(
      levels.map(level => predictSuccessRate(skill, level)),
    );
    return -Math.abs(successRate - TARGET_SUCCESS_RATE);
  });
}
