import type {AudioBackend, ClipPlayer, MusicTrack} from '../types/audio';
import {getMusicClipName} from './clipNames';

const DUCKED_LEVEL = 0.35;
const RAMP_INTERVAL_MS = 40;
const ATTACK_STEP = 0.2;
// The slow release keeps the music down between two lines of a dialogue.
const RELEASE_STEP = 0.03;

interface TrackPlayback {
  track: MusicTrack;
  player: ClipPlayer | null;
}

/** Loops one track at a time. */
export function createMusicChannel(backend: AudioBackend) {
  let currentPlayback: TrackPlayback | null = null;
  let gain = 1;
  let isSuspended = false;
  let level = 1;
  let targetLevel = 1;
  let rampTimeout: ReturnType<typeof setTimeout> | undefined;

  function applyGain() {
    currentPlayback?.player?.setGain(gain * level);
  }

  function applyPlayState() {
    if (isSuspended || gain === 0) {
      currentPlayback?.player?.pause();
    } else {
      currentPlayback?.player?.play();
    }
  }

  function advanceRamp() {
    clearTimeout(rampTimeout);
    level =
      level > targetLevel
        ? Math.max(targetLevel, level - ATTACK_STEP)
        : Math.min(targetLevel, level + RELEASE_STEP);
    applyGain();
    if (level !== targetLevel) {
      rampTimeout = setTimeout(advanceRamp, RAMP_INTERVAL_MS);
    }
  }

  function handleLoad(playback: TrackPlayback, player: ClipPlayer) {
    if (playback !== currentPlayback) {
      player.release();
      return;
    }
    playback.player = player;
    player.enableLooping();
    applyGain();
    applyPlayState();
  }

  function handleLoadFailure(playback: TrackPlayback) {
    // Clearing the playback lets the next request for this track load it again.
    if (playback === currentPlayback) {
      currentPlayback = null;
    }
  }

  return {
    playTrack(track: MusicTrack) {
      if (track === currentPlayback?.track) {
        return;
      }
      currentPlayback?.player?.release();
      const playback: TrackPlayback = {track, player: null};
      currentPlayback = playback;
      backend.loadClip(getMusicClipName(track)).then(
        player => handleLoad(playback, player),
        () => handleLoadFailure(playback),
      );
    },
    setDucked(isDucked: boolean) {
      const nextLevel = isDucked ? DUCKED_LEVEL : 1;
      if (nextLevel !== targetLevel) {
        targetLevel = nextLevel;
        advanceRamp();
      }
    },
    setGain(nextGain: number) {
      const isMuteToggled = (nextGain === 0) !== (gain === 0);
      gain = nextGain;
      applyGain();
      if (isMuteToggled) {
        applyPlayState();
      }
    },
    setSuspended(nextIsSuspended: boolean) {
      isSuspended = nextIsSuspended;
      // Applied even without a change: iOS pauses players itself during a call.
      applyPlayState();
    },
  };
}
