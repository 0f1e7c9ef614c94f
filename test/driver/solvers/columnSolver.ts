import type {Solver} from './solver';

export const columnSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
