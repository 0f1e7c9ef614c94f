import {act, fireEvent, screen} from '@testing-library/react-native';
import {MapTrail} from '../../src/components/adventure/map/MapTrail';
import {Workspace} from '../../src/components/game/Workspace';
import {advanceTime, pressElement, renderInRound} from './renderApp';

async function typeRightAnswer() {
  const [left, right] = screen
    .getByTestId('question')
    .props['aria-label'].match(/\d+/g);
  for (const digit of String(left * right)) {
    await pressElement(`key-${digit}`);
  }
}

test('a queued second touch on Check does not act as Next', async () => {
  await renderInRound(1);
  await typeRightAnswer();
  const button = screen.getByTestId('check');
  fireEvent.press(button, {nativeEvent: {touches: []}});
  fireEvent.press(button, {nativeEvent: {touches: []}});
  expect(screen.getByTestId('cheer')).toBeOnTheScreen();
});

test('a solved board is locked', async () => {
  await renderInRound(1);
  await typeRightAnswer();
  await pressElement('check');
  expect(screen.getByTestId(/^box-/)).toBeDisabled();
});

test('a key press does not render the workspace around the board', async () => {
  await renderInRound(1);
  const {props} = screen.UNSAFE_getByType(Workspace);
  await pressElement('key-4');
  expect(screen.UNSAFE_getByType(Workspace).props === props).toBe(true);
});

test('a verdict does not render the map under the round', async () => {
  await renderInRound(1);
  const getTrailProps = () =>
    screen.UNSAFE_getByType(MapTrail.type).children[0].props;
  const props = getTrailProps();
  await typeRightAnswer();
  await pressElement('check');
  expect(getTrailProps() === props).toBe(true);
});

test('a hardware key restarts the idle timeout', async () => {
  const subscribeToHardwareKeys = jest.fn(() => () => {});
  await renderInRound(1, {subscribeToHardwareKeys});
  await advanceTime(170_000);
  act(() => {
    subscribeToHardwareKeys.mock.lastCall[0]('4');
  });
  await advanceTime(170_000);
  expect(screen.queryByTestId('pause-menu')).toBeNull();
});
