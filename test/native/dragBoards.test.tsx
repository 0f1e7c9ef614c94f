import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {DragSurface} from '../../src/components/game/boards/drag/DragSurface';
import {StatusBadge} from '../../src/components/game/boards/drag/StatusBadge';
import {GestureDemo} from '../../src/components/game/GestureDemo';
import {getRules} from '../../src/engine/gameRules';
import {solveMatch} from '../../src/engine/match/quantities';
import {getMosaic} from '../../src/engine/tiling/mosaic';
import {placeTiles} from '../../src/engine/tiling/placements';
import {createTilingQuestion} from '../../src/engine/tiling/tilingGenerators';
import {listTilingSteps} from '../../src/engine/tiling/tilingSteps';
import type {UnitId} from '../../src/types/unit';
import {generateQuestions} from '../logic/support/rounds';
import {pressElement} from './renderApp';
import {PlayableBoard, renderBoard} from './renderBoard';

function renderFirstUse(unitId: UnitId) {
  return renderBoard({
    question: generateQuestions(unitId, 1)[0],
    isFirstUse: true,
  });
}

function queryDemo() {
  return screen.queryByTestId('gesture-demo', {includeHiddenElements: true});
}

function findIndexAt(testID: string, {x, y}) {
  return screen.getAllByTestId(testID).findIndex(({props}) => {
    const {left, top, width, height} = StyleSheet.flatten(props.style);
    return x > left && x < left + width && y > top && y < top + height;
  });
}

beforeEach(() => jest.useFakeTimers());

const ONE_TOUCH = {nativeEvent: {touches: [{}]}};
const TWO_TOUCHES = {nativeEvent: {touches: [{}, {}]}};
const RELEASE = {nativeEvent: {touches: []}};

function getFirstByTestID(testID: string) {
  return screen.getAllByTestId(testID)[0];
}

function isAnyPieceSelected(): boolean {
  return screen.queryByLabelText(/^Το διάλεξες/) !== null;
}

describe.each([
  [9, 'tray-card', 'slot-coins'],
  [11, 'tile-stack', 'cell-floor'],
  [22, 'tray-card', 'slot-step'],
] as const)('unit %d', (unitId, pieceTestID, targetTestID) => {
  test('an untouched board shows its gesture on first use', async () => {
    await renderFirstUse(unitId);
    expect(queryDemo()).not.toBeNull();
  });

  test('the gesture demo leaves when a piece is selected', async () => {
    await renderFirstUse(unitId);
    await pressElement(pieceTestID);
    expect(queryDemo()).toBeNull();
  });

  test('a piece is selected when a finger lands on it', async () => {
    await renderFirstUse(unitId);
    fireEvent(getFirstByTestID(pieceTestID), 'touchStart', ONE_TOUCH);
    expect(isAnyPieceSelected()).toBe(true);
  });

  test('the release of the selecting touch changes nothing', async () => {
    await renderFirstUse(unitId);
    fireEvent(getFirstByTestID(pieceTestID), 'touchStart', ONE_TOUCH);
    const expected = getFirstByTestID(pieceTestID).props.accessibilityLabel;
    fireEvent.press(getFirstByTestID(pieceTestID), RELEASE);
    expect(getFirstByTestID(pieceTestID)).toHaveAccessibleName(expected);
  });

  test('a touch on the selected piece acts only on its release, because it may become a drag', async () => {
    await renderFirstUse(unitId);
    await pressElement(pieceTestID);
    const label = getFirstByTestID(pieceTestID).props.accessibilityLabel;
    fireEvent(getFirstByTestID(pieceTestID), 'touchStart', ONE_TOUCH);
    expect(getFirstByTestID(pieceTestID)).toHaveAccessibleName(label);
    fireEvent.press(getFirstByTestID(pieceTestID), RELEASE);
    expect(getFirstByTestID(pieceTestID)).not.toHaveAccessibleName(label);
  });

  test('the selected piece is placed when a finger lands on an empty target', async () => {
    await renderFirstUse(unitId);
    await pressElement(pieceTestID);
    fireEvent(getFirstByTestID(targetTestID), 'touchStart', ONE_TOUCH);
    expect(getFirstByTestID(targetTestID)).not.toHaveAccessibleName(/κενό$/);
  });

  test('a second touch that lands on an empty target places nothing', async () => {
    await renderFirstUse(unitId);
    await pressElement(pieceTestID);
    fireEvent(getFirstByTestID(targetTestID), 'touchStart', TWO_TOUCHES);
    expect(getFirstByTestID(targetTestID)).toHaveAccessibleName(/κενό$/);
  });

  test('a second touch acts on its release, also after a touch that acted at its start', async () => {
    await renderFirstUse(unitId);
    fireEvent(getFirstByTestID(pieceTestID), 'touchStart', ONE_TOUCH);
    fireEvent(getFirstByTestID(targetTestID), 'touchStart', TWO_TOUCHES);
    fireEvent.press(getFirstByTestID(targetTestID), ONE_TOUCH);
    expect(getFirstByTestID(targetTestID)).not.toHaveAccessibleName(/κενό$/);
  });

  test('two presses without touches place a piece, as a screen reader does', async () => {
    await renderFirstUse(unitId);
    const readTargetLabel = () =>
      screen.getAllByTestId(targetTestID)[0].props.accessibilityLabel;
    expect(readTargetLabel()).toMatch(/κενό$/);
    await pressElement(pieceTestID);
    await pressElement(targetTestID);
    expect(readTargetLabel()).not.toMatch(/κενό$/);
  });
});

test('the gesture demo of unit 22 moves the right card to the first step', async () => {
  const {numbers, direction} = generateQuestions(22, 1)[0];
  const expectedNumber =
    direction === 'ascending' ? Math.min(...numbers) : Math.max(...numbers);
  await renderFirstUse(22);
  const {from, to} = screen.UNSAFE_getByType(GestureDemo).props;
  expect([
    findIndexAt('tray-card', from),
    findIndexAt('slot-step', to),
  ]).toEqual([numbers.indexOf(expectedNumber), 0]);
});

describe('the turn button of unit 11, with an empty tray', () => {
  const mosaic = getMosaic('house');
  const question = createTilingQuestion(mosaic.puzzle);
  const solvedDraft = listTilingSteps(mosaic).at(-1).draft;
  const draft = placeTiles(solvedDraft, [0], {x: 0, y: 0, turns: 2});

  test('is disabled when no hint refers to a tile', async () => {
    await renderBoard({question, draft});
    expect(screen.getByTestId('rotate')).toBeDisabled();
  });

  test('lifts the tile that the hint refers to', async () => {
    const onChangeDraft = jest.fn();
    const marking = getRules('tiling').markDraft(question, draft);
    await renderBoard({question, draft, marking, onChangeDraft});
    await pressElement('rotate');
    expect(onChangeDraft).toHaveBeenCalledWith(placeTiles(draft, [0], null));
  });
});

describe('the hint of unit 9', () => {
  const [question] = generateQuestions(9, 1);
  const solution = solveMatch(question);
  const wrongSlots = [solution[1], solution[0], ...solution.slice(2)];
  const marking = getRules('match').markDraft(question, {slots: wrongSlots});

  test.each([
    ['marks the wrong card', wrongSlots, 1],
    ['marks no card once that card has moved', solution, 0],
  ])('%s', async (_, slots, expectedCount) => {
    await renderBoard({question, marking, draft: {slots}});
    expect(screen.UNSAFE_queryAllByType(StatusBadge)).toHaveLength(
      expectedCount,
    );
  });

  test('keeps its identity through a render, which would otherwise cancel a drag', async () => {
    const props = {question, marking, draft: {slots: solution}};
    const readMarking = () =>
      screen.UNSAFE_getByType(DragSurface).props.board.marking;
    await renderBoard(props);
    const expected = readMarking();
    screen.rerender(<PlayableBoard {...props} />);
    expect(readMarking()).toBe(expected);
  });
});
