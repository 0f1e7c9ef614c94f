import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'compare',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'compare',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const compareGenerators = {compareFractions: generator};
