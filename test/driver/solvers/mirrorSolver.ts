import type {Page} from 'playwright-core';
import {findVisible, tapLocator} from '../touch';
import {
  clearDrawing,
  readGridCells,
  tapCells,
  type GridCell,
} from './gridCells';
import type {Solver} from './solver';

/** Pairs each paintable cell with the content of its mirror image. */
function pairCells(cells: GridCell[]) {
  const maxX = Math.max(...cells.map(cell => cell.x));
  const maxY = Math.max(...cells.map(cell => cell.y));
  const buttons = cells.filter(cell => cell.isButton);
  // The paintable half lies along the axis's normal from the centre of the grid.
  const normalX = Math.sign(
    buttons.reduce((sum, cell) => sum + cell.x - maxX / 2, 0),
  );
  const normalY = Math.sign(
    buttons.reduce((sum, cell) => sum + cell.y - maxY / 2, 0),
  );
  return buttons.map(cell => {
    const distance =
      ((cell.x - maxX / 2) * normalX + (cell.y - maxY / 2) * normalY) /
      (normalX ** 2 + normalY ** 2);
    const image = cells.find(
      ({x, y}) =>
        x === cell.x - 2 * distance * normalX &&
        y === cell.y - 2 * distance * normalY,
    );
    return {...cell, expectedContent: image?.content};
  });
}

async function enterRightAnswer(page: Page) {
  const cells = pairCells(await readGridCells(page));
  await clearDrawing(page);
  for (const paint of await findVisible(page, 'paint').all()) {
    const name = await paint.getAttribute('aria-label');
    await tapLocator(paint);
    await tapCells(
      page,
      cells.filter(cell => cell.expectedContent === name),
    );
  }
}

export const mirrorSolver: Solver = {
  enterRightAnswer,
  /** Fills the whole paintable half with one paint. */
  async enterWrongAnswer(page) {
    const cells = await readGridCells(page);
    await clearDrawing(page);
    await tapCells(
      page,
      cells.filter(cell => cell.isButton),
    );
  },
};
