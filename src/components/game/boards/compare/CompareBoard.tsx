import type {BoardProps} from '../../../../types/board';
import type {
  CompareDraft,
  CompareQuestion,
} from '../../../../types/games/compare';

export function CompareBoard(
  _props: BoardProps<CompareQuestion, CompareDraft>,
) {
  return null;
}
