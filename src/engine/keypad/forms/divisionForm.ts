import type {DivisionTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import type {KeypadForm} from '../keypadForm';
import {predictRemainderMistakes} from '../mistakes/predictRemainderMistakes';

function divideWithRemainder({dividend, divisor}: DivisionTask) {
  return {
    quotient: Math.floor(dividend / divisor),
    remainder: dividend % divisor,
  };
}

function listCaptions(task: DivisionTask): Message[] {
  const {dividend, divisor} = task;
  const {quotient, remainder} = divideWithRemainder(task);
  const product = quotient * divisor;
  const values = {dividend, divisor, quotient, remainder, product};
  return [
    {key: 'keypad.steps.division.ask', values},
    {key: 'keypad.steps.division.fit', values: {...values, count: quotient}},
    {
      key: `keypad.steps.division.${remainder === 0 ? 'exact' : 'subtract'}`,
      values,
    },
    {key: 'keypad.steps.division.verify', values},
  ];
}

export const divisionForm: KeypadForm<DivisionTask> = {
  listBoxIds: () => ['quotient', 'remainder'],
  maxLength: 2,
  solveTask(task) {
    const {quotient, remainder} = divideWithRemainder(task);
    return [String(quotient), String(remainder)];
  },
  predictMistakes: ({dividend, divisor}) =>
    predictRemainderMistakes(dividend, divisor),
  getDefaultHintKey: () => 'hints.keypad.division',
  describeTask: ({dividend, divisor}) => ({
    key: 'expressions.divide',
    values: {left: dividend, right: divisor},
  }),
  describeAnswer: task => ({
    key: 'expressions.remainder',
    values: divideWithRemainder(task),
  }),
  listCaptions,
};
