import * as v from 'valibot';
import type {MessageKey} from '../../types/message';
import {factSchema} from '../primitiveSchemas';

const messageSchema = v.object({
  key: v.custom<MessageKey>(key => typeof key === 'string'),
  values: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
});

export const questionBaseEntries = {
  key: v.string(),
  prompt: messageSchema,
  expression: v.optional(messageSchema),
  fact: v.optional(factSchema),
};
