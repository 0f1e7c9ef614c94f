import type {AudioBackend, AudioController} from '../types/audio';

export function createAudioController(backend: AudioBackend): AudioController {
  return {
    playLine(key, language, onEnd) {
      backend.loadClip(`${language}_${key}`).catch(() => onEnd('failed'));
    },
    stopLine() {},
    playMusic() {},
    playEffect() {},
  };
}
