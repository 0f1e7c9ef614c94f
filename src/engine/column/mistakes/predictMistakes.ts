import type {Calculation, FinalAnswer} from '../../../types/games/column';
import type {MistakePrediction} from '../../../types/marking';
import {calculateAnswer} from '../../../utils/calculation';
import {alignOperands} from '../digits';
import {listAdditionFaults} from './additionFaults';
import {listAlignmentFaults} from './alignmentFaults';
import {listDivisionFaults} from './divisionFaults';
import type {FaultyAnswer} from './faultyAnswer';
import {listMultiplicationFaults} from './multiplicationFaults';
import {listSubtractionFaults} from './subtractionFaults';

export function formatAnswerKey({value, remainder = 0}: FinalAnswer): string {
  return `${value}r${remainder}`;
}

function listAdditiveFaults(calculation: Calculation): FaultyAnswer[] {
  const {top, bottom, scale} = alignOperands(calculation);
  const faults =
    calculation.operator === 'add'
      ? listAdditionFaults([top, bottom])
      : listSubtractionFaults(top, bottom);
  return calculation.hasDecimals
    ? faults.map(fault => ({...fault, value: fault.value * scale}))
    : [...faults, ...listAlignmentFaults(calculation)];
}

function listFaults(calculation: Calculation): FaultyAnswer[] {
  const {operator, left, right} = calculation;
  switch (operator) {
    case 'multiply':
      return listMultiplicationFaults(left, right);
    case 'divide':
      return listDivisionFaults(left, right);
    default:
      return listAdditiveFaults(calculation);
  }
}

export function predictMistakes(calculation: Calculation): MistakePrediction[] {
  const rightKey = formatAnswerKey(calculateAnswer(calculation));
  return listFaults(calculation)
    .filter(fault => fault.value >= 0)
    .map(fault => ({
      mistakeId: fault.mistakeId,
      answerKey: formatAnswerKey(fault),
      highlights: [],
      familyHintKey: fault.familyHintKey,
    }))
    .filter(({answerKey}) => answerKey !== rightKey);
}
