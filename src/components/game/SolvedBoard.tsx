import {memo} from 'react';
import {getRules} from '../../engine/gameRules';
import {MotionContext} from '../../hooks/useIsMotionEnabled';
import type {Draft, Question} from '../../types/games';
import {BoardView} from './BoardView';

interface SolvedBoardProps {
  question: Question;
  /** A child's answer to show beside the working. */
  draft?: Draft;
}

/** A still picture of the last step of a question's worked answer. */
export const SolvedBoard = memo(function LastStepBoard({
  question,
  draft,
}: SolvedBoardProps) {
  const rules = getRules(question.gameType);
  const shownDraft = draft ?? rules.createDraft(question);
  return (
    <MotionContext value={false}>
      <BoardView
        question={question}
        draft={shownDraft}
        marking={draft ? rules.markDraft(question, draft) : null}
        explanationIndex={
          rules.explainAnswer(question, shownDraft).captions.length - 1
        }
        isLocked
        isExample={!draft}
        isFirstUse={false}
        onChangeDraft={() => {}}
      />
    </MotionContext>
  );
});
