import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BoardView} from '../../src/components/game/BoardView';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {getRules} from '../../src/engine/gameRules';
import {createTestServices} from '../fakes/testServices';

/** A board that holds its own draft. `props` override the defaults. */
export function PlayableBoard({question, ...props}) {
  const [drafts, setDrafts] = useState([
    getRules(question.gameType).createDraft(question),
  ]);
  return (
    <BoardView
      question={question}
      draft={drafts.at(-1)}
      marking={null}
      explanationIndex={null}
      isLocked={false}
      isExample={false}
      isFirstUse={false}
      onChangeDraft={draft => setDrafts([...drafts, draft])}
      onUndo={
        drafts.length > 1 ? () => setDrafts(drafts.slice(0, -1)) : undefined
      }
      {...props}
    />
  );
}

export async function renderBoard(props) {
  const services = createTestServices();
  render(<PlayableBoard {...props} />, {
    wrapper: ({children}) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  fireEvent(await screen.findByTestId(/^board-/), 'layout', {
    nativeEvent: {layout: {width: 385, height: 320}},
  });
}
