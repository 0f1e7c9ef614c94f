import type {MistakePrediction} from '../types/marking';
import type {MistakeId} from '../types/message';

type AnswerParts = (number | string)[];

export interface MistakeCandidate {
  mistakeId: MistakeId;
  answer: AnswerParts;
  highlights: string[];
  /** False where the faulty method cannot be applied to the operands. */
  isApplicable?: boolean;
}

/** Joins the parts of an answer with spaces: "56", "7 5", "3.12". */
export function createAnswerKey(parts: AnswerParts): string {
  return parts.join(' ');
}

/** Keeps the applicable candidates whose answer differs from `expectedAnswer`. */
export function createPredictions(
  expectedAnswer: AnswerParts,
  candidates: MistakeCandidate[],
): MistakePrediction[] {
  const expectedKey = createAnswerKey(expectedAnswer);
  return candidates
    .filter(({isApplicable = true}) => isApplicable)
    .map(({mistakeId, answer, highlights}) => ({
      mistakeId,
      answerKey: createAnswerKey(answer),
      highlights,
    }))
    .filter(({answerKey}) => answerKey !== expectedKey);
}

export function filterByAnswerKey(
  predictions: MistakePrediction[],
  answerKey: string,
): MistakePrediction[] {
  return predictions.filter(prediction => prediction.answerKey === answerKey);
}
