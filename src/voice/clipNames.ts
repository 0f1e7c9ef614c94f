import type {EffectId, MusicTrack} from '../types/audio';
import type {Language} from '../types/language';
import type {VoiceKey} from '../types/message';

/** Android resource names allow only lower-case letters, digits and underscores. */
export function getVoiceClipName(key: VoiceKey, language: Language): string {
  const snakeCaseKey = key
    .replace(/([a-z\d])([A-Z])/g, '$1_$2')
    .replace(/[.-]/g, '_')
    .toLowerCase();
  return `${language}_${snakeCaseKey}`;
}

export function getMusicClipName(track: MusicTrack): string {
  return `music_${track}`;
}

export function getEffectClipName(effectId: EffectId): string {
  return `effect_${effectId}`;
}
