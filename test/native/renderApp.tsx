import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createSampleSave} from '../../dev/sampleSaves';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createTestServices} from '../fakes/testServices';

const LAYOUT_EVENT = {
  nativeEvent: {layout: {x: 0, y: 0, width: 700, height: 500}},
};

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The test renderer has no layout pass, so every measured view is given one size. */
function emitLayout() {
  const measuredViews = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  act(() => measuredViews.forEach(view => view.props.onLayout(LAYOUT_EVENT)));
}

export async function pressElement(testID: string) {
  const [element] = await screen.findAllByTestId(testID);
  fireEvent.press(element, {nativeEvent: {}});
  await advanceTime(0);
  emitLayout();
}

export async function renderOnMap(
  serviceOverrides = {},
  sampleName = 'all-open',
) {
  const storage = createMemoryStorage(createSampleSave(sampleName));
  const services = createTestServices({storage, ...serviceOverrides});
  render(<App services={services} />);
  await pressElement('profile-card');
  return services;
}

export async function renderInRound(unitId: number, serviceOverrides = {}) {
  const services = await renderOnMap(serviceOverrides);
  await pressElement(`unit-${unitId}`);
  await pressElement('play');
  return services;
}
