import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'keypad',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'keypad',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const keypadGenerators = {
  tables: generator,
  remainderByOneDigit: generator,
  addSubtractDecimals: generator,
  remainderByTwoDigits: generator,
  addSubtractFractions: generator,
  compoundQuantities: generator,
};
