import type {BoardProps} from '../../../../types/board';
import type {TilingDraft, TilingQuestion} from '../../../../types/games/tiling';

export function TilingBoard(_props: BoardProps<TilingQuestion, TilingDraft>) {
  return null;
}
