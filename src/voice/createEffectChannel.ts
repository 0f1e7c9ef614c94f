import type {AudioBackend, ClipPlayer, EffectId} from '../types/audio';
import {getEffectClipName} from './clipNames';

const EFFECT_IDS: EffectId[] = [
  'key',
  'snap',
  'right',
  'retry',
  'star',
  'unlock',
];

/** Keeps every effect loaded, because a late effect is worse than none. */
export function createEffectChannel(backend: AudioBackend) {
  const players = new Map<EffectId, ClipPlayer>();
  let gain = 1;
  let isSuspended = false;

  for (const effectId of EFFECT_IDS) {
    backend.loadClip(getEffectClipName(effectId)).then(
      player => players.set(effectId, player),
      // An effect only repeats what the screen shows, so it may stay silent.
      () => {},
    );
  }

  return {
    playEffect(effectId: EffectId) {
      const player = players.get(effectId);
      if (player && gain > 0 && !isSuspended) {
        player.stop();
        player.setGain(gain);
        player.play();
      }
    },
    setGain(nextGain: number) {
      gain = nextGain;
    },
    setSuspended(nextIsSuspended: boolean) {
      isSuspended = nextIsSuspended;
      if (isSuspended) {
        players.forEach(player => player.stop());
      }
    },
  };
}
