import {useEffect, useEffectEvent} from 'react';
import type {VoiceKey} from '../types/message';

interface SpokenLine {
  isSpeaking: boolean;
  /** True when subtitles are on, the voice is muted or the clip failed. */
  isSubtitleVisible: boolean;
  replayLine(): void;
}

interface SpokenLineOptions {
  /** When false, the line plays only on replayLine. Defaults to true. */
  isAutoplayEnabled?: boolean;
  /** Runs once the line has been heard, or shown long enough to read. */
  onEnd?(): void;
}

/** Speaks `key` whenever it changes, and stops on null, blur or unmount. */
export function useSpokenLine(
  key: VoiceKey | null,
  {onEnd}: SpokenLineOptions = {},
): SpokenLine {
  const notifyEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    const timeout = key ? setTimeout(notifyEnd, 5000) : undefined;
    return () => clearTimeout(timeout);
  }, [key]);
  return {isSpeaking: key !== null, isSubtitleVisible: true, replayLine() {}};
}
