import {MEASURE_BASES} from '../../../config/measures';
import type {QuantitySumTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import {applyOperator} from '../applyOperator';
import type {KeypadForm} from '../keypadForm';
import {predictQuantitySumMistakes} from '../mistakes/predictQuantityMistakes';
import {splitQuantity} from '../splitQuantity';

const STEPS = {
  add: ['addMajors', 'addMinors', 'carry'],
  subtract: ['compareMinors', 'borrow', 'subtractParts'],
} as const;

export function createOperandValues({measure, left, right}: QuantitySumTask) {
  const {major: leftMajor, minor: leftMinor} = splitQuantity(measure, left);
  const {major: rightMajor, minor: rightMinor} = splitQuantity(measure, right);
  return {leftMajor, leftMinor, rightMajor, rightMinor};
}

function computeResult({measure, operator, left, right}: QuantitySumTask) {
  return splitQuantity(measure, applyOperator(operator, left, right));
}

function listCaptions(task: QuantitySumTask): Message[] {
  const operands = createOperandValues(task);
  const values = {
    ...operands,
    ...computeResult(task),
    majorSum: operands.leftMajor + operands.rightMajor,
    minorSum: operands.leftMinor + operands.rightMinor,
    reducedMajor: operands.leftMajor - 1,
    increasedMinor: operands.leftMinor + MEASURE_BASES[task.measure],
  };
  return STEPS[task.operator].map(step => ({
    key: `keypad.measures.${task.measure}.steps.${step}`,
    values,
  }));
}

export const quantitySumForm: KeypadForm<QuantitySumTask> = {
  listBoxIds: () => ['major', 'minor'],
  maxLength: 4,
  solveTask(task) {
    const {major, minor} = computeResult(task);
    return [String(major), String(minor)];
  },
  predictMistakes: predictQuantitySumMistakes,
  getDefaultHintKey: ({operator}) => `hints.keypad.${operator}Quantities`,
  describeTask: task => ({
    key: `keypad.measures.${task.measure}.expressions.${task.operator}`,
    values: createOperandValues(task),
  }),
  describeAnswer: task => ({
    key: `keypad.measures.${task.measure}.expressions.compound`,
    values: computeResult(task),
  }),
  listCaptions,
};
