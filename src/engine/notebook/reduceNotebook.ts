import isEqual from 'fast-deep-equal';
import type {ColumnDraft, ColumnOperator} from '../../types/games/column';
import type {InputKey} from '../../types/keypad';
import type {
  CalculationEntry,
  Exercise,
  ExerciseMode,
  NotebookState,
  OperandSide,
} from '../../types/notebook';
import type {SubtractionMethod} from '../../types/question';
import {columnRules} from '../column/columnRules';
import {createColumnQuestion} from '../column/createColumnQuestion';
import {editDraft} from '../editDraft';
import {editDecimal} from '../keypad/entries';
import {parseEntry} from './parseEntry';

/** Room for "1000000.00". An integer of this length is refused with a message, not by ignoring keys. */
const MAX_ENTRY_LENGTH = 10;

export const INITIAL_NOTEBOOK: NotebookState = {
  entry: {left: '', right: '', operator: null, activeSide: 'left'},
  errorId: null,
  exercise: null,
  suspendedExercise: null,
};

export type NotebookAction =
  | {type: 'pressKey'; key: InputKey}
  | {type: 'selectSide'; side: OperandSide}
  | {type: 'selectOperator'; operator: ColumnOperator}
  | {
      type: 'startExercise';
      mode: ExerciseMode;
      subtractionMethod: SubtractionMethod;
    }
  | {type: 'changeDraft'; draft: ColumnDraft}
  | {type: 'checkDraft'}
  | {type: 'selectStep'; stepIndex: number | null}
  | {type: 'editEntry'}
  | {type: 'clearPage'};

function applyEntryKey(
  entry: CalculationEntry,
  key: InputKey,
): CalculationEntry {
  const {activeSide} = entry;
  if (key === 'next') {
    return {...entry, activeSide: activeSide === 'left' ? 'right' : 'left'};
  }
  if (key === 'erase' && entry[activeSide] === '') {
    return {...entry, activeSide: 'left'};
  }
  return {
    ...entry,
    [activeSide]: editDecimal(entry[activeSide], key, MAX_ENTRY_LENGTH),
  };
}

function startExercise(
  state: NotebookState,
  mode: ExerciseMode,
  subtractionMethod: SubtractionMethod,
): NotebookState {
  const {entry, suspendedExercise} = state;
  const result = parseEntry(entry);
  if ('errorId' in result) {
    return {...state, errorId: result.errorId};
  }
  const question = createColumnQuestion({
    ...result.calculation,
    subtractionMethod,
  });
  const draft =
    suspendedExercise && isEqual(suspendedExercise.question, question)
      ? suspendedExercise.draft
      : columnRules.createDraft(question);
  const stepIndex = mode === 'watch' ? 0 : null;
  return {
    ...INITIAL_NOTEBOOK,
    entry,
    exercise: {question, draft, marking: null, stepIndex},
  };
}

function reduceEntry(
  state: NotebookState,
  action: NotebookAction,
): NotebookState {
  const {entry} = state;
  switch (action.type) {
    case 'pressKey':
      return {...state, errorId: null, entry: applyEntryKey(entry, action.key)};
    case 'selectSide':
      return {
        ...state,
        errorId: null,
        entry: {...entry, activeSide: action.side},
      };
    case 'selectOperator': {
      const activeSide = entry.left === '' ? 'left' : 'right';
      return {
        ...state,
        errorId: null,
        entry: {...entry, operator: action.operator, activeSide},
      };
    }
    case 'startExercise':
      return startExercise(state, action.mode, action.subtractionMethod);
    default:
      return state;
  }
}

function checkDraft(exercise: Exercise): Exercise {
  const {question, draft} = exercise;
  const marking = columnRules.markDraft(question, draft);
  return marking.verdict === 'wrong'
    ? {
        ...exercise,
        marking,
        draft: columnRules.prepareRetry(question, draft, marking),
      }
    : {...exercise, marking};
}

export function acceptsInput({stepIndex, marking}: Exercise): boolean {
  return stepIndex === null && marking?.verdict !== 'right';
}

function reduceExercise(exercise: Exercise, action: NotebookAction): Exercise {
  if (action.type === 'selectStep') {
    return {...exercise, stepIndex: action.stepIndex};
  }
  if (!acceptsInput(exercise)) {
    return exercise;
  }
  const {question, draft} = exercise;
  switch (action.type) {
    case 'pressKey':
      return editDraft(
        exercise,
        columnRules.keypad.applyKey(question, draft, action.key),
      );
    case 'changeDraft':
      return editDraft(exercise, action.draft);
    case 'checkDraft':
      return checkDraft(exercise);
    default:
      return exercise;
  }
}

export function reduceNotebook(
  state: NotebookState,
  action: NotebookAction,
): NotebookState {
  if (action.type === 'clearPage') {
    return INITIAL_NOTEBOOK;
  }
  if (action.type === 'editEntry') {
    const isSolved = state.exercise?.marking?.verdict === 'right';
    return {
      ...state,
      exercise: null,
      suspendedExercise: isSolved ? null : state.exercise,
    };
  }
  return state.exercise
    ? {...state, exercise: reduceExercise(state.exercise, action)}
    : reduceEntry(state, action);
}
