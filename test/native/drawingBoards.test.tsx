import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BoardView} from '../../src/components/game/BoardView';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {TRACING_PUZZLES} from '../../src/config/puzzles/tracingPuzzles';
import {getRules} from '../../src/engine/gameRules';
import {getGenerator} from '../../src/engine/generators';
import {createTracingQuestion} from '../../src/engine/tracing/tracingGenerators';
import type {Question} from '../../src/types/games';
import {createTestServices} from '../fakes/testServices';

interface PlayableBoardProps {
  question: Question;
  isFirstUse: boolean;
}

function PlayableBoard({question, isFirstUse}: PlayableBoardProps) {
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
      isFirstUse={isFirstUse}
      onChangeDraft={setDraft}
    />
  );
}

function renderBoard(props: PlayableBoardProps) {
  render(
    <AppProviders services={createTestServices()}>
      <PlayableBoard {...props} />
    </AppProviders>,
  );
  fireEvent(screen.getByTestId(/^board-/), 'layout', {
    nativeEvent: {layout: {width: 385, height: 320}},
  });
}

function isDemoShown(): boolean {
  return (
    screen.queryByTestId('gesture-demo', {includeHiddenElements: true}) !== null
  );
}

describe.each([12, 14] as const)('unit %i', unitId => {
  const [question] = getGenerator(unitId).createExamples('equalAdditions');

  test('the gesture is demonstrated on first use, until the first tap', () => {
    renderBoard({question, isFirstUse: true});
    expect(isDemoShown()).toBe(true);
    fireEvent.press(screen.getByTestId('cell-7-0'));
    expect(isDemoShown()).toBe(false);
  });

  test('the gesture is not demonstrated on later use', () => {
    renderBoard({question, isFirstUse: false});
    expect(isDemoShown()).toBe(false);
  });
});

test("a figure's star tells a screen reader where its lines lead", () => {
  const puzzle = TRACING_PUZZLES.find(({key}) => key === 'plane');
  renderBoard({question: createTracingQuestion(puzzle), isFirstUse: false});
  expect(screen.getByTestId('cell-0-0')).toHaveAccessibleName(
    'Σειρά 1, στήλη 1: αστέρι. Ενώνεται με τα αστέρια: Σειρά 3, στήλη 1. Σειρά 3, στήλη 3.',
  );
});
