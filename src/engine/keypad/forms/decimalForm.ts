import type {DecimalTask} from '../../../types/games/keypad';
import {createColumnQuestion} from '../../column/createColumnQuestion';
import {createWrittenMethod} from '../../column/createWrittenMethod';
import {diagnoseAnswer} from '../../column/mistakes/predictMistakes';
import {applyOperator} from '../applyOperator';
import {convertEntryToHundredths, convertHundredthsToEntry} from '../entries';
import type {KeypadForm} from '../keypadForm';
import {predictDecimalMistakes} from '../mistakes/predictDecimalMistakes';

/** The same calculation on the column grid, which draws its worked answer. */
export function createDecimalColumnQuestion(task: DecimalTask) {
  return createColumnQuestion({...task, hasDecimals: true});
}

/** Finds the carry and borrow mistakes, which decimals share with integers. */
function diagnoseWorking(task: DecimalTask, [entry]: string[]) {
  const value = convertEntryToHundredths(entry);
  return value === null
    ? []
    : diagnoseAnswer({...task, hasDecimals: true}, {value}).filter(
        ({mistakeId}) => /^(add|sub)-/.test(mistakeId),
      );
}

export const decimalForm: KeypadForm<DecimalTask> = {
  listBoxIds: () => ['answer'],
  maxLength: 7,
  solveTask: ({operator, left, right}) => [
    convertHundredthsToEntry(applyOperator(operator, left, right)),
  ],
  predictMistakes: ({operator, left, right, isMoney}) =>
    predictDecimalMistakes(operator, left, right, isMoney),
  diagnoseWorking,
  getDefaultHintKey: () => 'hints.keypad.decimal',
  describeTask: ({operator, left, right, isMoney}) => ({
    key: isMoney
      ? `keypad.expressions.${operator}Prices`
      : `expressions.${operator}Decimals`,
    values: {left, right},
  }),
  describeAnswer: ({operator, left, right, isMoney}) => ({
    key: isMoney ? 'keypad.expressions.price' : 'expressions.decimal',
    values: {value: applyOperator(operator, left, right)},
  }),
  listCaptions: task =>
    createWrittenMethod(createDecimalColumnQuestion(task)).steps.map(
      step => step.caption,
    ),
};
