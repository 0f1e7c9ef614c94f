import type {Solver} from './solver';

export const keypadSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
