import {columnRules} from '../../engine/column/columnRules';
import type {NotebookAction} from '../../engine/notebook/reduceNotebook';
import {useMessages} from '../../hooks/useMessages';
import type {InputKey} from '../../types/keypad';
import type {Exercise} from '../../types/notebook';
import {ActionButton} from '../common/ActionButton';
import {WorkedAnswerPanel} from '../feedback/WorkedAnswerPanel';
import {Keypad} from '../game/Keypad';

interface ExerciseControlsProps {
  exercise: Exercise;
  onKey(key: InputKey): void;
  dispatch(action: NotebookAction): void;
}

export function ExerciseControls({
  exercise: {question, draft, marking, stepIndex},
  onKey,
  dispatch,
}: ExerciseControlsProps) {
  const {translate} = useMessages();
  const optionalKeys = columnRules.keypad.listOptionalKeys(question);
  const isSolved = marking?.verdict === 'right';
  const newPageButton = (
    <ActionButton
      key="new"
      testID="notebook-new"
      icon="plus"
      tone="green"
      label={translate('notebook.new')}
      onPress={() => dispatch({type: 'clearPage'})}
    />
  );

  if (stepIndex === null) {
    return (
      <>
        <Keypad optionalKeys={optionalKeys} onKey={onKey} />
        {isSolved ? (
          newPageButton
        ) : (
          <ActionButton
            key="check"
            testID="check"
            icon="check"
            label={translate('round.check')}
            onPress={() => dispatch({type: 'checkDraft'})}
          />
        )}
      </>
    );
  }

  const {answer, captions} = columnRules.explainAnswer(question, draft);
  return (
    <>
      <WorkedAnswerPanel
        // The answer waits for the last step, so that the homework is followed and not copied.
        answer={stepIndex === captions.length - 1 ? answer : undefined}
        stepIndex={stepIndex}
        stepCount={captions.length}
        onSelectStep={index => dispatch({type: 'selectStep', stepIndex: index})}
      />
      {!isSolved && (
        <ActionButton
          testID="notebook-work"
          icon="pencil"
          label={translate('notebook.work')}
          onPress={() => dispatch({type: 'selectStep', stepIndex: null})}
        />
      )}
      {newPageButton}
    </>
  );
}
