/// <reference types="vite/types/importMeta.d.ts" />
import type {AudioBackend, ClipPlayer} from '../src/types/audio';

const URL_LOADER_BY_PATH = import.meta.glob<string>('../assets/audio/*.mp3', {
  query: '?url',
  import: 'default',
});

/** The events that grant user activation, before which a browser plays nothing. */
const ACTIVATION_EVENTS = ['pointerup', 'touchend', 'keydown'];

function createClipPlayer(element: HTMLAudioElement): ClipPlayer {
  let playRequest = new AbortController();

  function play(onEnd?: (isSuccess: boolean) => void) {
    playRequest.abort();
    playRequest = new AbortController();
    const {signal} = playRequest;
    element.addEventListener('ended', () => onEnd?.(true), {signal});
    element.addEventListener('error', () => onEnd?.(false), {signal});
    element.play().catch((error: DOMException) => {
      // Music starts at the first touch. A line fails, so that its subtitle shows.
      if (error.name === 'NotAllowedError' && element.loop) {
        for (const eventName of ACTIVATION_EVENTS) {
          addEventListener(eventName, () => play(onEnd), {
            capture: true,
            signal,
          });
        }
      } else if (!signal.aborted) {
        onEnd?.(false);
      }
    });
  }

  function pause() {
    playRequest.abort();
    element.pause();
  }

  return {
    play,
    pause,
    stop() {
      pause();
      element.currentTime = 0;
    },
    setGain(gain) {
      element.volume = gain;
    },
    enableLooping() {
      element.loop = true;
    },
    release() {
      pause();
      const objectUrl = element.src;
      element.removeAttribute('src');
      element.load();
      URL.revokeObjectURL(objectUrl);
    },
  };
}

export function createBrowserAudio(): AudioBackend {
  return {
    async loadClip(clipName) {
      const loadUrl = URL_LOADER_BY_PATH[`../assets/audio/${clipName}.mp3`];
      if (!loadUrl) {
        throw new Error(`Clip "${clipName}" is not in assets/audio.`);
      }
      // Fetched whole, so that releasing a player aborts no request.
      const response = await fetch(await loadUrl());
      const element = new Audio(URL.createObjectURL(await response.blob()));
      await new Promise((resolve, reject) => {
        element.addEventListener('canplaythrough', resolve, {once: true});
        element.addEventListener('error', reject, {once: true});
      });
      return createClipPlayer(element);
    },
  };
}
