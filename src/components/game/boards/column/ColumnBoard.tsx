import type {BoardProps} from '../../../../types/board';
import type {ColumnDraft, ColumnQuestion} from '../../../../types/games/column';

export function ColumnBoard(_props: BoardProps<ColumnQuestion, ColumnDraft>) {
  return null;
}
