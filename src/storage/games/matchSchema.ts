import * as v from 'valibot';
import {getHundredths, solveMatch} from '../../engine/match/quantities';
import type {MatchDraft, MatchQuestion} from '../../types/games/match';
import {createIntegerSchema, type RecordSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';
import {createCardListSchema, slotDraftSchema} from './slotDraftSchema';

const PAIR_COUNT = 4;

const hundredthsSchema = createIntegerSchema(1, 999);

const writtenSchema = v.union([
  v.object({
    form: v.literal('fraction'),
    numerator: createIntegerSchema(1, 999),
    denominator: createIntegerSchema(2, 100),
  }),
  v.object({
    form: v.literal('decimal'),
    hundredths: hundredthsSchema,
    decimalCount: v.picklist([1, 2]),
  }),
]);

const pictureSchema = v.object({
  form: v.picklist(['square', 'line', 'coins']),
  hundredths: hundredthsSchema,
});

function isDrawable(question: MatchQuestion): boolean {
  const fitsArrangement =
    question.arrangement === 'pairs'
      ? question.targets.length === PAIR_COUNT
      : question.targets.every(target => getHundredths(target) <= 100);
  return fitsArrangement && !solveMatch(question).includes(-1);
}

export const matchQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('match'),
    arrangement: v.picklist(['pairs', 'sharedLine']),
    targets: createCardListSchema(v.union([writtenSchema, pictureSchema])),
    cards: createCardListSchema(writtenSchema),
  }),
  v.check(question => isDrawable(question)),
);

export const matchDraftSchema: RecordSchema<MatchDraft> = slotDraftSchema;
