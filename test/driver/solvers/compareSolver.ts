import type {Solver} from './solver';

export const compareSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
