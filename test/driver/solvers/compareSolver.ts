import type {Page} from 'playwright-core';
import {findVisible, tapLocator} from '../touch';
import type {Solver} from './solver';

const PAIR_COUNT = 3;
const SIGN_COUNT = 3;

/** Returns the index of the right sign among "<", "=" and ">". */
function solvePair(label: string): number {
  const [[leftTop, leftBottom], [rightTop, rightBottom]] = [
    ...label.matchAll(/(\d+)(?:\/(\d+))?/g),
  ].map(([, top, bottom = '1']) => [Number(top), Number(bottom)]);
  return Math.sign(leftTop * rightBottom - rightTop * leftBottom) + 1;
}

/** Taps a sign for every pair: a wrong one at each of `wrongIndices`. */
export async function tapSigns(page: Page, wrongIndices: number[]) {
  const groups = findVisible(page, 'board-compare').getByRole('radiogroup');
  for (let index = 0; index < PAIR_COUNT; index++) {
    const group = groups.nth(index);
    const signIndex = solvePair((await group.getAttribute('aria-label')) ?? '');
    const offset = wrongIndices.includes(index) ? 1 : 0;
    await tapLocator(
      group.getByRole('radio').nth((signIndex + offset) % SIGN_COUNT),
    );
  }
}

export const compareSolver: Solver = {
  enterRightAnswer: page => tapSigns(page, []),
  enterWrongAnswer: page => tapSigns(page, [1]),
};
