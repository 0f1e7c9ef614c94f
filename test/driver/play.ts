import type {Page} from 'playwright-core';
import {chartSolver} from './solvers/chartSolver';
import {choiceSolver} from './solvers/choiceSolver';
import {columnSolver} from './solvers/columnSolver';
import {compareSolver} from './solvers/compareSolver';
import {keypadSolver} from './solvers/keypadSolver';
import {matchSolver} from './solvers/matchSolver';
import {mirrorSolver} from './solvers/mirrorSolver';
import {orderingSolver} from './solvers/orderingSolver';
import type {Solver} from './solvers/solver';
import {tilingSolver} from './solvers/tilingSolver';
import {tracingSolver} from './solvers/tracingSolver';
import {findVisible, tapElement} from './touch';

const SOLVER_BY_BOARD: Record<string, Solver> = {
  'board-chart': chartSolver,
  'board-choice': choiceSolver,
  'board-column': columnSolver,
  'board-compare': compareSolver,
  'board-keypad': keypadSolver,
  'board-match': matchSolver,
  'board-mirror': mirrorSolver,
  'board-ordering': orderingSolver,
  'board-tiling': tilingSolver,
  'board-tracing': tracingSolver,
};

export async function getSolver(page: Page): Promise<Solver> {
  const board = findVisible(page, /^board-[a-z]+$/);
  await board.locator('> * > *').first().waitFor({state: 'attached'});
  return SOLVER_BY_BOARD[(await board.getAttribute('data-testid')) ?? ''];
}

export async function openFirstProfile(page: Page) {
  await tapElement(page, 'profile-card');
  await findVisible(page, 'screen-map').waitFor();
}

/** Goes from the map to the first question of a unit. */
export async function startUnit(page: Page, unitId: number) {
  await tapElement(page, `unit-${unitId}`);
  await tapElement(page, 'play');
  await findVisible(page, 'question').waitFor();
}

export async function submitRightAnswer(page: Page) {
  await (await getSolver(page)).enterRightAnswer(page);
  await tapElement(page, 'check');
  await findVisible(page, 'cheer').waitFor();
}

export async function submitWrongAnswer(page: Page) {
  await (await getSolver(page)).enterWrongAnswer(page);
  await tapElement(page, 'check');
}

/** Activates Next as a screen reader does, because a touch this soon after Check counts as a double tap. */
export function pressNext(page: Page) {
  return findVisible(page, 'next').dispatchEvent('click');
}

export async function solveQuestions(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index++) {
    await submitRightAnswer(page);
    await pressNext(page);
  }
}

/** Plays a whole round, the first `correctCount` questions right, and waits for the results. */
export async function playRound(page: Page, correctCount = 10) {
  await solveQuestions(page, correctCount);
  for (let index = correctCount; index < 10; index++) {
    await submitWrongAnswer(page);
    await submitWrongAnswer(page);
    await pressNext(page);
  }
  await findVisible(page, 'screen-results').waitFor();
}
