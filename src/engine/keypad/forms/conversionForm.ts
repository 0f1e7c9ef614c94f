import type {ConversionTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import type {KeypadForm} from '../keypadForm';
import {predictConversionMistakes} from '../mistakes/predictQuantityMistakes';
import {splitQuantity} from '../splitQuantity';

export function createConversionValues({measure, total}: ConversionTask) {
  return {total, ...splitQuantity(measure, total)};
}

function describeTask(task: ConversionTask): Message {
  const values = createConversionValues(task);
  const minorKey = values.minor === 0 ? 'majorToMinor' : 'toMinor';
  const name = task.target === 'minor' ? minorKey : 'toCompound';
  return {key: `keypad.measures.${task.measure}.expressions.${name}`, values};
}

function listCaptions(task: ConversionTask): Message[] {
  const {total, major, minor} = createConversionValues(task);
  const values = {total, major, minor, converted: total - minor};
  const toMinorSteps = ['base', 'multiply', 'addRest'] as const;
  const steps =
    task.target === 'minor'
      ? toMinorSteps.slice(0, minor === 0 ? -1 : undefined)
      : (['base', 'group', 'keepRest'] as const);
  return steps.map(step => ({
    key: `keypad.measures.${task.measure}.steps.${step}`,
    values,
  }));
}

export const conversionForm: KeypadForm<ConversionTask> = {
  listBoxIds: ({target}) =>
    target === 'minor' ? ['minor'] : ['major', 'minor'],
  maxLength: 4,
  solveTask({measure, total, target}) {
    const {major, minor} = splitQuantity(measure, total);
    return (target === 'minor' ? [total] : [major, minor]).map(String);
  },
  predictMistakes: predictConversionMistakes,
  getDefaultHintKey: ({measure}) => `hints.keypad.${measure}`,
  describeTask,
  describeAnswer: task => ({
    key: `keypad.measures.${task.measure}.expressions.${task.target}`,
    values: createConversionValues(task),
  }),
  listCaptions,
};
