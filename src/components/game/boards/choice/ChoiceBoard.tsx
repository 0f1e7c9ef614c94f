import type {BoardProps} from '../../../../types/board';
import type {ChoiceDraft, ChoiceQuestion} from '../../../../types/games/choice';

export function ChoiceBoard(_props: BoardProps<ChoiceQuestion, ChoiceDraft>) {
  return null;
}
