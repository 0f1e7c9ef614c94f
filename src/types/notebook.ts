import type {ColumnDraft, ColumnOperator, ColumnQuestion} from './games/column';
import type {Marking} from './marking';
import type {Messages} from './message';

export type OperandSide = 'left' | 'right';

/** A calculation as it is typed. The decimal separator is "." in every language. */
export interface CalculationEntry {
  left: string;
  right: string;
  operator: ColumnOperator | null;
  activeSide: OperandSide;
}

export type EntryErrorId = keyof Messages['hints']['notebook']['errors'];

export interface Exercise {
  question: ColumnQuestion;
  draft: ColumnDraft;
  marking: Marking | null;
  /** The worked-answer step on show, or null while the child works. */
  stepIndex: number | null;
}

export type ExerciseMode = 'work' | 'watch';

export interface NotebookState {
  entry: CalculationEntry;
  errorId: EntryErrorId | null;
  /** Null while the calculation is being typed. */
  exercise: Exercise | null;
  /** The unsolved exercise that Back left. Starting the same calculation restores its draft. */
  suspendedExercise: Exercise | null;
}
