import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'ordering',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'ordering',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const orderingGenerators = {orderToMillion: generator};
