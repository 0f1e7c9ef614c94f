import type {BoardProps} from '../../../../types/board';
import type {KeypadDraft, KeypadQuestion} from '../../../../types/games/keypad';

export function KeypadBoard(_props: BoardProps<KeypadQuestion, KeypadDraft>) {
  return null;
}
