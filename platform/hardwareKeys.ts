import {DeviceEventEmitter} from 'react-native';

const HARDWARE_KEY_EVENT = 'hardwareKeyDown';

export function subscribeToHardwareKeys(listener: (keyName: string) => void) {
  const subscription = DeviceEventEmitter.addListener(
    HARDWARE_KEY_EVENT,
    listener,
  );
  return () => subscription.remove();
}
