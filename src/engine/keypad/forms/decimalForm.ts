import type {DecimalTask} from '../../../types/games/keypad';
import {applyOperator} from '../applyOperator';
import {convertHundredthsToEntry} from '../entries';
import type {KeypadForm} from '../keypadForm';
import {predictDecimalMistakes} from '../mistakes/predictDecimalMistakes';

export const decimalForm: KeypadForm<DecimalTask> = {
  listBoxIds: () => ['answer'],
  maxLength: 7,
  solveTask: ({operator, left, right}) => [
    convertHundredthsToEntry(applyOperator(operator, left, right)),
  ],
  predictMistakes: ({operator, left, right, isMoney}) =>
    predictDecimalMistakes(operator, left, right, isMoney),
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
  listCaptions: () => [{key: 'hints.keypad.decimal'}],
};
