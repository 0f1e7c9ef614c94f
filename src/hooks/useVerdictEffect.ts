import {useEffect, useRef} from 'react';
import type {Marking} from '../types/marking';
import {useAudio} from './useAudio';

/** Plays the sound effect of each marking that arrives after mount. */
export function useVerdictEffect(marking: Marking | null) {
  const audio = useAudio();
  const initialMarkingRef = useRef(marking);
  useEffect(() => {
    if (
      marking &&
      marking !== initialMarkingRef.current &&
      marking.verdict !== 'unfinished'
    ) {
      audio.playEffect(marking.verdict === 'right' ? 'right' : 'retry');
    }
  }, [audio, marking]);
}
