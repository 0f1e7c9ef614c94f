import type {ChoiceDraft, ChoiceQuestion} from '../../types/games/choice';
import type {Marking} from '../../types/marking';
import type {Message} from '../../types/message';
import type {Explanation, GameRules} from '../../types/rules';
import {createWrongMarking, filterUnambiguous} from '../diagnosis';
import {predictQuotientMistakes} from './predictQuotientMistakes';

const METHOD_HINT_KEY = 'hints.choice.method';

function diagnoseChoice({dividend, divisor}: ChoiceQuestion, choice: number) {
  return createWrongMarking(
    predictQuotientMistakes(dividend, divisor).filter(
      ({answerKey}) => answerKey === String(choice),
    ),
    {hintKey: METHOD_HINT_KEY, highlights: []},
  );
}

function markDraft(question: ChoiceQuestion, {choice}: ChoiceDraft): Marking {
  if (choice === null) {
    return {verdict: 'unfinished', reasonKey: 'choice.unfinished'};
  }
  if (choice * question.divisor === question.dividend) {
    return {verdict: 'right'};
  }
  // A hint that named the mistake would narrow the choices for a guesser.
  return {...diagnoseChoice(question, choice), hintKey: METHOD_HINT_KEY};
}

/** Tests the child's last choice by multiplication, then names its mistake if one fits. */
function listMistakeCaptions(
  question: ChoiceQuestion,
  {choice}: ChoiceDraft,
): Message[] {
  const {dividend, divisor} = question;
  if (choice === null || choice * divisor === dividend) {
    return [];
  }
  const check: Message = {
    key: 'choice.steps.checkChoice',
    values: {choice, divisor, dividend, product: choice * divisor},
  };
  const {hintKey} = diagnoseChoice(question, choice);
  return hintKey === METHOD_HINT_KEY ? [check] : [check, {key: hintKey}];
}

function explainAnswer(
  question: ChoiceQuestion,
  draft: ChoiceDraft,
): Explanation {
  const {dividend, divisor} = question;
  const quotient = dividend / divisor;
  const values = {dividend, divisor, quotient};
  return {
    answer: {key: 'expressions.integer', values: {value: quotient}},
    captions: [
      ...listMistakeCaptions(question, draft),
      {key: 'choice.steps.ask', values},
      {key: 'choice.steps.jump', values: {...values, count: quotient}},
      {key: 'choice.steps.conclude', values},
    ],
  };
}

export const choiceRules: GameRules<ChoiceQuestion, ChoiceDraft> = {
  createDraft: () => ({choice: null, firstChoice: null}),
  markDraft,
  prepareRetry: (_question, {choice}) => ({choice: null, firstChoice: choice}),
  explainAnswer,
  // Rounds avoid questions with ambiguous predictions, but every table fact must be practised.
  predictMistakes: ({dividend, divisor}) =>
    filterUnambiguous(predictQuotientMistakes(dividend, divisor)),
};
