import type {BoardProps} from '../../../../types/board';
import type {MirrorDraft, MirrorQuestion} from '../../../../types/games/mirror';

export function MirrorBoard(_props: BoardProps<MirrorQuestion, MirrorDraft>) {
  return null;
}
