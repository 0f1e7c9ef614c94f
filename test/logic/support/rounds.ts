import fc from 'fast-check';
import {Random} from 'random';
import {DEFAULT_LEVELS, ALL_TABLES} from '../../../src/config/limits';
import {UNITS} from '../../../src/config/units';
import {getRules} from '../../../src/engine/gameRules';
import {LEVEL_PLANS} from '../../../src/engine/learning/skill';
import {
  generateRound,
  type RoundRequest,
} from '../../../src/engine/round/generateRound';
import type {GameType, Question} from '../../../src/types/games';
import type {UnitId} from '../../../src/types/unit';
import {createRange} from '../../../src/utils/numbers';

export const UNIT_IDS = UNITS.map(unit => unit.id);

export function listUnitIds(...gameTypes: GameType[]): UnitId[] {
  return UNITS.filter(unit => gameTypes.includes(unit.gameType)).map(
    unit => unit.id,
  );
}

/** `Type` is the game type of the unit. */
export function generateQuestions<Type extends GameType>(
  unitId: UnitId,
  seed: number | string,
  overrides: Partial<RoundRequest> = {},
) {
  return generateRound({
    unitId,
    random: new Random(String(seed)),
    levels: DEFAULT_LEVELS,
    subtractionMethod: 'equalAdditions',
    tables: ALL_TABLES,
    ...overrides,
  }).map(item => item.question as Question<Type>);
}

/** The rounds cycle through LEVEL_PLANS, unless `overrides` sets `levels`. */
export function generateRounds<Type extends GameType>(
  unitId: UnitId,
  roundCount: number,
  overrides: Partial<RoundRequest> = {},
) {
  return createRange(roundCount).map(seed =>
    generateQuestions<Type>(unitId, seed, {
      levels: LEVEL_PLANS[seed % LEVEL_PLANS.length],
      ...overrides,
    }),
  );
}

/** Runs `assertRound` as a seeded property over the rounds of every level plan. */
export function assertForAllRounds<Type extends GameType>(
  unitId: UnitId,
  assertRound: (questions: Question<Type>[]) => void,
) {
  fc.assert(
    fc.property(fc.nat(), seed => {
      for (const levels of LEVEL_PLANS) {
        assertRound(generateQuestions<Type>(unitId, seed, {levels}));
      }
    }),
    {seed: 1, numRuns: 10},
  );
}

export function listPredictedMistakeIds(question: Question) {
  return getRules(question.gameType)
    .predictMistakes(question)
    .map(prediction => prediction.mistakeId);
}
