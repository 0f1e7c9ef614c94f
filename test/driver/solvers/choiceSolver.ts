import type {Solver} from './solver';

export const choiceSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
