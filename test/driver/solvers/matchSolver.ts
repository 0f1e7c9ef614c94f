import type {Solver} from './solver';

export const matchSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
