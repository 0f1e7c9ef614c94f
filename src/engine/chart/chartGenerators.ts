import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'chart',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'chart',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const chartGenerators = {charts: generator};
