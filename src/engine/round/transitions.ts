import {TRIES_PER_QUESTION} from '../../config/limits';
import type {Draft} from '../../types/games';
import type {InputKey} from '../../types/keypad';
import type {Marking} from '../../types/marking';
import type {Round, RoundItem} from '../../types/round';
import type {QuestionOutcome} from '../../types/save';
import {editDraft} from '../editDraft';
import {getRules} from '../gameRules';
import {getCurrentQuestion, isRoundFinished} from './roundProgress';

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
    previousDrafts: [],
    marking: null,
    triesLeft: TRIES_PER_QUESTION,
  };
}

function acceptsInput(round: Round): boolean {
  return round.status === 'running' && round.phase === 'answering';
}

function getResult(round: Round, marking: Marking): QuestionOutcome['result'] {
  if (marking.verdict !== 'right') {
    return 'wrong';
  }
  return round.triesLeft === TRIES_PER_QUESTION ? 'firstTry' : 'secondTry';
}

/** Sets the current question's outcome, which keeps its first diagnosed answer. */
function recordOutcome(round: Round, marking: Marking): QuestionOutcome[] {
  const {draft, outcomes, questionIndex} = round;
  const {question, level} = round.items[questionIndex];
  const mistakeIds = marking.verdict === 'wrong' ? marking.mistakeIds : [];
  const diagnosedAnswer =
    mistakeIds.length > 0 ? {mistakeIds, question, draft} : undefined;
  const outcome = {
    level,
    result: getResult(round, marking),
    fact: question.fact,
    diagnosedAnswer:
      outcomes.at(questionIndex)?.diagnosedAnswer ?? diagnosedAnswer,
  };
  return [...outcomes.slice(0, questionIndex), outcome];
}

export function createRound(setup: RoundSetup): Round {
  return {
    ...setup,
    ...createQuestionState(setup.items, 0),
    status: 'running',
    outcomes: [],
  };
}

export function replaceDraft(round: Round, draft: Draft): Round {
  if (!acceptsInput(round)) {
    return round;
  }
  const previousDrafts = [...round.previousDrafts, round.draft];
  return editDraft({...round, previousDrafts}, draft);
}

export function restorePreviousDraft(round: Round): Round {
  const draft = round.previousDrafts.at(-1);
  if (!acceptsInput(round) || draft === undefined) {
    return round;
  }
  const previousDrafts = round.previousDrafts.slice(0, -1);
  return editDraft({...round, previousDrafts}, draft);
}

export function applyInputKey(round: Round, key: InputKey): Round {
  const question = getCurrentQuestion(round);
  const {keypad} = getRules(question.gameType);
  return keypad && acceptsInput(round)
    ? editDraft(round, keypad.applyKey(question, round.draft, key))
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
  const outcomes = recordOutcome(round, marking);
  if (marking.verdict === 'right') {
    return {...round, marking, outcomes, phase: 'solved'};
  }
  const triesLeft = round.triesLeft - 1;
  const markedRound = {...round, marking, triesLeft, outcomes};
  return triesLeft === 0
    ? {...markedRound, phase: 'explaining'}
    : {
        ...markedRound,
        draft: rules.prepareRetry(question, round.draft, marking),
      };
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
