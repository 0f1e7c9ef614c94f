import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler} from 'react-native';
import {App} from '../../App';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createTestServices} from '../fakes/testServices';
import {
  advanceTime,
  pressElement,
  renderInRound,
  renderOnMap,
} from './renderApp';

function emitAppState(appState) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

test('a fresh install renders the picker', async () => {
  render(<App services={createTestServices()} />);
  expect(await screen.findByTestId('profile-add')).toBeOnTheScreen();
});

test('an unreadable save offers to try again', async () => {
  const storage = createMemoryStorage();
  storage.shouldFail = () => true;
  render(<App services={createTestServices({storage})} />);
  await screen.findByTestId('error-load');
  storage.shouldFail = () => false;
  await pressElement('error-recover');
  expect(await screen.findByTestId('screen-picker')).toBeOnTheScreen();
});

test('a failed save shows the toast and play continues', async () => {
  const {storage} = await renderOnMap({
    deviceLocale: {languageCodes: ['en'], regionCode: 'GB'},
  });
  storage.shouldFail = () => true;
  await pressElement('unit-1');
  await pressElement('play');
  expect(screen.getByText('Progress could not be saved')).toBeOnTheScreen();
  expect(screen.getByTestId('question')).toBeOnTheScreen();
});

test('a rendering error leads back to the map with the progress intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderInRound(1, {
    subscribeToHardwareKeys() {
      throw new Error('Simulated failure in an effect.');
    },
  });
  await pressElement('error-recover');
  expect(screen.getByTestId('unit-23')).toBeEnabled();
});

test('a round keeps the screen awake', async () => {
  const {setKeepAwake} = await renderInRound(1, {setKeepAwake: jest.fn()});
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
});

test('three idle minutes pause the round and release the screen', async () => {
  const {setKeepAwake} = await renderInRound(1, {setKeepAwake: jest.fn()});
  await advanceTime(180_000);
  expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a touch restarts the idle timeout', async () => {
  await renderInRound(1);
  await advanceTime(170_000);
  fireEvent(screen.getByTestId('screen-activity'), 'touchStart');
  await advanceTime(170_000);
  expect(screen.queryByTestId('pause-menu')).toBeNull();
});

test("Android's Back button pauses a round", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderInRound(1);
  act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
  expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
});

test('a round cannot be left by swiping back', async () => {
  await renderInRound(1);
  expect(screen.UNSAFE_queryAllByProps({gestureEnabled: false})).not.toEqual(
    [],
  );
  expect(screen.UNSAFE_queryAllByProps({gestureEnabled: true})).toEqual([]);
});

test.each([
  ['inactive', 'question'],
  ['background', 'round-abandoned'],
])('after the app state "%s" a round shows %s', async (appState, testID) => {
  await renderInRound(1);
  emitAppState(appState);
  expect(screen.getByTestId(testID)).toBeOnTheScreen();
});

test('a verdict is announced to screen readers', async () => {
  await renderInRound(1);
  await pressElement('key-9');
  await pressElement('key-7');
  await pressElement('check');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Δοκίμασε ξανά\. ./),
  );
});

test('two queued presses of Check cost one try', async () => {
  await renderInRound(3);
  for (const testID of ['key-0', 'key-0', 'key-0', 'key-9', 'check', 'check']) {
    await pressElement(testID);
  }
  expect(screen.getByTestId('tries')).toHaveAccessibleName(/^1 /);
});

test('a button acts again at once after another button', async () => {
  await renderOnMap();
  for (const testID of ['logbook-open', 'back', 'logbook-open']) {
    await pressElement(testID);
  }
  expect(screen.getByTestId('screen-logbook')).toBeOnTheScreen();
});
