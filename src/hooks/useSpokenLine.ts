import {NavigationContext} from '@react-navigation/native';
import {use, useCallback, useEffect, useRef, useState} from 'react';
import {selectSettings} from '../store/selectors';
import type {VoiceKey} from '../types/message';
import {estimateReadingTimeMs} from '../voice/readingTime';
import {findVoiceClip} from '../voice/voiceClips';
import {useAppSelector} from './useAppSelector';
import {useAudio} from './useAudio';
import {useMessages} from './useMessages';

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
  {isAutoplayEnabled = true, onEnd}: SpokenLineOptions = {},
): SpokenLine {
  const audio = useAudio();
  // Undefined outside a screen, where there is no focus to lose.
  const navigation = use(NavigationContext);
  const {language, translate} = useMessages();
  const isSubtitleRequired = useAppSelector(state => {
    const {subtitles, voiceVolume} = selectSettings(state);
    return subtitles || voiceVolume === 0;
  });
  const [speakingKey, setSpeakingKey] = useState<VoiceKey | null>(null);
  const [failedKey, setFailedKey] = useState<VoiceKey | null>(null);
  const stopLineRef = useRef<() => void>(null);
  const onEndRef = useRef(onEnd);
  useEffect(() => {
    onEndRef.current = onEnd;
  });

  const playLine = useCallback(() => {
    if (key === null) {
      return;
    }
    stopLineRef.current = audio.playLine({
      clip: findVoiceClip(key, language),
      readingTimeMs: estimateReadingTimeMs(translate(key)),
      onClipFailure: () => setFailedKey(key),
      onEnd(result) {
        setSpeakingKey(null);
        if (result !== 'stopped') {
          onEndRef.current?.();
        }
      },
    });
    setSpeakingKey(key);
  }, [audio, key, language, translate]);

  useEffect(() => {
    function autoplayLine() {
      if (isAutoplayEnabled && (navigation?.isFocused() ?? true)) {
        playLine();
      }
    }
    function stopLine() {
      stopLineRef.current?.();
      stopLineRef.current = null;
    }
    function handleFocus() {
      // A screen also receives "focus" just after it mounts, with the line started.
      if (!stopLineRef.current) {
        autoplayLine();
      }
    }

    autoplayLine();
    const removeFocusListener = navigation?.addListener('focus', handleFocus);
    const removeBlurListener = navigation?.addListener('blur', stopLine);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      stopLine();
    };
  }, [isAutoplayEnabled, navigation, playLine]);

  return {
    isSpeaking: key !== null && key === speakingKey,
    isSubtitleVisible:
      isSubtitleRequired || (key !== null && key === failedKey),
    replayLine: playLine,
  };
}
