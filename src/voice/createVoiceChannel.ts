import type {
  AudioBackend,
  ClipPlayer,
  LineRequest,
  PlaybackResult,
  VoiceClip,
} from '../types/audio';

const LOAD_TIMEOUT_MS = 3000;
const END_TIMEOUT_MARGIN_MS = 2000;
// Clips are trimmed, so without a gap one speaker would cut in on another.
const LINE_GAP_MS = 350;

/** One run of a request. A request runs again after the app was suspended. */
interface Playback {
  request: LineRequest;
  phase: 'loading' | 'playing' | 'ending' | 'disposed';
  player: ClipPlayer | null;
  timeout?: ReturnType<typeof setTimeout>;
}

function replaceTimeout(
  playback: Playback,
  delayMs: number,
  onTimeout: () => void,
) {
  clearTimeout(playback.timeout);
  playback.timeout = setTimeout(onTimeout, delayMs);
}

function releasePlayer(playback: Playback) {
  playback.player?.release();
  playback.player = null;
}

/** Plays one line at a time, and ends every line whatever its player does. */
export function createVoiceChannel(
  backend: AudioBackend,
  onAudibleChange: (isAudible: boolean) => void,
) {
  let currentRequest: LineRequest | null = null;
  let currentPlayback: Playback | null = null;
  let gain = 1;
  let isSuspended = false;

  function reportAudibility() {
    onAudibleChange(currentPlayback?.phase === 'playing' && gain > 0);
  }

  function disposePlayback() {
    if (currentPlayback) {
      currentPlayback.phase = 'disposed';
      clearTimeout(currentPlayback.timeout);
      releasePlayer(currentPlayback);
      currentPlayback = null;
      reportAudibility();
    }
  }

  function endRequest(request: LineRequest, result: PlaybackResult) {
    if (request === currentRequest) {
      currentRequest = null;
      disposePlayback();
      request.onEnd(result);
    }
  }

  function endAfterDelay(
    playback: Playback,
    delayMs: number,
    result: PlaybackResult,
  ) {
    playback.phase = 'ending';
    releasePlayer(playback);
    reportAudibility();
    replaceTimeout(playback, delayMs, () =>
      endRequest(playback.request, result),
    );
  }

  function handleFailure(playback: Playback) {
    if (playback.phase === 'loading' || playback.phase === 'playing') {
      endAfterDelay(playback, playback.request.readingTimeMs, 'failed');
      playback.request.onClipFailure();
    }
  }

  function handleCompletion(playback: Playback, clip: VoiceClip) {
    if (playback.phase !== 'playing') {
      return;
    }
    const remainingReadingMs =
      gain === 0 ? playback.request.readingTimeMs - clip.durationMs : 0;
    endAfterDelay(
      playback,
      Math.max(LINE_GAP_MS, remainingReadingMs),
      'finished',
    );
  }

  function handleLoad(playback: Playback, clip: VoiceClip, player: ClipPlayer) {
    if (playback.phase !== 'loading') {
      player.release();
      return;
    }
    playback.phase = 'playing';
    playback.player = player;
    reportAudibility();
    // The first intro cannot be skipped, so a missing end event would trap the child.
    replaceTimeout(playback, clip.durationMs + END_TIMEOUT_MARGIN_MS, () =>
      endRequest(playback.request, 'failed'),
    );
    player.setGain(gain);
    player.play(isSuccess =>
      isSuccess ? handleCompletion(playback, clip) : handleFailure(playback),
    );
  }

  function startPlayback(request: LineRequest) {
    const playback: Playback = {request, phase: 'loading', player: null};
    currentPlayback = playback;
    const {clip} = request;
    if (!clip) {
      handleFailure(playback);
      return;
    }
    replaceTimeout(playback, LOAD_TIMEOUT_MS, () => handleFailure(playback));
    backend
      .loadClip(clip.name)
      .then(player => handleLoad(playback, clip, player))
      .catch(() => handleFailure(playback));
  }

  return {
    playLine(request: LineRequest) {
      // A loop, because an `onEnd` listener may itself start a line.
      while (currentRequest) {
        endRequest(currentRequest, 'stopped');
      }
      currentRequest = request;
      if (!isSuspended) {
        startPlayback(request);
      }
      return () => endRequest(request, 'stopped');
    },
    setGain(nextGain: number) {
      gain = nextGain;
      currentPlayback?.player?.setGain(gain);
      reportAudibility();
    },
    setSuspended(nextIsSuspended: boolean) {
      isSuspended = nextIsSuspended;
      if (isSuspended) {
        disposePlayback();
      } else if (currentRequest && !currentPlayback) {
        startPlayback(currentRequest);
      }
    },
  };
}
