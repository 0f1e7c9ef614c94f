import type {ChoiceQuestion} from '../../types/games/choice';
import type {WrongMarking} from '../../types/marking';
import {createWrongMarking} from '../diagnosis';
import {filterByAnswerKey} from '../predictions';
import {predictQuotientMistakes} from './predictQuotientMistakes';

export const METHOD_HINT_KEY = 'hints.choice.method';

export function diagnoseChoice(
  {dividend, divisor}: ChoiceQuestion,
  choice: number,
): WrongMarking {
  return createWrongMarking(
    filterByAnswerKey(
      predictQuotientMistakes(dividend, divisor),
      String(choice),
    ),
    {hintKey: METHOD_HINT_KEY, highlights: []},
  );
}
