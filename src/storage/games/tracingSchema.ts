import * as v from 'valibot';
import {SHAPES, STAR_GRID_SIZE} from '../../config/puzzles/shapes';
import {TRACING_FIGURES} from '../../config/puzzles/tracingFigures';
import type {FigureId, ShapeName} from '../../types/games/tracing';
import {getPointKey} from '../../utils/vectors';
import {createIntegerSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const lineSchema = v.array(
  v.object({
    x: createIntegerSchema(0, STAR_GRID_SIZE.width - 1),
    y: createIntegerSchema(0, STAR_GRID_SIZE.height - 1),
  }),
);

export const tracingQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('tracing'),
    shape: v.picklist(Object.keys(SHAPES) as ShapeName[]),
    givenLine: lineSchema,
    figureId: v.optional(
      v.picklist(Object.keys(TRACING_FIGURES) as FigureId[]),
    ),
    sampleCorners: lineSchema,
  }),
  v.check(({shape, sampleCorners}) => {
    const distinctCorners = new Set(sampleCorners.map(getPointKey));
    return (
      sampleCorners.length === SHAPES[shape].sideCount &&
      distinctCorners.size === sampleCorners.length
    );
  }),
);

export const tracingDraftSchema = v.object({lines: v.array(lineSchema)});
