import type {AudioBackend} from '../src/types/audio';

export function createNativeAudio(): AudioBackend {
  return {
    loadClip: clipName =>
      Promise.reject(new Error(`Clip "${clipName}" is not bundled.`)),
  };
}
