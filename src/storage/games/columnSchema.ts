import * as v from 'valibot';
import {findRangeError} from '../../utils/calculation';
import {
  countSchema,
  createIntegerSchema,
  subtractionMethodSchema,
} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

export const columnQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('column'),
    operator: v.picklist(['add', 'subtract', 'multiply', 'divide']),
    left: countSchema,
    right: countSchema,
    hasDecimals: v.boolean(),
    subtractionMethod: subtractionMethodSchema,
  }),
  v.check(question => findRangeError(question) === null),
);

export const columnDraftSchema = v.object({
  digits: v.record(v.string(), createIntegerSchema(0, 9)),
  cursorId: v.string(),
});
