import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {ScenePlayer} from '../../src/components/story/ScenePlayer';
import type {SceneId} from '../../src/types/story';
import {createTestServices} from '../fakes/testServices';

const MAX_SCENE_DURATION_MS = 150_000;
const TIME_STEP_MS = 500;

beforeEach(() => jest.useFakeTimers());

async function renderPlayer(sceneId: SceneId) {
  const onEnd = jest.fn();
  render(
    <AppProviders services={createTestServices()}>
      <ScenePlayer sceneId={sceneId} canSkip onEnd={onEnd} />
    </AppProviders>,
  );
  await screen.findByTestId('subtitle');
  return onEnd;
}

/** Advances in steps, because each line starts its timeout only after a render. */
async function advancePastScene() {
  for (let timeMs = 0; timeMs < MAX_SCENE_DURATION_MS; timeMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

// Together these scenes hold every kind of shot.
test.each<SceneId>(['intro', 'before1', 'after5', 'encourage1', 'finale'])(
  '%s plays to its end without a tap',
  async sceneId => {
    const onEnd = await renderPlayer(sceneId);
    await advancePastScene();
    expect(onEnd).toHaveBeenCalledTimes(1);
  },
);

test('a skipped scene does not end a second time', async () => {
  const onEnd = await renderPlayer('after1');
  fireEvent.press(screen.getByTestId('scene-skip'), {nativeEvent: {}});
  expect(onEnd).toHaveBeenCalledTimes(1);
  await advancePastScene();
  expect(onEnd).toHaveBeenCalledTimes(1);
});
