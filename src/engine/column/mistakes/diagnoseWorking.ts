import type {
  Calculation,
  CellDigits,
  FinalAnswer,
} from '../../../types/games/column';
import type {MistakePrediction} from '../../../types/marking';
import type {Cursor} from '../cursor';
import {readField} from '../readWorking';
import {listAdditionFaults} from './additionFaults';
import type {FaultyAnswer} from './faultyAnswer';
import {listTableFaults} from './mentalFaults';
import {listRowFaults} from './multiplicationFaults';
import {createPrediction, diagnoseAnswer} from './predictMistakes';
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
function diagnoseField(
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

/** Omitting a zero shifts every later row, so the quotient alone is the evidence. */
function diagnoseOmittedZero(
  calculation: Calculation,
  {value}: FinalAnswer,
): MistakePrediction[] {
  const {operator, left, right} = calculation;
  return operator === 'divide'
    ? diagnoseAnswer(calculation, {value, remainder: left % right}).filter(
        ({mistakeId}) => mistakeId === 'ldiv-middle-zero',
      )
    : [];
}

/** A mistake that explains the final answer takes precedence over one that explains one row. */
export function diagnoseWorking(
  calculation: Calculation,
  answer: FinalAnswer,
  firstWrong: Cursor,
  digits: CellDigits,
): MistakePrediction[] {
  const diagnoses = [
    diagnoseAnswer(calculation, answer),
    diagnoseOmittedZero(calculation, answer),
    diagnoseField(firstWrong, digits),
  ];
  return diagnoses.find(matches => matches.length > 0) ?? [];
}
