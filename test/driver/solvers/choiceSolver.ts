import type {Page} from 'playwright-core';
import {readLabel, tapElement} from '../touch';
import type {Solver} from './solver';

async function computeQuotient(page: Page): Promise<number> {
  const label = await readLabel(page, 'question');
  const match = label.match(/(\d+) [:÷] (\d+)$/);
  if (!match) {
    throw new Error(`The question label "${label}" ends in no division.`);
  }
  return Number(match[1]) / Number(match[2]);
}

export const choiceSolver: Solver = {
  async enterRightAnswer(page) {
    await tapElement(page, `choice-${await computeQuotient(page)}`);
  },
  async enterWrongAnswer(page) {
    const quotient = await computeQuotient(page);
    await tapElement(page, `choice-${quotient === 10 ? 9 : quotient + 1}`);
  },
};
