import {Random} from 'random';
import {ALL_TABLES} from '../../../src/config/limits';
import {
  DEFAULT_LEVELS,
  generateRound,
  type RoundRequest,
} from '../../../src/engine/round/generateRound';
import type {UnitId} from '../../../src/types/unit';

export function generateQuestions(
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
  }).map(item => item.question);
}
