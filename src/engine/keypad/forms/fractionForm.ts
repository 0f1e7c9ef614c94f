import type {FractionTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import {applyOperator} from '../applyOperator';
import type {KeypadForm} from '../keypadForm';
import {predictFractionMistakes} from '../mistakes/predictFractionMistakes';

function computeNumerator({operator, left, right}: FractionTask): number {
  return applyOperator(operator, left, right);
}

function classifyResult(numerator: number, denominator: number) {
  if (numerator === denominator) {
    return 'whole';
  }
  return numerator < denominator ? 'proper' : 'improper';
}

function listCaptions(task: FractionTask): Message[] {
  const {operator, left, right, denominator} = task;
  const numerator = computeNumerator(task);
  const values = {left, right, numerator, denominator};
  const resultKind = classifyResult(numerator, denominator);
  return [
    {key: 'keypad.steps.fraction.pieces', values},
    {key: `keypad.steps.fraction.${operator}`, values},
    {key: `keypad.steps.fraction.${resultKind}`, values},
  ];
}

export const fractionForm: KeypadForm<FractionTask> = {
  listBoxIds: () => ['numerator', 'denominator'],
  maxLength: 3,
  solveTask: task => [String(computeNumerator(task)), String(task.denominator)],
  isEquivalent(task, entries) {
    const [numerator, denominator] = entries.map(Number);
    return (
      denominator > 0 &&
      numerator * task.denominator === computeNumerator(task) * denominator
    );
  },
  predictMistakes: predictFractionMistakes,
  getDefaultHintKey: ({operator}) => `hints.keypad.${operator}Fractions`,
  describeTask: ({operator, left, right, denominator}) => ({
    key: `keypad.expressions.${operator}Fractions`,
    values: {left, right, denominator},
  }),
  describeAnswer: task => ({
    key: 'keypad.expressions.fraction',
    values: {numerator: computeNumerator(task), denominator: task.denominator},
  }),
  listCaptions,
};
