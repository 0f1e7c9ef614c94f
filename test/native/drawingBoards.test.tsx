import {fireEvent, screen} from '@testing-library/react-native';
import {TRACING_PUZZLES} from '../../src/config/puzzles/tracingPuzzles';
import {getGenerator} from '../../src/engine/generators';
import {createTracingQuestion} from '../../src/engine/tracing/tracingGenerators';
import {renderBoard} from './renderBoard';

function isDemoShown(): boolean {
  return (
    screen.queryByTestId('gesture-demo', {includeHiddenElements: true}) !== null
  );
}

describe.each([12, 14] as const)('unit %i', unitId => {
  const [question] = getGenerator(unitId).createExamples('equalAdditions');

  test('the gesture is demonstrated on first use, until the first tap', async () => {
    await renderBoard({question, isFirstUse: true});
    expect(isDemoShown()).toBe(true);
    fireEvent.press(screen.getByTestId('cell-7-0'), {nativeEvent: {}});
    expect(isDemoShown()).toBe(false);
  });

  test('the gesture is not demonstrated on later use', async () => {
    await renderBoard({question, isFirstUse: false});
    expect(isDemoShown()).toBe(false);
  });
});

test("a figure's star tells a screen reader where its lines lead", async () => {
  const puzzle = TRACING_PUZZLES.find(({key}) => key === 'plane');
  await renderBoard({
    question: createTracingQuestion(puzzle),
    isFirstUse: false,
  });
  expect(screen.getByTestId('cell-0-0')).toHaveAccessibleName(
    'Σειρά 1, στήλη 1: αστέρι. Ενώνεται με τα αστέρια: Σειρά 3, στήλη 1. Σειρά 3, στήλη 3.',
  );
});
