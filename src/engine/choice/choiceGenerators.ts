import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'choice',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'choice',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const choiceGenerators = {exactDivision: generator};
