import {useState} from 'react';
import type {Cue} from '../types/story';
import {useSpokenLine} from './useSpokenLine';

/** Speaks `cues` in order. `onEnd` runs once, after the last one or on `endScene`. */
export function useScenePlayback(cues: Cue[], onEnd: () => void) {
  const [cueIndex, setCueIndex] = useState(0);
  // The scene stays on screen while the navigator fades to the next screen.
  const [hasEnded, setHasEnded] = useState(false);
  const cue = cues[cueIndex];
  const {isSpeaking, isSubtitleVisible} = useSpokenLine(
    hasEnded ? null : cue.line.key,
    {onEnd: advanceLine},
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

  return {cue, isSpeaking, isSubtitleVisible, advanceLine, endScene};
}
