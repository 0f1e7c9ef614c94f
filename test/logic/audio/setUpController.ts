import {createAudioController} from '../../../src/voice/createAudioController';
import {createManualAudio} from '../../fakes/manualAudio';

export const CLIP_DURATION_MS = 3000;
export const READING_TIME_MS = 6000;

export function setUpController() {
  const backend = createManualAudio();
  const controller = createAudioController(backend);

  function requestLine(name: string | null = 'el_line') {
    const onEnd = jest.fn();
    const onClipFailure = jest.fn();
    const stopLine = controller.playLine({
      clip: name === null ? null : {name, durationMs: CLIP_DURATION_MS},
      readingTimeMs: READING_TIME_MS,
      onClipFailure,
      onEnd,
    });
    return {onEnd, onClipFailure, stopLine};
  }

  async function startLine(name = 'el_line') {
    const line = requestLine(name);
    const clip = backend.getLastClip(name);
    await clip.finishLoading();
    return {...line, clip};
  }

  async function startMusic() {
    controller.playMusic('menu');
    const clip = backend.getLastClip('music_menu');
    await clip.finishLoading();
    return clip;
  }

  return {backend, controller, requestLine, startLine, startMusic};
}
