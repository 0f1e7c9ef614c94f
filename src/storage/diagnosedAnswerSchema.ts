import * as v from 'valibot';
import {greekMessages} from '../i18n/locales/el';
import type {Draft, GameType, Question} from '../types/games';
import type {MistakeId} from '../types/message';
import type {DiagnosedAnswer} from '../types/save';
import {chartDraftSchema, chartQuestionSchema} from './games/chartSchema';
import {choiceDraftSchema, choiceQuestionSchema} from './games/choiceSchema';
import {columnDraftSchema, columnQuestionSchema} from './games/columnSchema';
import {compareDraftSchema, compareQuestionSchema} from './games/compareSchema';
import {keypadDraftSchema, keypadQuestionSchema} from './games/keypadSchema';
import {matchDraftSchema, matchQuestionSchema} from './games/matchSchema';
import {mirrorDraftSchema, mirrorQuestionSchema} from './games/mirrorSchema';
import {
  orderingDraftSchema,
  orderingQuestionSchema,
} from './games/orderingSchema';
import {tilingDraftSchema, tilingQuestionSchema} from './games/tilingSchema';
import {tracingDraftSchema, tracingQuestionSchema} from './games/tracingSchema';
import type {RecordSchema} from './primitiveSchemas';

const mistakeIdsSchema = v.pipe(
  v.array(v.picklist(Object.keys(greekMessages.mistakes) as MistakeId[])),
  v.nonEmpty(),
);

function createAnswerSchema(
  question: RecordSchema<Question>,
  draft: RecordSchema<Draft>,
) {
  return v.object({question, draft, mistakeIds: mistakeIdsSchema});
}

const SCHEMA_BY_GAME_TYPE: Record<GameType, RecordSchema<DiagnosedAnswer>> = {
  chart: createAnswerSchema(chartQuestionSchema, chartDraftSchema),
  choice: createAnswerSchema(choiceQuestionSchema, choiceDraftSchema),
  column: createAnswerSchema(columnQuestionSchema, columnDraftSchema),
  compare: createAnswerSchema(compareQuestionSchema, compareDraftSchema),
  keypad: createAnswerSchema(keypadQuestionSchema, keypadDraftSchema),
  match: createAnswerSchema(matchQuestionSchema, matchDraftSchema),
  mirror: createAnswerSchema(mirrorQuestionSchema, mirrorDraftSchema),
  ordering: createAnswerSchema(orderingQuestionSchema, orderingDraftSchema),
  tiling: createAnswerSchema(tilingQuestionSchema, tilingDraftSchema),
  tracing: createAnswerSchema(tracingQuestionSchema, tracingDraftSchema),
};

const gameTypeSchema = v.object({
  question: v.object({
    gameType: v.picklist(Object.keys(SCHEMA_BY_GAME_TYPE) as GameType[]),
  }),
});

export const diagnosedAnswerSchema = v.lazy(input =>
  v.is(gameTypeSchema, input)
    ? SCHEMA_BY_GAME_TYPE[input.question.gameType]
    : v.never(),
);
