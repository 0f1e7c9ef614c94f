import * as v from 'valibot';
import type {ChoiceDraft, ChoiceQuestion} from '../../types/games/choice';
import {
  countSchema,
  factorSchema,
  type RecordSchema,
} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

export const choiceQuestionSchema: RecordSchema<ChoiceQuestion> = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('choice'),
    dividend: countSchema,
    divisor: factorSchema,
  }),
  v.check(({dividend, divisor}) => v.is(factorSchema, dividend / divisor)),
);

export const choiceDraftSchema: RecordSchema<ChoiceDraft> = v.object({
  choice: v.nullable(factorSchema),
  firstChoice: v.nullable(factorSchema),
});
