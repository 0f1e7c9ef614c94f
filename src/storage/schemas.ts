import * as v from 'valibot';
import {AVATAR_IDS, MAX_STARS, QUESTIONS_PER_ROUND} from '../config/limits';
import {UNITS} from '../config/units';
import type {AttemptLog, ProfileList, Progress, Settings} from '../types/save';
import {createUnitProgress, DEFAULT_SETTINGS} from './defaults';

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** An array schema that drops invalid items and keeps the valid ones. */
function createListSchema<Item>(itemSchema: RecordSchema<Item>) {
  return v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(itemSchema), null)), []),
    v.transform(items => items.filter((item): item is Item => item !== null)),
  );
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = createIntegerSchema(0);
const scoreSchema = createIntegerSchema(0, QUESTIONS_PER_ROUND);
const factorSchema = createIntegerSchema(1, 10);
const volumeSchema = createIntegerSchema(0, 100);
const timestampSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const unitIdSchema = v.picklist(UNITS.map(unit => unit.id));

export const profileListSchema: RecordSchema<ProfileList> = v.object({
  profiles: createListSchema(
    v.object({
      id: idSchema,
      recordId: idSchema,
      name: v.pipe(v.string(), v.nonEmpty()),
      avatarId: v.fallback(v.picklist(AVATAR_IDS), 1),
      createdAt: timestampSchema,
      introSeen: v.fallback(v.boolean(), false),
      finaleSeen: v.fallback(v.boolean(), false),
    }),
  ),
  obsoleteRecordIds: createListSchema(idSchema),
});

export const progressSchema: RecordSchema<Progress> = v.object({
  appliedSequence: countSchema,
  units: v.pipe(
    createListSchema(
      v.object({
        unitId: unitIdSchema,
        state: v.picklist(['locked', 'available', 'completed']),
        bestCorrect: scoreSchema,
        stars: createIntegerSchema(0, MAX_STARS),
        attempts: countSchema,
        abandonedCount: countSchema,
        lastPlayedAt: v.fallback(v.nullable(timestampSchema), null),
      }),
    ),
    v.transform(units =>
      UNITS.map(
        ({id}) =>
          units.find(unit => unit.unitId === id) ?? createUnitProgress(id),
      ),
    ),
  ),
});

export const attemptLogSchema: RecordSchema<AttemptLog> = v.object({
  attempts: createListSchema(
    v.object({
      id: idSchema,
      sequence: createIntegerSchema(1),
      unitId: unitIdSchema,
      mode: v.picklist(['unit', 'review']),
      startedAt: timestampSchema,
      finishedAt: v.nullable(timestampSchema),
      correct: scoreSchema,
      wrong: scoreSchema,
      status: v.picklist(['in_progress', 'finished', 'abandoned']),
      outcomes: createListSchema(
        v.object({
          level: createIntegerSchema(1, 5),
          result: v.picklist(['firstTry', 'secondTry', 'wrong']),
          fact: v.optional(v.tuple([factorSchema, factorSchema])),
        }),
      ),
    }),
  ),
});

export const settingsSchema: RecordSchema<Settings> = v.object({
  musicVolume: v.fallback(volumeSchema, DEFAULT_SETTINGS.musicVolume),
  voiceVolume: v.fallback(volumeSchema, DEFAULT_SETTINGS.voiceVolume),
  subtitles: v.fallback(v.boolean(), DEFAULT_SETTINGS.subtitles),
  reduceMotion: v.fallback(v.boolean(), DEFAULT_SETTINGS.reduceMotion),
  keypadHand: v.fallback(
    v.picklist(['left', 'right']),
    DEFAULT_SETTINGS.keypadHand,
  ),
  language: v.fallback(
    v.nullable(v.picklist(['el', 'en'])),
    DEFAULT_SETTINGS.language,
  ),
  subtractionMethod: v.fallback(
    v.picklist(['equalAdditions', 'regrouping']),
    DEFAULT_SETTINGS.subtractionMethod,
  ),
});
