import type {BoardProps} from '../../../../types/board';
import type {
  TracingDraft,
  TracingQuestion,
} from '../../../../types/games/tracing';

export function TracingBoard(
  _props: BoardProps<TracingQuestion, TracingDraft>,
) {
  return null;
}
