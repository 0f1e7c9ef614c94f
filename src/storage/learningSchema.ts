import * as v from 'valibot';
import type {Learning} from '../types/learning';
import {
  countSchema,
  createListSchema,
  factSchema,
  timestampSchema,
  unitIdSchema,
  type RecordSchema,
} from './primitiveSchemas';

const scheduleEntries = {streak: countSchema, lastSequence: countSchema};
const accuracyEntries = {
  questionCount: countSchema,
  firstTryCount: countSchema,
};

export const learningSchema: RecordSchema<Learning> = v.object({
  appliedSequence: countSchema,
  units: createListSchema(
    v.object({unitId: unitIdSchema, skill: v.number(), ...scheduleEntries}),
  ),
  facts: createListSchema(
    v.object({
      fact: factSchema,
      hasBeenMissed: v.boolean(),
      ...scheduleEntries,
    }),
  ),
  days: createListSchema(
    v.object({startedAt: timestampSchema, ...accuracyEntries}),
  ),
  total: v.object(accuracyEntries),
});
