import type {BoardProps} from '../../../../types/board';
import type {
  OrderingDraft,
  OrderingQuestion,
} from '../../../../types/games/ordering';

export function OrderingBoard(
  _props: BoardProps<OrderingQuestion, OrderingDraft>,
) {
  return null;
}
