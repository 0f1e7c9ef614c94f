import type {Page} from 'playwright-core';

/**
 * Fills in a board from what the screen shows, with arithmetic of its own.
 * Both methods work from any state of the draft, and neither presses Check.
 */
export interface Solver {
  enterRightAnswer(page: Page): Promise<void>;
  /** Enters a finished answer that is wrong. */
  enterWrongAnswer(page: Page): Promise<void>;
}
