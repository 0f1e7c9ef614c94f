type LoadCallback = (error: object | null, props?: {duration: number}) => void;

interface NativePlayer {
  isPlaying: boolean;
  isLooping: boolean;
  volume: number;
  onEnd?(isSuccess: boolean): void;
}

export const NATIVE_CLIP_DURATION_MS = 2000;

/**
 * Stands in for the Kotlin and Objective-C halves of react-native-sound 0.13,
 * under the library's own JavaScript.
 */
export function createNativeSoundModule(bundledPaths: string[]) {
  const players = new Map<number, NativePlayer>();

  function updatePlayer(key: number, changes: Partial<NativePlayer>) {
    Object.assign(players.get(key) ?? {}, changes);
  }

  // Neither pausing nor stopping calls the end callback.
  function stopPlayer(key: number, callback: () => void) {
    updatePlayer(key, {isPlaying: false});
    callback();
  }

  return {
    players,
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({MainBundlePath: '/bundle'}),
    setCategory: jest.fn(),
    prepare(
      filePath: string,
      key: number,
      _options: object,
      callback: LoadCallback,
    ) {
      Promise.resolve().then(() => {
        if (!bundledPaths.includes(filePath)) {
          callback({code: -1, message: 'resource not found'});
          return;
        }
        players.set(key, {isPlaying: false, isLooping: false, volume: 1});
        callback(null, {duration: NATIVE_CLIP_DURATION_MS / 1000});
      });
    },
    play(key: number, onEnd: NativePlayer['onEnd']) {
      // Android drops the callback of a player that is already playing.
      if (!players.get(key)?.isPlaying) {
        updatePlayer(key, {isPlaying: true, onEnd});
      }
    },
    pause: stopPlayer,
    stop: stopPlayer,
    release: (key: number) => players.delete(key),
    setVolume: (key: number, volume: number) => updatePlayer(key, {volume}),
    setLooping: (key: number, isLooping: boolean) =>
      updatePlayer(key, {isLooping}),
    setNumberOfLoops: (key: number, loopCount: number) =>
      updatePlayer(key, {isLooping: loopCount < 0}),
  };
}
