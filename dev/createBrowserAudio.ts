import type {AudioBackend, ClipPlayer} from '../src/types/audio';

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

/** Runs each call in a later task, in order: the phone's player does its work off the JS thread. */
function deferCalls(player: ClipPlayer): ClipPlayer {
  return {
    play: onEnd => setTimeout(player.play, 0, onEnd),
    pause: () => setTimeout(player.pause),
    stop: () => setTimeout(player.stop),
    setGain: gain => setTimeout(player.setGain, 0, gain),
    enableLooping: () => setTimeout(player.enableLooping),
    release: () => setTimeout(player.release),
  };
}

export function createBrowserAudio(): AudioBackend {
  return {
    async loadClip(clipName) {
      await new Promise(resolve => setTimeout(resolve));
      // Fetched whole, so that releasing a player aborts no request.
      const response = await fetch(`./${clipName}.mp3`);
      const element = new Audio(URL.createObjectURL(await response.blob()));
      await new Promise((resolve, reject) => {
        element.addEventListener('canplaythrough', resolve, {once: true});
        element.addEventListener('error', reject, {once: true});
      });
      return deferCalls(createClipPlayer(element));
    },
  };
}
