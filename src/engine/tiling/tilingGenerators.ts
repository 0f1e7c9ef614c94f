import {EXAMPLE_FLOOR, TILING_FLOORS} from '../../config/puzzles/tilingFloors';
import {TILING_PATTERNS} from '../../config/puzzles/tilingPatterns';
import type {TilingPuzzle, TilingQuestion} from '../../types/games/tiling';
import type {UnitGenerator} from '../../types/generator';
import {selectPuzzle} from '../round/selectPuzzle';

const PATTERN_INDICES = [1, 3, 5, 8];

export function createTilingQuestion({key}: TilingPuzzle): TilingQuestion {
  return {gameType: 'tiling', key, prompt: {key: `tiling.puzzles.${key}`}};
}

const tessellations: UnitGenerator = {
  generateQuestion: request =>
    createTilingQuestion(
      selectPuzzle(
        PATTERN_INDICES.includes(request.index)
          ? TILING_PATTERNS
          : TILING_FLOORS,
        request,
      ),
    ),
  createExamples: () => [createTilingQuestion(EXAMPLE_FLOOR)],
};

export const tilingGenerators = {tessellations};
