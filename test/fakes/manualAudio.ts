import type {AudioBackend, ClipPlayer} from '../../src/types/audio';

interface ManualClip {
  name: string;
  state: 'loading' | 'failed' | 'paused' | 'playing' | 'released';
  gain: number;
  isLooping: boolean;
  playCount: number;
  /** Both resolve once the code under test has handled the outcome. */
  finishLoading(): Promise<void>;
  failLoading(): Promise<void>;
  /** Calls the last end listener, even after release, as a late native event would. */
  reportEnd(isSuccess: boolean): void;
}

interface ManualAudio extends AudioBackend {
  clips: ManualClip[];
  getLastClip(namePrefix: string): ManualClip;
  listPlayingNames(): string[];
}

async function flushMicrotasks() {
  for (let index = 0; index < 5; index++) {
    await Promise.resolve();
  }
}

function createManualClip(
  name: string,
  resolve: (player: ClipPlayer) => void,
  reject: (error: Error) => void,
): ManualClip {
  let endListener: ((isSuccess: boolean) => void) | undefined;

  function updateClip(changes: Partial<ManualClip>) {
    if (clip.state === 'released') {
      throw new Error(`Player "${name}" was used after release.`);
    }
    Object.assign(clip, changes);
  }

  const player: ClipPlayer = {
    play(onEnd) {
      endListener = onEnd;
      updateClip({state: 'playing', playCount: clip.playCount + 1});
    },
    pause: () => updateClip({state: 'paused'}),
    stop: () => updateClip({state: 'paused'}),
    setGain: gain => updateClip({gain}),
    enableLooping: () => updateClip({isLooping: true}),
    release: () => updateClip({state: 'released'}),
  };

  const clip: ManualClip = {
    name,
    state: 'loading',
    gain: 1,
    isLooping: false,
    playCount: 0,
    finishLoading() {
      clip.state = 'paused';
      resolve(player);
      return flushMicrotasks();
    },
    failLoading() {
      clip.state = 'failed';
      reject(new Error(`Simulated load failure for clip "${name}".`));
      return flushMicrotasks();
    },
    reportEnd(isSuccess) {
      if (clip.state === 'playing') {
        clip.state = 'paused';
      }
      endListener?.(isSuccess);
    },
  };
  return clip;
}

/** A backend whose clips load, fail and end only when a test says so. */
export function createManualAudio(): ManualAudio {
  const clips: ManualClip[] = [];
  return {
    clips,
    loadClip: name =>
      new Promise((resolve, reject) => {
        clips.push(createManualClip(name, resolve, reject));
      }),
    getLastClip(namePrefix) {
      const clip = clips.filter(({name}) => name.startsWith(namePrefix)).pop();
      if (!clip) {
        throw new Error(`No requested clip starts with "${namePrefix}".`);
      }
      return clip;
    },
    listPlayingNames: () =>
      clips.filter(clip => clip.state === 'playing').map(clip => clip.name),
  };
}
