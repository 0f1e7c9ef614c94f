import {QUESTIONS_PER_ROUND} from '../../config/limits';
import type {Question} from '../../types/games';
import type {RoundProgress} from '../../types/round';
import type {QuestionOutcome} from '../../types/save';

export function getCurrentQuestion(round: RoundProgress): Question {
  return round.items[round.questionIndex].question;
}

/** Outcomes of the questions that have no try pending. */
export function listFinalOutcomes(round: RoundProgress): QuestionOutcome[] {
  return round.phase === 'answering'
    ? round.outcomes.slice(0, round.questionIndex)
    : round.outcomes;
}

export function isRoundFinished(round: RoundProgress): boolean {
  return listFinalOutcomes(round).length === QUESTIONS_PER_ROUND;
}
