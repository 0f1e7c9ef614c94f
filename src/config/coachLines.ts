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
