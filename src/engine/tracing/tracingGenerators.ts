import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'tracing',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'tracing',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const tracingGenerators = {shapes: generator};
