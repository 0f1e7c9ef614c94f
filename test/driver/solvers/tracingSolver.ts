import type {Solver} from './solver';

export const tracingSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
