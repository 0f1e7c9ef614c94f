import {useCallback, useReducer} from 'react';
import {
  acceptsInput,
  INITIAL_NOTEBOOK,
  reduceNotebook,
} from '../../engine/notebook/reduceNotebook';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useBackInterceptor} from '../../hooks/useBackInterceptor';
import {useHardwareKeys} from '../../hooks/useHardwareKeys';
import {useMessages} from '../../hooks/useMessages';
import {useVerdictEffect} from '../../hooks/useVerdictEffect';
import {selectSettings} from '../../store/selectors';
import type {InputKey} from '../../types/keypad';
import type {ExerciseMode} from '../../types/notebook';
import {CoachCard} from '../feedback/CoachCard';
import {Workspace} from '../game/Workspace';
import {Screen} from '../layout/Screen';
import {EntryControls} from './EntryControls';
import {EntryForm} from './EntryForm';
import {ExerciseControls} from './ExerciseControls';
import {ExercisePage} from './ExercisePage';
import {getNotebookLine} from './getNotebookLine';
import {NotebookCoach} from './NotebookCoach';
import {NotebookToolbar} from './NotebookToolbar';

export function NotebookScreen() {
  const {translate} = useMessages();
  const {subtractionMethod} = useAppSelector(selectSettings);
  const [state, dispatch] = useReducer(reduceNotebook, INITIAL_NOTEBOOK);
  const {entry, exercise} = state;

  const handleKey = useCallback(
    (key: InputKey) => dispatch({type: 'pressKey', key}),
    [],
  );

  function handleStart(mode: ExerciseMode) {
    dispatch({type: 'startExercise', mode, subtractionMethod});
  }

  function handleEnter() {
    if (!exercise) {
      handleStart('work');
    } else if (exercise.stepIndex === null) {
      dispatch({type: acceptsInput(exercise) ? 'checkDraft' : 'clearPage'});
    }
  }

  useVerdictEffect(exercise?.marking ?? null);
  useBackInterceptor(exercise ? () => dispatch({type: 'editEntry'}) : null);
  useHardwareKeys({
    onKey: handleKey,
    onEnter: handleEnter,
  });

  const coachLine = getNotebookLine(state, translate);
  return (
    <Screen testID="screen-notebook" backdropId="menu">
      <Workspace
        hasKeypad
        toolbar={
          <NotebookToolbar
            isEntering={!exercise}
            canShowSteps={exercise?.stepIndex === null}
            dispatch={dispatch}
          />
        }
        coach={<CoachCard {...coachLine} />}
        illustration={<NotebookCoach lineKind={coachLine.kind} />}
        controls={
          exercise ? (
            <ExerciseControls
              exercise={exercise}
              onKey={handleKey}
              dispatch={dispatch}
            />
          ) : (
            <EntryControls onKey={handleKey} onStart={handleStart} />
          )
        }>
        {exercise ? (
          <ExercisePage exercise={exercise} dispatch={dispatch} />
        ) : (
          <EntryForm entry={entry} dispatch={dispatch} />
        )}
      </Workspace>
    </Screen>
  );
}
