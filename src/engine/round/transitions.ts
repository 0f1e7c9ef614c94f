import {QUESTIONS_PER_ROUND, TRIES_PER_QUESTION} from '../../config/limits';
import type {Draft, Question} from '../../types/games';
import type {InputKey} from '../../types/keypad';
import type {Round, RoundItem} from '../../types/round';
import type {QuestionOutcome} from '../../types/save';
import {getRules} from '../gameRules';

type RoundSetup = Pick<
  Round,
  'mode' | 'profileId' | 'unitId' | 'previousStars' | 'items'
>;

function createQuestionState(items: RoundItem[], questionIndex: number) {
  const {question} = items[questionIndex];
  return {
    questionIndex,
    phase: 'answering' as const,
    draft: getRules(question.gameType).createDraft(question),
    marking: null,
    triesLeft: TRIES_PER_QUESTION,
  };
}

function acceptsInput(round: Round): boolean {
  return round.status === 'running' && round.phase === 'answering';
}

function recordOutcome(round: Round, result: QuestionOutcome['result']) {
  const {question, level} = round.items[round.questionIndex];
  const outcome: QuestionOutcome = {level, result, fact: question.fact};
  return [...round.outcomes.slice(0, round.questionIndex), outcome];
}

export function createRound(setup: RoundSetup): Round {
  return {
    ...setup,
    ...createQuestionState(setup.items, 0),
    status: 'running',
    outcomes: [],
  };
}

export function getCurrentQuestion(round: Round): Question {
  return round.items[round.questionIndex].question;
}

/** Outcomes of the questions that have no try pending. */
export function listFinalOutcomes(round: Round): QuestionOutcome[] {
  return round.phase === 'answering'
    ? round.outcomes.slice(0, round.questionIndex)
    : round.outcomes;
}

export function isRoundFinished(round: Round): boolean {
  return listFinalOutcomes(round).length === QUESTIONS_PER_ROUND;
}

export function replaceDraft(round: Round, draft: Draft): Round {
  if (!acceptsInput(round)) {
    return round;
  }
  // A hint stays while the child corrects the answer; an "unfinished" message does not.
  const marking = round.marking?.verdict === 'wrong' ? round.marking : null;
  return {...round, draft, marking};
}

export function applyInputKey(round: Round, key: InputKey): Round {
  const question = getCurrentQuestion(round);
  const {keypad} = getRules(question.gameType);
  return keypad
    ? replaceDraft(round, keypad.applyKey(question, round.draft, key))
    : round;
}

export function markCurrentDraft(round: Round): Round {
  if (!acceptsInput(round)) {
    return round;
  }
  const question = getCurrentQuestion(round);
  const rules = getRules(question.gameType);
  const marking = rules.markDraft(question, round.draft);
  if (marking.verdict === 'unfinished') {
    return {...round, marking};
  }
  if (marking.verdict === 'right') {
    const isFirstTry = round.triesLeft === TRIES_PER_QUESTION;
    const outcomes = recordOutcome(
      round,
      isFirstTry ? 'firstTry' : 'secondTry',
    );
    return {...round, marking, outcomes, phase: 'solved'};
  }
  const triesLeft = round.triesLeft - 1;
  const missed = {
    ...round,
    marking,
    triesLeft,
    outcomes: recordOutcome(round, 'wrong'),
  };
  return triesLeft === 0
    ? {...missed, phase: 'explaining'}
    : {...missed, draft: rules.prepareRetry(question, round.draft, marking)};
}

export function advanceQuestion(round: Round): Round {
  const canAdvance =
    round.status === 'running' &&
    round.phase !== 'answering' &&
    !isRoundFinished(round);
  return canAdvance
    ? {...round, ...createQuestionState(round.items, round.questionIndex + 1)}
    : round;
}
