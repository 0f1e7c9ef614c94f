import type {ChoiceDraft, ChoiceQuestion} from '../../types/games/choice';
import type {Message} from '../../types/message';
import {diagnoseChoice, METHOD_HINT_KEY} from './diagnoseChoice';

interface ChoiceStep {
  caption: Message;
  /** The number of jumps drawn on the number line. */
  jumpCount: number;
  isConclusion: boolean;
}

function createStep(caption: Message, jumpCount: number): ChoiceStep {
  return {caption, jumpCount, isConclusion: false};
}

/** Tests the child's last choice by multiplication, then names its mistake if one fits. */
function listMistakeSteps(
  question: ChoiceQuestion,
  {choice}: ChoiceDraft,
): ChoiceStep[] {
  const {dividend, divisor} = question;
  if (choice === null || choice * divisor === dividend) {
    return [];
  }
  const values = {choice, divisor, dividend, product: choice * divisor};
  const check = createStep({key: 'choice.steps.checkChoice', values}, choice);
  const {hintKey} = diagnoseChoice(question, choice);
  return hintKey === METHOD_HINT_KEY
    ? [check]
    : [check, createStep({key: hintKey}, choice)];
}

export function listChoiceSteps(
  question: ChoiceQuestion,
  draft: ChoiceDraft,
): ChoiceStep[] {
  const {dividend, divisor} = question;
  const quotient = dividend / divisor;
  const values = {dividend, divisor, quotient};
  return [
    ...listMistakeSteps(question, draft),
    createStep({key: 'choice.steps.ask', values}, 1),
    createStep(
      {key: 'choice.steps.jump', values: {dividend, count: quotient}},
      quotient,
    ),
    {
      caption: {key: 'choice.steps.conclude', values},
      jumpCount: quotient,
      isConclusion: true,
    },
  ];
}
