import type {VoiceKey} from '../types/message';

export const CHEER_KEYS: VoiceKey[] = [
  'coach.cheer.1',
  'coach.cheer.2',
  'coach.cheer.3',
  'coach.cheer.4',
  'coach.cheer.5',
  'coach.cheer.6',
  'coach.cheer.7',
  'coach.cheer.8',
  'coach.cheer.9',
  'coach.cheer.10',
  'coach.cheer.11',
];

export const EXPLAIN_KEYS: VoiceKey[] = [
  'coach.explain.1',
  'coach.explain.2',
  'coach.explain.3',
];

export const RESULT_KEY_BY_STARS: VoiceKey[] = [
  'coach.results.0',
  'coach.results.1',
  'coach.results.2',
  'coach.results.3',
];
