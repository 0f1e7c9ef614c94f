import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BoardView} from '../../src/components/game/BoardView';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {getRules} from '../../src/engine/gameRules';
import type {Question} from '../../src/types/games';
import type {UnitId} from '../../src/types/unit';
import {createTestServices} from '../fakes/testServices';
import {generateQuestions} from '../logic/support/rounds';
import {pressElement} from './renderApp';

interface FirstUseBoardProps {
  question: Question;
}

function FirstUseBoard({question}: FirstUseBoardProps) {
  const [draft, setDraft] = useState(
    getRules(question.gameType).createDraft(question),
  );
  return (
    <BoardView
      question={question}
      draft={draft}
      marking={null}
      explanationIndex={null}
      isLocked={false}
      isExample={false}
      isFirstUse
      onChangeDraft={setDraft}
    />
  );
}

async function renderBoard(unitId: UnitId) {
  render(
    <AppProviders services={createTestServices()}>
      <FirstUseBoard question={generateQuestions(unitId, 1)[0]} />
    </AppProviders>,
  );
  fireEvent(await screen.findByTestId(/^board-/), 'layout', {
    nativeEvent: {layout: {width: 385, height: 320}},
  });
}

function queryDemo() {
  return screen.queryByTestId('gesture-demo', {includeHiddenElements: true});
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  [9, 'tray-card', 'slot-coins'],
  [11, 'tile-stack', 'cell-floor'],
  [22, 'tray-card', 'slot-step'],
] as const)('unit %d', (unitId, pieceTestID, targetTestID) => {
  test('an untouched board shows its gesture on first use', async () => {
    await renderBoard(unitId);
    expect(queryDemo()).not.toBeNull();
  });

  test('the gesture demo leaves when a piece is selected', async () => {
    await renderBoard(unitId);
    await pressElement(pieceTestID);
    expect(queryDemo()).toBeNull();
  });

  test('two presses without touches place a piece, as a screen reader does', async () => {
    await renderBoard(unitId);
    const readTargetLabel = () =>
      screen.getAllByTestId(targetTestID)[0].props.accessibilityLabel;
    expect(readTargetLabel()).toMatch(/κενό$/);
    await pressElement(pieceTestID);
    await pressElement(targetTestID);
    expect(readTargetLabel()).not.toMatch(/κενό$/);
  });
});
