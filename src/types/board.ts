import type {Marking} from './marking';

export interface BoardProps<Question, Draft> {
  question: Question;
  draft: Draft;
  /** The latest marking of this question, or null before the first check. */
  marking: Marking | null;
  /** Index of the worked-answer step to draw, or null while the child answers. */
  explanationIndex: number | null;
  /** The area available to the board, in points. It changes on rotation. */
  width: number;
  height: number;
  /** Input is ignored and any drag in progress is cancelled. */
  isLocked: boolean;
  /** The board illustrates a method card, so there is no answer by the child. */
  isExample: boolean;
  /** The child has not used this board yet, so it demonstrates its gesture. */
  isFirstUse: boolean;
  onChangeDraft(draft: Draft): void;
  /** Reverts the last `onChangeDraft`. Absent when there is no change to revert. */
  onUndo?(): void;
}
