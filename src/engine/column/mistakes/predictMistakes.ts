import type {Calculation, FinalAnswer} from '../../../types/games/column';
import type {MistakePrediction} from '../../../types/marking';
import {calculateAnswer} from '../../../utils/calculation';
import {filterByAnswerKey} from '../../predictions';
import {alignOperands} from '../digits';
import {listAdditionFaults} from './additionFaults';
import {listAlignmentFaults} from './alignmentFaults';
import {listDivisionFaults} from './divisionFaults';
import type {FaultyAnswer} from './faultyAnswer';
import {
  listDecimalFaults,
  listRemainderFaults,
  listTableFaults,
} from './mentalFaults';
import {listMultiplicationFaults} from './multiplicationFaults';
import {listSubtractionFaults} from './subtractionFaults';

export function formatAnswerKey({value, remainder = 0}: FinalAnswer): string {
  return `${value}r${remainder}`;
}

/** Appends the `general` faults, except those that a `specific` one already explains. */
function mergeFaults(
  specific: FaultyAnswer[],
  general: FaultyAnswer[],
): FaultyAnswer[] {
  const specificKeys = specific.map(formatAnswerKey);
  return [
    ...specific,
    ...general.filter(fault => !specificKeys.includes(formatAnswerKey(fault))),
  ];
}

function listAdditiveFaults(calculation: Calculation): FaultyAnswer[] {
  const {top, bottom, scale} = alignOperands(calculation);
  const faults =
    calculation.operator === 'add'
      ? listAdditionFaults([top, bottom])
      : listSubtractionFaults(top, bottom);
  return calculation.hasDecimals
    ? mergeFaults(
        listDecimalFaults(calculation),
        faults.map(fault => ({...fault, value: fault.value * scale})),
      )
    : [...faults, ...listAlignmentFaults(calculation)];
}

function listFaults(calculation: Calculation): FaultyAnswer[] {
  const {operator, left, right} = calculation;
  switch (operator) {
    case 'multiply':
      return mergeFaults(
        listTableFaults(left, right),
        listMultiplicationFaults(left, right),
      );
    case 'divide':
      return [
        ...listDivisionFaults(left, right),
        ...listRemainderFaults(left, right),
      ];
    default:
      return listAdditiveFaults(calculation);
  }
}

/** The highlights stay empty: markDraft derives them from the first wrong cell. */
export function createPrediction(fault: FaultyAnswer): MistakePrediction {
  return {
    mistakeId: fault.mistakeId,
    answerKey: formatAnswerKey(fault),
    highlights: [],
    familyHintKey: fault.familyHintKey,
  };
}

export function predictMistakes(calculation: Calculation): MistakePrediction[] {
  const expectedKey = formatAnswerKey(calculateAnswer(calculation));
  return listFaults(calculation)
    .filter(fault => fault.value >= 0)
    .map(createPrediction)
    .filter(({answerKey}) => answerKey !== expectedKey);
}

/** Lists the mistakes that end in `answer`. */
export function diagnoseAnswer(
  calculation: Calculation,
  answer: FinalAnswer,
): MistakePrediction[] {
  return filterByAnswerKey(
    predictMistakes(calculation),
    formatAnswerKey(answer),
  );
}
