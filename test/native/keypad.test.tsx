import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keypad} from '../../src/components/game/Keypad';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {createTestServices} from '../fakes/testServices';

const KEY_TAG = 10;
const OTHER_TAG = 20;

function createTouchEvent(...touchTargets) {
  const touches = touchTargets.map(target => ({target}));
  return {nativeEvent: {target: KEY_TAG, touches}};
}

function renderKey() {
  const onKey = jest.fn();
  render(
    <AppProviders services={createTestServices()}>
      <Keypad onKey={onKey} />
    </AppProviders>,
  );
  return {key: screen.getByTestId('key-7'), onKey};
}

test('a key types when the finger lands', () => {
  const {key, onKey} = renderKey();
  fireEvent(key, 'touchStart', createTouchEvent(KEY_TAG));
  expect(onKey.mock.calls).toEqual([['7']]);
});

test('a key does not type again when the finger lifts', () => {
  const {key, onKey} = renderKey();
  fireEvent(key, 'touchStart', createTouchEvent(KEY_TAG));
  fireEvent.press(key, createTouchEvent());
  expect(onKey).toHaveBeenCalledTimes(1);
});

test('a key types while another finger holds another target', () => {
  const {key, onKey} = renderKey();
  fireEvent(key, 'touchStart', createTouchEvent(OTHER_TAG, KEY_TAG));
  expect(onKey.mock.calls).toEqual([['7']]);
});

test('a second finger that Android reports to a held key does not repeat it', () => {
  const {key, onKey} = renderKey();
  fireEvent(key, 'touchStart', createTouchEvent(KEY_TAG));
  fireEvent(key, 'touchStart', createTouchEvent(KEY_TAG, KEY_TAG));
  expect(onKey).toHaveBeenCalledTimes(1);
});

test("a screen reader's click types", () => {
  const {key, onKey} = renderKey();
  fireEvent.press(key, {nativeEvent: {}});
  expect(onKey.mock.calls).toEqual([['7']]);
});
