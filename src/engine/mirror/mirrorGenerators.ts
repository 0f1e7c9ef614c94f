import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'mirror',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'mirror',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const mirrorGenerators = {symmetry: generator};
