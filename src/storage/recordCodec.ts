import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type {RecordSchema} from './primitiveSchemas';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.literal(FORMAT_VERSION), data: v.unknown()}),
);

export function encodeRecord(data: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

/** `isDamaged` is true when `value` does not hold everything that `text` did. */
export function decodeRecord<Value>(
  text: string,
  schema: RecordSchema<Value>,
  emptyValue: Value,
): {value: Value; isDamaged: boolean} {
  const envelope = v.safeParse(envelopeSchema, text);
  const data = envelope.success ? envelope.output.data : undefined;
  const record = v.safeParse(schema, data);
  return record.success
    ? {value: record.output, isDamaged: !isEqual(record.output, data)}
    : {value: emptyValue, isDamaged: true};
}
