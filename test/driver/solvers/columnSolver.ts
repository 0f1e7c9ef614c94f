import type {Locator, Page} from 'playwright-core';
import {
  findVisible,
  readLabel,
  tapCenter,
  tapElement,
  typeOnKeypad,
} from '../touch';
import {listWorkingRows, type WorkingRow} from './columnWorking';
import type {Solver} from './solver';

const INPUT_CELL_ID =
  /^cell-(result|partial|quotient|product|remainder|broughtDown)/;

async function readWorkingRows(page: Page): Promise<WorkingRow[]> {
  const label = await readLabel(page, 'question');
  const match = label.replace(/[.,]/g, '').match(/(\d+) (\S) (\d+)$/);
  if (!match) {
    throw new Error(
      `The question label "${label}" does not end in a calculation.`,
    );
  }
  return listWorkingRows(Number(match[1]), match[2], Number(match[3]));
}

/** Taps by position, because a cell under 44 pt is not a target of its own. */
export async function tapCell(cell: Locator) {
  await cell.scrollIntoViewIfNeeded();
  await tapCenter(cell);
}

/** Leaves the grid empty and the cursor on its first cell. */
async function clearGrid(page: Page) {
  const writtenCells = findVisible(page, INPUT_CELL_ID).filter({hasText: /\d/});
  while ((await writtenCells.count()) > 0) {
    const writtenCount = await writtenCells.count();
    await tapCell(writtenCells.last());
    for (let index = 0; index < writtenCount; index++) {
      await tapElement(page, 'key-erase');
    }
  }
  await tapElement(page, 'key-erase');
}

async function enterRows(page: Page, rows: WorkingRow[]) {
  await clearGrid(page);
  for (const [index, {rowId, keys}] of rows.entries()) {
    await typeOnKeypad(page, keys);
    const isLastRow = index === rows.length - 1;
    if (
      !isLastRow &&
      (await findVisible(page, `cell-${rowId}-${keys.length}`).count()) > 0
    ) {
      await tapElement(page, 'next-row');
    }
  }
}

export const columnSolver: Solver = {
  async enterRightAnswer(page) {
    await enterRows(page, await readWorkingRows(page));
  },
  async enterWrongAnswer(page) {
    const rows = await readWorkingRows(page);
    const {rowId, keys} = rows[rows.length - 1];
    const wrongKeys = `${(Number(keys[0]) + 1) % 10}${keys.slice(1)}`;
    await enterRows(page, [...rows.slice(0, -1), {rowId, keys: wrongKeys}]);
  },
};
