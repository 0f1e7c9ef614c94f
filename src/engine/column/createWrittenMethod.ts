import {lruMemoize} from '@reduxjs/toolkit';
import type {
  Calculation,
  CellDigits,
  ColumnOperator,
  ColumnQuestion,
} from '../../types/games/column';
import type {Message} from '../../types/message';
import type {MethodStep, WrittenMethod} from '../../types/writtenMethod';
import {calculateAnswer} from '../../utils/calculation';
import {createAddition} from './methods/createAddition';
import {createDivision} from './methods/createDivision';
import {createMultiplication} from './methods/createMultiplication';
import {createSubtraction} from './methods/createSubtraction';

const METHOD_FACTORIES: Record<
  ColumnOperator,
  (question: ColumnQuestion) => WrittenMethod
> = {
  add: createAddition,
  subtract: createSubtraction,
  multiply: createMultiplication,
  divide: createDivision,
};

function createNarrationStep(caption: Message): MethodStep {
  return {caption, sourceIds: [], writes: {}};
}

/** The result, with the calculation that checks it. */
function createCheckCaption(calculation: Calculation): Message {
  const {operator, left, right, hasDecimals} = calculation;
  const {value, remainder = 0} = calculateAnswer(calculation);
  const decimalKey = operator === 'add' ? 'addDecimals' : 'subtractDecimals';
  return {
    key: `column.checks.${hasDecimals ? decimalKey : operator}`,
    values: {left, right, value, remainder},
  };
}

/** Memoized for the latest `question`, which every key press asks for. */
export const createWrittenMethod = lruMemoize(
  (question: ColumnQuestion): WrittenMethod => {
    const {operator, hasDecimals} = question;
    const method = METHOD_FACTORIES[operator](question);
    return {
      ...method,
      steps: [
        createNarrationStep({
          key: `column.layouts.${hasDecimals ? 'decimals' : operator}`,
        }),
        ...method.steps,
        createNarrationStep(createCheckCaption(question)),
      ],
    };
  },
);

/** Returns everything that is on the paper after `steps`. */
export function replaySteps(steps: MethodStep[]): CellDigits {
  return Object.assign({}, ...steps.map(step => step.writes));
}
