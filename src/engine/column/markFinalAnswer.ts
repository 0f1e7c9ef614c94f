import type {Calculation, FinalAnswer} from '../../types/games/column';
import type {Marking} from '../../types/marking';
import {calculateAnswer} from '../../utils/calculation';
import {createWrongMarking} from '../diagnosis';
import {diagnoseAnswer, formatAnswerKey} from './mistakes/predictMistakes';

/** Marks and diagnoses an answer that comes without any working. */
export function markFinalAnswer(
  question: Calculation,
  answer: FinalAnswer,
): Marking {
  if (formatAnswerKey(answer) === formatAnswerKey(calculateAnswer(question))) {
    return {verdict: 'right'};
  }
  return createWrongMarking(diagnoseAnswer(question, answer), {
    hintKey: 'hints.column.redo',
    highlights: [],
  });
}
