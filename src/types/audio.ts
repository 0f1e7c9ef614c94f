import type {Language} from './language';
import type {VoiceKey} from './message';
import type {RegionId} from './unit';

export type MusicTrack = 'menu' | RegionId;

export type EffectId = 'key' | 'snap' | 'right' | 'retry' | 'star' | 'unlock';

export type PlaybackResult = 'finished' | 'stopped' | 'failed';

export interface ClipPlayer {
  play(onEnd: (isSuccess: boolean) => void): void;
  release(): void;
}

export interface AudioBackend {
  loadClip(clipName: string): Promise<ClipPlayer>;
}

export interface AudioController {
  playLine(
    key: VoiceKey,
    language: Language,
    onEnd: (result: PlaybackResult) => void,
  ): void;
  stopLine(): void;
  playMusic(track: MusicTrack): void;
  playEffect(effectId: EffectId): void;
}
