import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'column',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'column',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const columnGenerators = {
  addSubtractThreeDigits: generator,
  multiplyByOneDigit: generator,
  addSubtractFourDigits: generator,
  multiplyByTwoDigits: generator,
  divideTwoDigitsByOne: generator,
  divideByOneDigit: generator,
  multiplyByThreeDigits: generator,
  divideByTwoDigits: generator,
  addSubtractToMillion: generator,
};
