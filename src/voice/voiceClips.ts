import type {VoiceClip} from '../types/audio';
import type {Language} from '../types/language';
import type {VoiceKey} from '../types/message';
import clipDurations from './clipDurations.json';
import {getVoiceClipName} from './clipNames';

// Written by `npm run voices`.
const DURATION_MS_BY_CLIP_NAME: Record<string, number | undefined> =
  clipDurations;

export function findVoiceClip(
  key: VoiceKey,
  language: Language,
): VoiceClip | null {
  const name = getVoiceClipName(key, language);
  const durationMs = DURATION_MS_BY_CLIP_NAME[name];
  return durationMs === undefined ? null : {name, durationMs};
}
