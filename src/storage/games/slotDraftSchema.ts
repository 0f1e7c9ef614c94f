import * as v from 'valibot';
import type {SlotDraft} from '../../types/drag';
import {createIntegerSchema, type RecordSchema} from '../primitiveSchemas';

const MIN_SLOT_COUNT = 4;
const MAX_SLOT_COUNT = 5;

export const cardIndexSchema = createIntegerSchema(0, MAX_SLOT_COUNT - 1);

/** An array with one item for each card or slot of a board. */
export function createCardListSchema<Item>(itemSchema: RecordSchema<Item>) {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(MIN_SLOT_COUNT),
    v.maxLength(MAX_SLOT_COUNT),
  );
}

export const slotDraftSchema: RecordSchema<SlotDraft> = v.object({
  slots: v.pipe(
    createCardListSchema(v.nullable(cardIndexSchema)),
    v.checkItems(
      (cardIndex, index, slots) =>
        cardIndex === null || slots.indexOf(cardIndex) === index,
    ),
  ),
});
