import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'tiling',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'tiling',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const tilingGenerators = {tessellations: generator};
