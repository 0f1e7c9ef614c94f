import type {Solver} from './solver';

export const mirrorSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
