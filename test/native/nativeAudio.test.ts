import type {AudioBackend} from '../../src/types/audio';
import {createAudioController} from '../../src/voice/createAudioController';
import {
  createNativeSoundModule,
  NATIVE_CLIP_DURATION_MS,
} from '../fakes/nativeSoundModule';

jest.useFakeTimers();

describe.each([
  ['android', 'el_line', true],
  ['ios', '/bundle/el_line.mp3', false],
])('the audio adapter on %s', (platformName, bundledPath, isMixing) => {
  function setUpAdapter() {
    // The library reads the platform and its native module when it is imported.
    jest.resetModules();
    const nativeModule = createNativeSoundModule([bundledPath]);
    const {NativeModules, Platform} = require('react-native');
    Platform.OS = platformName;
    NativeModules.RNSound = nativeModule;
    const backend: AudioBackend =
      require('../../platform/createNativeAudio').createNativeAudio();
    return {backend, nativeModule};
  }

  async function startPlayer() {
    const {backend, nativeModule} = setUpAdapter();
    const player = await backend.loadClip('el_line');
    const onEnd = jest.fn();
    player.play(onEnd);
    const [nativePlayer] = nativeModule.players.values();
    return {nativePlayer, onEnd, player};
  }

  it('uses the Playback category', () => {
    expect(setUpAdapter().nativeModule.setCategory).toHaveBeenCalledWith(
      'Playback',
      isMixing,
    );
  });

  it('rejects a clip that is not bundled', async () => {
    await expect(setUpAdapter().backend.loadClip('el_other')).rejects.toThrow(
      'el_other',
    );
  });

  it('reports the end of a clip', async () => {
    const {nativePlayer, onEnd} = await startPlayer();
    jest.advanceTimersByTime(NATIVE_CLIP_DURATION_MS);
    nativePlayer.onEnd?.(true);
    expect(onEnd.mock.calls).toEqual([[true]]);
  });

  it('treats an immediate success as a failure', async () => {
    const {nativePlayer, onEnd} = await startPlayer();
    nativePlayer.onEnd?.(true);
    expect(onEnd.mock.calls).toEqual([[false]]);
  });

  it('passes gain and looping to the native player', async () => {
    const {nativePlayer, player} = await startPlayer();
    player.setGain(0.25);
    player.enableLooping();
    expect(nativePlayer).toMatchObject({volume: 0.25, isLooping: true});
  });

  it('leaves no native player after 200 lines that were replaced while loading', async () => {
    const {backend, nativeModule} = setUpAdapter();
    const controller = createAudioController(backend);
    const onEnd = jest.fn();
    for (let index = 0; index < 200; index++) {
      controller.playLine({
        clip: {name: 'el_line', durationMs: NATIVE_CLIP_DURATION_MS},
        readingTimeMs: 0,
        onClipFailure() {},
        onEnd,
      });
    }
    await jest.runAllTimersAsync();
    expect(onEnd).toHaveBeenCalledTimes(200);
    expect(nativeModule.players.size).toBe(0);
  });
});
