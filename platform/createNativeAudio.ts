import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {AudioBackend, ClipPlayer} from '../src/types/audio';

const INFINITE_LOOP_COUNT = -1;
const MIN_PLAYED_FRACTION = 0.5;

function createClipPlayer(sound: Sound): ClipPlayer {
  return {
    play(onEnd) {
      const startTimeMs = Date.now();
      sound.play(isSuccess => {
        // Android reports a playback error as a success, only too early.
        const playedSeconds = (Date.now() - startTimeMs) / 1000;
        onEnd?.(
          isSuccess &&
            playedSeconds >= sound.getDuration() * MIN_PLAYED_FRACTION,
        );
      });
    },
    pause: () => sound.pause(),
    stop: () => sound.stop(),
    setGain: gain => sound.setVolume(gain),
    enableLooping: () => sound.setNumberOfLoops(INFINITE_LOOP_COUNT),
    release: () => sound.release(),
  };
}

export function createNativeAudio(): AudioBackend {
  // Without mixing, the Android module restarts a player whenever audio focus
  // returns, even in the background. With it, the iOS module adds a Bluetooth
  // option that is valid only for recording categories.
  Sound.setCategory('Playback', Platform.OS === 'android');

  return {
    // A Sound ignores volume, looping and release until it has loaded.
    loadClip: clipName =>
      new Promise((resolve, reject) => {
        const sound = new Sound(`${clipName}.mp3`, Sound.MAIN_BUNDLE, error => {
          if (error) {
            reject(new Error(`Cannot load clip "${clipName}".`));
          } else {
            resolve(createClipPlayer(sound));
          }
        });
      }),
  };
}
