import type {BoardProps} from '../../../../types/board';
import type {MatchDraft, MatchQuestion} from '../../../../types/games/match';

export function MatchBoard(_props: BoardProps<MatchQuestion, MatchDraft>) {
  return null;
}
