import type {RegionId} from './unit';

export type MusicTrack = 'menu' | RegionId;

export type EffectId = 'key' | 'snap' | 'right' | 'retry' | 'star' | 'unlock';

export type PlaybackResult = 'finished' | 'stopped' | 'failed';

/** One loaded clip. No method may be called after `release`. */
export interface ClipPlayer {
  /** Starts or resumes. `onEnd` is not guaranteed to run. */
  play(onEnd?: (isSuccess: boolean) => void): void;
  pause(): void;
  /** Pauses and rewinds, without calling `onEnd`. */
  stop(): void;
  /** `gain` is linear, from 0 to 1. */
  setGain(gain: number): void;
  enableLooping(): void;
  release(): void;
}

export interface AudioBackend {
  /** `clipName` is a file name in assets/audio, without its extension. */
  loadClip(clipName: string): Promise<ClipPlayer>;
}

export interface VoiceClip {
  name: string;
  durationMs: number;
}

export interface LineRequest {
  /** Null when the line has no clip, which counts as a failed clip. */
  clip: VoiceClip | null;
  /** The minimum duration of a line that cannot be heard. */
  readingTimeMs: number;
  /** Runs as soon as the clip fails. `onEnd` follows after `readingTimeMs`. */
  onClipFailure(): void;
  /** Runs exactly once. */
  onEnd(result: PlaybackResult): void;
}

export interface AudioController {
  /** Replaces the current line. Returns a function that stops this line only. */
  playLine(request: LineRequest): () => void;
  playMusic(track: MusicTrack): void;
  playEffect(effectId: EffectId): void;
  /** `volume` is the setting, from 0 to 100. */
  setMusicVolume(volume: number): void;
  /** `volume` is the setting, from 0 to 100. It applies to effects too. */
  setVoiceVolume(volume: number): void;
  /** Silences everything. On resuming, the current line starts again. */
  setSuspended(isSuspended: boolean): void;
}
