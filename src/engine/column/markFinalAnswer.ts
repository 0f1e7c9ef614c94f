import type {Calculation, FinalAnswer} from '../../types/games/column';
import type {Marking} from '../../types/marking';
import {calculateAnswer} from '../../utils/calculation';
import {createWrongMarking} from '../diagnosis';
import {formatAnswerKey, predictMistakes} from './mistakes/predictMistakes';

/** Marks and diagnoses an answer that comes without any working. */
export function markFinalAnswer(
  question: Calculation,
  answer: FinalAnswer,
): Marking {
  const answerKey = formatAnswerKey(answer);
  if (answerKey === formatAnswerKey(calculateAnswer(question))) {
    return {verdict: 'right'};
  }
  return createWrongMarking(
    predictMistakes(question).filter(
      prediction => prediction.answerKey === answerKey,
    ),
    {hintKey: 'hints.column.redo', highlights: []},
  );
}
