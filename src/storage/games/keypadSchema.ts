import * as v from 'valibot';
import {MEASURE_BASES} from '../../config/measures';
import {applyOperator} from '../../engine/keypad/applyOperator';
import type {
  KeypadDraft,
  KeypadQuestion,
  Measure,
} from '../../types/games/keypad';
import {
  createIntegerSchema,
  factorSchema,
  subtractionMethodSchema,
  type RecordSchema,
} from '../primitiveSchemas';
import {questionBaseEntries} from './questionBaseSchema';

const MAX_MAJOR_COUNT = 10;

const operatorSchema = v.picklist(['add', 'subtract']);
const measureSchema = v.picklist(['length', 'mass', 'time']);

function isDrawableQuantity(measure: Measure, total: number): boolean {
  return total <= MAX_MAJOR_COUNT * MEASURE_BASES[measure];
}

const taskSchema = v.pipe(
  v.variant('kind', [
    v.object({
      kind: v.literal('product'),
      left: factorSchema,
      right: factorSchema,
    }),
    v.object({
      kind: v.literal('division'),
      dividend: createIntegerSchema(10, 99),
      divisor: createIntegerSchema(2, 99),
    }),
    v.object({
      kind: v.literal('decimal'),
      operator: operatorSchema,
      left: createIntegerSchema(1, 9999),
      right: createIntegerSchema(1, 9999),
      isMoney: v.boolean(),
      subtractionMethod: subtractionMethodSchema,
    }),
    v.pipe(
      v.object({
        kind: v.literal('fraction'),
        operator: operatorSchema,
        left: createIntegerSchema(1),
        right: createIntegerSchema(1),
        denominator: createIntegerSchema(2, 12),
      }),
      v.check(
        ({left, right, denominator}) =>
          Math.max(left, right) <= 2 * denominator,
      ),
    ),
    v.pipe(
      v.object({
        kind: v.literal('conversion'),
        measure: measureSchema,
        total: createIntegerSchema(1),
        target: v.picklist(['minor', 'compound']),
      }),
      v.check(({measure, total}) => isDrawableQuantity(measure, total)),
    ),
    v.pipe(
      v.object({
        kind: v.literal('quantitySum'),
        measure: measureSchema,
        operator: operatorSchema,
        left: createIntegerSchema(1),
        right: createIntegerSchema(1),
      }),
      v.check(({measure, left, right}) =>
        isDrawableQuantity(measure, left + right),
      ),
    ),
  ]),
  v.check(
    task =>
      !('operator' in task) ||
      applyOperator(task.operator, task.left, task.right) >= 0,
  ),
);

const entriesSchema = v.pipe(
  v.array(v.pipe(v.string(), v.regex(/^[\d.]{0,7}$/))),
  v.minLength(1),
  v.maxLength(2),
);

export const keypadQuestionSchema: RecordSchema<KeypadQuestion> = v.object({
  ...questionBaseEntries,
  gameType: v.literal('keypad'),
  task: taskSchema,
});

export const keypadDraftSchema: RecordSchema<KeypadDraft> = v.object({
  entries: entriesSchema,
  activeIndex: createIntegerSchema(0, 1),
  firstEntries: v.nullable(entriesSchema),
});
