import type {Solver} from './solver';

export const chartSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
