import * as v from 'valibot';
import {MAX_NUMBER} from '../../config/limits';
import {isSpellable} from '../../engine/ordering/numberWords';
import type {OrderingDraft} from '../../types/games/ordering';
import {createIntegerSchema, type RecordSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';
import {
  cardIndexSchema,
  createCardListSchema,
  slotDraftSchema,
} from './slotDraftSchema';

export const orderingQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('ordering'),
    direction: v.picklist(['ascending', 'descending']),
    numbers: createCardListSchema(createIntegerSchema(0, MAX_NUMBER)),
    wordsIndex: v.nullable(cardIndexSchema),
  }),
  v.check(({numbers}) => new Set(numbers).size === numbers.length),
  v.check(
    ({numbers, wordsIndex}) =>
      wordsIndex === null || isSpellable(numbers[wordsIndex]),
  ),
);

export const orderingDraftSchema: RecordSchema<OrderingDraft> = slotDraftSchema;
