import * as v from 'valibot';
import {TILING_PUZZLES} from '../../engine/tiling/mosaic';
import {createIntegerSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const MAX_TILE_COUNT = 16;
const MAX_COORDINATE = 5;

const coordinateSchema = createIntegerSchema(0, MAX_COORDINATE);

export const tilingQuestionSchema = v.object({
  ...questionBaseEntries,
  gameType: v.literal('tiling'),
  key: v.picklist(TILING_PUZZLES.map(puzzle => puzzle.key)),
});

export const tilingDraftSchema = v.object({
  placements: v.pipe(
    v.array(
      v.nullable(
        v.object({
          x: coordinateSchema,
          y: coordinateSchema,
          turns: createIntegerSchema(0, 3),
        }),
      ),
    ),
    v.maxLength(MAX_TILE_COUNT),
  ),
});
