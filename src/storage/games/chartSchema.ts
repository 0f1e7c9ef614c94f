import * as v from 'valibot';
import {
  CATEGORY_INDICES,
  CHART_CATEGORIES,
  MAX_CHART_ANSWER_LENGTH,
} from '../../config/charts';
import {getMaxCount, listOperandIndices} from '../../engine/chart/chartValues';
import type {ChartTopic} from '../../types/games/chart';
import {countSchema} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const indexSchema = v.picklist(CATEGORY_INDICES);

export const chartQuestionSchema = v.pipe(
  v.object({
    ...questionBaseEntries,
    gameType: v.literal('chart'),
    chartKind: v.picklist(['bars', 'pictogram']),
    topic: v.picklist(Object.keys(CHART_CATEGORIES) as ChartTopic[]),
    counts: v.pipe(
      v.array(countSchema),
      v.nonEmpty(),
      v.maxLength(CATEGORY_INDICES.length),
    ),
    scale: v.pipe(v.number(), v.values([1, 2, 4, 5])),
    task: v.variant('kind', [
      v.object({kind: v.literal('read'), index: indexSchema}),
      v.object({
        kind: v.literal('difference'),
        largerIndex: indexSchema,
        smallerIndex: indexSchema,
      }),
      v.object({kind: v.picklist(['total', 'most'])}),
    ]),
  }),
  v.check(
    question =>
      question.counts.every(count => count <= getMaxCount(question.scale)) &&
      listOperandIndices(question).every(
        index => index < question.counts.length,
      ),
  ),
);

export const chartDraftSchema = v.object({
  digits: v.pipe(
    v.string(),
    v.regex(/^\d*$/),
    v.maxLength(MAX_CHART_ANSWER_LENGTH),
  ),
});
