import {NativeEventEmitter, NativeModules} from 'react-native';

export function subscribeToHardwareKeys(listener: (keyName: string) => void) {
  // The module exists on iOS only. On Android, MainActivity emits the event.
  const emitter = new NativeEventEmitter<{hardwareKeyDown: [string]}>(
    NativeModules.HardwareKeys,
  );
  const subscription = emitter.addListener('hardwareKeyDown', listener);
  return () => subscription.remove();
}
