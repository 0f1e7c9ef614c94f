import type {Page} from 'playwright-core';
import {findVisible, tapLocator, tapPoint} from '../touch';

export interface GridCell {
  x: number;
  y: number;
  /** The part of the label that says what the cell holds. */
  content: string;
  isButton: boolean;
  /** In page coordinates. */
  center: {x: number; y: number};
}

/** Reads the labelled cells of a mirror or tracing board. */
export async function readGridCells(page: Page): Promise<GridCell[]> {
  const cells = findVisible(page, /^cell-\d-\d$/);
  await cells.first().waitFor();
  return cells.evaluateAll(elements =>
    elements.map(element => {
      const [position, content] = (
        element.getAttribute('aria-label') ?? ''
      ).split(': ');
      const [row, column] = (position.match(/\d+/g) ?? []).map(Number);
      const box = element.getBoundingClientRect();
      return {
        x: column - 1,
        y: row - 1,
        content,
        isButton: element.getAttribute('role') === 'button',
        center: {x: box.x + box.width / 2, y: box.y + box.height / 2},
      };
    }),
  );
}

export async function tapCells(page: Page, cells: GridCell[]) {
  for (const {center} of cells) {
    await tapPoint(page, center);
  }
}

export async function clearDrawing(page: Page) {
  const button = findVisible(page, 'clear');
  if (await button.isEnabled()) {
    await tapLocator(button);
  }
}
