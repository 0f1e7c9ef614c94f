import {DeviceEventEmitter, NativeModules} from 'react-native';
import {subscribeToHardwareKeys} from '../../platform/hardwareKeys';

beforeEach(() => {
  NativeModules.HardwareKeys = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
});

test('a listener receives key names until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToHardwareKeys(listener);
  DeviceEventEmitter.emit('hardwareKeyDown', '7');
  unsubscribe();
  DeviceEventEmitter.emit('hardwareKeyDown', '8');
  expect(listener.mock.calls).toEqual([['7']]);
});

test('subscribing starts the iOS module', () => {
  subscribeToHardwareKeys(() => {});
  expect(NativeModules.HardwareKeys.addListener).toHaveBeenCalledWith(
    'hardwareKeyDown',
  );
});
