import type {ChoiceQuestion} from '../../types/games/choice';
import type {MessageKey} from '../../types/message';
import type {TableFact} from '../../types/question';
import {createFactKey} from '../round/selectFact';

export function createChoiceQuestion(
  divisor: number,
  quotient: number,
  storyKey?: MessageKey,
): ChoiceQuestion {
  const fact: TableFact = [divisor, quotient];
  const dividend = divisor * quotient;
  return {
    gameType: 'choice',
    key: createFactKey(fact),
    prompt: storyKey
      ? {key: storyKey, values: {dividend, divisor}}
      : {key: 'choice.prompt'},
    expression: {
      key: 'expressions.divide',
      values: {left: dividend, right: divisor},
    },
    fact,
    dividend,
    divisor,
  };
}
