import type {AudioBackend} from '../src/types/audio';

export function createBrowserAudio(): AudioBackend {
  return {
    loadClip: clipName =>
      Promise.reject(new Error(`Clip "${clipName}" is not bundled.`)),
  };
}
