import type {AudioBackend, AudioController} from '../types/audio';
import {createEffectChannel} from './createEffectChannel';
import {createMusicChannel} from './createMusicChannel';
import {createVoiceChannel} from './createVoiceChannel';

/** Squared, so that equal slider steps sound about equally large. */
function convertVolumeToGain(volume: number): number {
  return (volume / 100) ** 2;
}

export function createAudioController(backend: AudioBackend): AudioController {
  const effects = createEffectChannel(backend);
  const music = createMusicChannel(backend);
  const voice = createVoiceChannel(backend, music.setDucked);

  return {
    playLine: voice.playLine,
    playMusic: music.playTrack,
    playEffect: effects.playEffect,
    setMusicVolume(volume) {
      music.setGain(convertVolumeToGain(volume));
    },
    setVoiceVolume(volume) {
      voice.setGain(convertVolumeToGain(volume));
      effects.setGain(convertVolumeToGain(volume));
    },
    setSuspended(isSuspended) {
      effects.setSuspended(isSuspended);
      music.setSuspended(isSuspended);
      voice.setSuspended(isSuspended);
    },
  };
}
