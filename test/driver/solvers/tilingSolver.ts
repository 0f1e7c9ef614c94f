import type {Solver} from './solver';

export const tilingSolver: Solver = {
  async enterRightAnswer() {},
  async enterWrongAnswer() {},
};
