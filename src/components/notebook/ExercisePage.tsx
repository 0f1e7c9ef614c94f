import {useCallback, useMemo} from 'react';
import {
  acceptsInput,
  type NotebookAction,
} from '../../engine/notebook/reduceNotebook';
import type {ColumnDraft} from '../../types/games/column';
import type {Exercise} from '../../types/notebook';
import {BoardView} from '../game/BoardView';
import {QuestionPrompt} from '../game/QuestionPrompt';

interface ExercisePageProps {
  exercise: Exercise;
  dispatch(action: NotebookAction): void;
}

export function ExercisePage({exercise, dispatch}: ExercisePageProps) {
  const {question, draft, marking, stepIndex} = exercise;
  const heading = useMemo(
    () => ({key: question.key, prompt: question.expression ?? question.prompt}),
    [question],
  );
  const handleChangeDraft = useCallback(
    (nextDraft: ColumnDraft) =>
      dispatch({type: 'changeDraft', draft: nextDraft}),
    [dispatch],
  );
  return (
    <>
      <QuestionPrompt testID="question" question={heading} />
      <BoardView
        question={question}
        draft={draft}
        marking={marking}
        explanationIndex={stepIndex}
        isLocked={!acceptsInput(exercise)}
        isExample={false}
        isFirstUse={false}
        onChangeDraft={handleChangeDraft}
      />
    </>
  );
}
