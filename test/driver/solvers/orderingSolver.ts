import type {Solver} from './solver';

export const orderingSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
