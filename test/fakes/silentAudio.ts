import type {AudioBackend} from '../../src/types/audio';

/** Every clip loads and stays silent. No clip reports its end. */
export function createSilentAudio(): AudioBackend {
  return {
    loadClip: async () => ({
      play() {},
      pause() {},
      stop() {},
      setGain() {},
      enableLooping() {},
      release() {},
    }),
  };
}
