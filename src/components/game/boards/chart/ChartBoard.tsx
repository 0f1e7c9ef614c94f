import type {BoardProps} from '../../../../types/board';
import type {ChartDraft, ChartQuestion} from '../../../../types/games/chart';

export function ChartBoard(_props: BoardProps<ChartQuestion, ChartDraft>) {
  return null;
}
