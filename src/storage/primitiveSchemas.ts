import * as v from 'valibot';
import {UNITS} from '../config/units';

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** An array schema that drops invalid items and keeps the valid ones. */
export function createListSchema<Item>(itemSchema: RecordSchema<Item>) {
  return v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(itemSchema), null)), []),
    v.transform(items => items.filter((item): item is Item => item !== null)),
  );
}

export const countSchema = createIntegerSchema(0);

export const factorSchema = createIntegerSchema(1, 10);

export const factSchema = v.tuple([factorSchema, factorSchema]);

export const timestampSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const unitIdSchema = v.picklist(UNITS.map(unit => unit.id));

export const subtractionMethodSchema = v.picklist([
  'equalAdditions',
  'regrouping',
]);
