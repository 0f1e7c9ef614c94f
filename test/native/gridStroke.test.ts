import {act, renderHook} from '@testing-library/react-native';
import {useGridStroke} from '../../src/hooks/useGridStroke';

// The gesture is its configuration, so that a test can call the callbacks in any order.
jest.mock('react-native-gesture-handler', () => ({
  usePanGesture: config => config,
}));

const BOARD = {
  draft: 'empty',
  marking: null,
  width: 300,
  height: 300,
  isLocked: false,
};

const TOUCH_EVENT = {
  changedTouches: [{id: 0, x: 25, y: 25}],
  numberOfTouches: 1,
};

const EVENTS = {
  begin: ({gesture}) => gesture.onTouchesDown(TOUCH_EVENT),
  touchesUp: ({gesture}) => gesture.onTouchesUp(TOUCH_EVENT),
  fail: ({gesture}) => gesture.onFinalize({canceled: true}),
  press: ({handlePress}) =>
    handlePress({x: 0, y: 0}, {nativeEvent: {touches: []}}),
};

function playEvents(eventNames: string) {
  const onCommit = jest.fn();
  const {result} = renderHook(() =>
    useGridStroke({
      board: BOARD,
      cellSize: 50,
      startStroke: () => ({
        addSample: jest.fn(),
        getPreview: () => 'previewed',
        finishStroke: () => 'tapped',
      }),
      applyTap: () => 'tapped',
      onCommit,
    }),
  );
  for (const eventName of eventNames.split(' ')) {
    act(() => {
      EVENTS[eventName](result.current);
      jest.runAllTicks();
    });
  }
  return {
    previewDraft: result.current.previewDraft,
    commits: onCommit.mock.calls.flat(),
  };
}

test('a landing finger shows a preview and commits nothing', () => {
  expect(playEvents('begin')).toEqual({
    previewDraft: 'previewed',
    commits: [],
  });
});

test('a touch that the system cancels leaves nothing', () => {
  expect(playEvents('begin fail')).toEqual({
    previewDraft: null,
    commits: [],
  });
});

// The gesture and the Pressable reach the JS thread by separate queues.
test.each([
  'begin touchesUp fail press',
  'begin touchesUp press fail',
  'begin press touchesUp fail',
  'begin fail touchesUp press',
  'begin touchesUp fail',
  'press',
])('the events "%s" commit one tap', eventNames => {
  expect(playEvents(eventNames)).toEqual({
    previewDraft: null,
    commits: ['tapped'],
  });
});
