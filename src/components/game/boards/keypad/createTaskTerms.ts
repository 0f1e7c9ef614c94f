import {splitQuantity} from '../../../../engine/keypad/splitQuantity';
import type {
  DecimalTask,
  KeypadTask,
  Measure,
} from '../../../../types/games/keypad';
import type {Language} from '../../../../types/language';
import type {Translate} from '../../../../types/message';
import {
  formatHundredths,
  formatInteger,
  NOTATION,
} from '../../../../utils/notation';
import {
  createOperationTerms,
  createSymbol,
  OPERATOR_SIGNS,
  type Term,
} from './terms';
import {createUnitTerm, listAmountTerms} from './unitTerms';

function createDecimalTerms(task: DecimalTask, language: Language): Term[] {
  const createOperand = (hundredths: number, id: string) => {
    const minDecimals = task.isMoney && hundredths % 100 !== 0 ? 2 : 0;
    const text = formatHundredths(hundredths, language, minDecimals);
    return listAmountTerms(createSymbol(text, id), task, language);
  };
  return [
    ...createOperand(task.left, 'left'),
    createSymbol(OPERATOR_SIGNS[task.operator], 'operator'),
    ...createOperand(task.right, 'right'),
  ];
}

function createFractionTerm(numerator: number, denominator: number): Term {
  return {
    type: 'fraction',
    numerator: createSymbol(numerator),
    denominator: createSymbol(denominator, 'denominator'),
  };
}

function createCompoundTerms(
  measure: Measure,
  total: number,
  translate: Translate,
): Term[] {
  const counts = splitQuantity(measure, total);
  return (['major', 'minor'] as const)
    .filter(unit => counts[unit] > 0)
    .flatMap(unit => [
      createSymbol(counts[unit]),
      createUnitTerm(measure, unit, counts[unit], translate),
    ]);
}

/** Returns the left side of a task's equation. */
export function createTaskTerms(
  task: KeypadTask,
  language: Language,
  translate: Translate,
): Term[] {
  switch (task.kind) {
    case 'product':
      return createOperationTerms(task.left, '×', task.right);
    case 'division':
      return createOperationTerms(
        task.dividend,
        NOTATION[language].divisionSign,
        task.divisor,
      );
    case 'decimal':
      return createDecimalTerms(task, language);
    case 'fraction':
      return [
        createFractionTerm(task.left, task.denominator),
        createSymbol(OPERATOR_SIGNS[task.operator], 'operator'),
        createFractionTerm(task.right, task.denominator),
      ];
    case 'conversion':
      return task.target === 'minor'
        ? createCompoundTerms(task.measure, task.total, translate)
        : [
            createSymbol(formatInteger(task.total, language)),
            createUnitTerm(task.measure, 'minor', task.total, translate),
          ];
    case 'quantitySum':
      return [
        ...createCompoundTerms(task.measure, task.left, translate),
        createSymbol(OPERATOR_SIGNS[task.operator], 'operator'),
        ...createCompoundTerms(task.measure, task.right, translate),
      ];
  }
}
