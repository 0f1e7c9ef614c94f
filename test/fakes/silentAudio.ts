import type {AudioBackend} from '../../src/types/audio';

export function createSilentAudio(): AudioBackend {
  return {
    loadClip: async () => ({play() {}, release() {}}),
  };
}
