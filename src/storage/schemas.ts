import * as v from 'valibot';
import {
  ALL_TABLES,
  AVATAR_IDS,
  MAX_STARS,
  QUESTIONS_PER_ROUND,
} from '../config/limits';
import {UNITS} from '../config/units';
import type {AttemptLog, ProfileList, Progress, Settings} from '../types/save';
import {createUnitProgress, DEFAULT_SETTINGS} from './defaults';
import {diagnosedAnswerSchema} from './diagnosedAnswerSchema';
import {
  countSchema,
  createIntegerSchema,
  createListSchema,
  factorSchema,
  factSchema,
  subtractionMethodSchema,
  timestampSchema,
  unitIdSchema,
  type RecordSchema,
} from './primitiveSchemas';

const idSchema = v.pipe(v.string(), v.nonEmpty());
const scoreSchema = createIntegerSchema(0, QUESTIONS_PER_ROUND);
const volumeSchema = createIntegerSchema(0, 100);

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
      tables: v.optional(
        v.fallback(v.pipe(v.array(factorSchema), v.nonEmpty()), ALL_TABLES),
      ),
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
          fact: v.optional(factSchema),
          diagnosedAnswer: v.optional(diagnosedAnswerSchema),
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
    subtractionMethodSchema,
    DEFAULT_SETTINGS.subtractionMethod,
  ),
});
