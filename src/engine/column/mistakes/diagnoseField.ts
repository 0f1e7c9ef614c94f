import type {CellDigits} from '../../../types/games/column';
import type {MistakePrediction} from '../../../types/marking';
import type {Cursor} from '../cursor';
import {readField} from '../readWorking';
import {listAdditionFaults} from './additionFaults';
import type {FaultyAnswer} from './faultyAnswer';
import {listTableFaults} from './mentalFaults';
import {listRowFaults} from './multiplicationFaults';
import {createPrediction} from './predictMistakes';
import {listSubtractionFaults} from './subtractionFaults';

function listFieldFaults(
  {field, nextField}: Cursor,
  value: number,
  digits: CellDigits,
): FaultyAnswer[] {
  if (!field.task) {
    return [];
  }
  const {operator, operands} = field.task;
  const [left, right] = operands;
  switch (operator) {
    case 'add':
      return listAdditionFaults(operands);
    case 'subtract':
      // A one-digit difference matches some faulty rule by chance too often.
      return value < 10 ? [] : listSubtractionFaults(left, right);
    case 'multiply':
      return [...listTableFaults(left, right), ...listRowFaults(left, right)];
    case 'divide': {
      // The product under it shows that the digit was an estimate and not a slip.
      const isEstimate =
        nextField && readField(nextField, digits) === value * right;
      const mistakeId = value * right > left ? 'rem-overshoot' : 'rem-too-big';
      return isEstimate ? [{mistakeId, value}] : [];
    }
  }
}

/** Lists the mistakes that produce what is written in the first wrong field. */
export function diagnoseField(
  firstWrong: Cursor,
  digits: CellDigits,
): MistakePrediction[] {
  const value = readField(firstWrong.field, digits);
  if (value === null) {
    return [];
  }
  return listFieldFaults(firstWrong, value, digits)
    .filter(fault => fault.value === value)
    .map(createPrediction);
}
