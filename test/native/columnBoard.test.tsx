import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ColumnBoard} from '../../src/components/game/boards/column/ColumnBoard';
import {MetricsProvider} from '../../src/components/layout/MetricsProvider';
import {MessagesContext} from '../../src/hooks/useMessages';
import {createTranslator} from '../../src/i18n/createTranslator';
import {parseQuestion, pressKeys} from '../logic/column/support';

const MESSAGES = {language: 'en', translate: createTranslator('en')} as const;
const QUESTION = parseQuestion('457 + 286');

function ignoreDraft() {}

function createBoard(keys: string) {
  return (
    <MessagesContext value={MESSAGES}>
      <MetricsProvider>
        <ColumnBoard
          question={QUESTION}
          draft={pressKeys(QUESTION, keys)}
          marking={null}
          explanationIndex={null}
          width={752}
          height={517}
          isLocked={false}
          isExample={false}
          isFirstUse={false}
          onChangeDraft={ignoreDraft}
        />
      </MetricsProvider>
    </MessagesContext>
  );
}

/** A host view keeps its props object until its component renders again. */
function listCellProps() {
  return screen.getAllByTestId(/^cell-/).map(cell => cell.props);
}

test('a key press re-renders only the column that it leaves and the one that it enters', () => {
  render(createBoard(''));
  const initialProps = listCellProps();
  screen.rerender(createBoard('3'));
  const renderedIds = listCellProps()
    .filter(props => !initialProps.includes(props))
    .map(props => props.testID);
  expect(renderedIds).toEqual([
    'cell-top-0',
    'cell-top-1',
    'cell-bottom-0',
    'cell-bottom-1',
    'cell-result-0',
    'cell-result-1',
  ]);
});

test('a screen reader is told the next cell and its task', () => {
  render(createBoard('3'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Result, Tens, empty. Add. 5 + 8. Is there a carry?',
  );
});
