import {useEffect, useEffectEvent, useState} from 'react';
import type {Cue} from '../types/story';
import {useSpokenLine} from './useSpokenLine';

/** Gives the child time to laugh before the next line or the next screen. */
const LINE_PAUSE_MS = 600;

/** Speaks `cues` in order. `onEnd` runs once, after the last one or on `endScene`. */
export function useScenePlayback(cues: Cue[], onEnd: () => void) {
  const [cueIndex, setCueIndex] = useState(0);
  const [spokenCueIndex, setSpokenCueIndex] = useState<number | null>(null);
  // The scene stays on screen while the navigator fades to the next screen.
  const [hasEnded, setHasEnded] = useState(false);
  const cue = cues[cueIndex];
  const {isSpeaking, isSubtitleVisible} = useSpokenLine(
    hasEnded ? null : cue.line.key,
    {onEnd: () => setSpokenCueIndex(cueIndex)},
  );

  function endScene() {
    if (!hasEnded) {
      setHasEnded(true);
      onEnd();
    }
  }

  function advanceLine() {
    if (cueIndex < cues.length - 1) {
      setCueIndex(cueIndex + 1);
    } else {
      endScene();
    }
  }

  const isPausing = spokenCueIndex === cueIndex;
  const handlePauseEnd = useEffectEvent(advanceLine);
  useEffect(() => {
    const timeout = isPausing
      ? setTimeout(() => handlePauseEnd(), LINE_PAUSE_MS)
      : undefined;
    return () => clearTimeout(timeout);
  }, [isPausing]);

  return {cue, isSpeaking, isSubtitleVisible, advanceLine, endScene};
}
