import * as v from 'valibot';
import {EMPTY_CELL, isPaint} from '../../config/puzzles/paints';
import type {MirrorPicture, Paint} from '../../types/games/mirror';
import {
  getGridSize,
  hasSlantedAxis,
  listSourceCells,
} from '../../engine/mirror/reflection';
import {createIntegerSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const MAX_GRID_SIDE = 8;

const coordinateSchema = createIntegerSchema(0, MAX_GRID_SIDE - 1);

const rowSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_GRID_SIDE),
  v.check(row =>
    row.split('').every(cell => cell === EMPTY_CELL || isPaint(cell)),
  ),
);

function isDrawable(picture: MirrorPicture): boolean {
  if (listSourceCells(picture).length === 0) {
    return false;
  }
  const {width, height} = getGridSize(picture);
  return (
    picture.rows.every(row => row.length === width) &&
    (width === height || !hasSlantedAxis(picture))
  );
}

export const mirrorQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('mirror'),
    axis: v.picklist(['vertical', 'horizontal', 'diagonal', 'antidiagonal']),
    rows: v.pipe(v.array(rowSchema), v.maxLength(MAX_GRID_SIDE)),
  }),
  v.check(question => isDrawable(question)),
);

export const mirrorDraftSchema = v.object({
  cells: v.array(
    v.object({
      x: coordinateSchema,
      y: coordinateSchema,
      paint: v.custom<Paint>(isPaint),
    }),
  ),
});
