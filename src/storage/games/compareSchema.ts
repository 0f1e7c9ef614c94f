import * as v from 'valibot';
import type {CompareDraft, CompareQuestion} from '../../types/games/compare';
import {createIntegerSchema, type RecordSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const PAIR_COUNT = 3;

const fractionSchema = v.pipe(
  v.object({
    numerator: createIntegerSchema(1),
    denominator: createIntegerSchema(1, 12),
  }),
  v.check(({numerator, denominator}) => numerator <= 2 * denominator),
);

export const compareQuestionSchema: RecordSchema<CompareQuestion> = v.object({
  ...questionBaseEntries,
  gameType: v.literal('compare'),
  pairs: v.pipe(
    v.array(v.tuple([fractionSchema, fractionSchema])),
    v.length(PAIR_COUNT),
  ),
});

export const compareDraftSchema: RecordSchema<CompareDraft> = v.object({
  relations: v.pipe(
    v.array(v.nullable(v.picklist(['<', '=', '>']))),
    v.length(PAIR_COUNT),
  ),
});
