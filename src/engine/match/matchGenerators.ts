import type {UnitGenerator} from '../../types/generator';

const generator: UnitGenerator = {
  generateQuestion: ({index}) => ({
    gameType: 'match',
    key: String(index),
    prompt: {key: 'common.empty'},
  }),
  createExample: () => ({
    gameType: 'match',
    key: 'example',
    prompt: {key: 'common.empty'},
  }),
};

export const matchGenerators = {matchDecimals: generator};
