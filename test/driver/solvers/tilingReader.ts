import type {Page} from 'playwright-core';
import {findVisible} from '../touch';
import {readLabels} from './dragBoard';

/** A point in cells. Four of them sample each cell, one near each edge. */
export type Sample = [x: number, y: number];

interface Stack {
  /** The tile's shape and colour, in words. */
  name: string;
  turns: number;
  tileCount: number;
}

export interface Shape {
  /** The unturned tile, with its bounding box at the origin. */
  samples: Sample[];
  width: number;
  height: number;
}

export interface Cell {
  x: number;
  y: number;
  /** The name and the turns of each tile on the cell. */
  tiles: Pick<Stack, 'name' | 'turns'>[];
}

// Passed as text: TypeScript runners inject helpers into functions, which the page lacks.
const READ_SHAPES_SOURCE = `selector => [...document.querySelectorAll(selector)]
  .filter(path => path.checkVisibility())
  .map(path => {
    const box = path.getBBox();
    const samples = [];
    for (let y = box.y; y < box.y + box.height; y++)
      for (let x = box.x; x < box.x + box.width; x++)
        for (const [dx, dy] of [[0.5, 0.25], [0.75, 0.5], [0.5, 0.75], [0.25, 0.5]])
          if (path.isPointInFill(new DOMPoint(x + dx, y + dy))) samples.push([x + dx, y + dy]);
    return {samples, width: box.width, height: box.height};
  })`;

function readShapes(page: Page, selector: string): Promise<Shape[]> {
  return page.evaluate(`(${READ_SHAPES_SOURCE})(${JSON.stringify(selector)})`);
}

function readIntegers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Parses the tiles after a label's colon, each written as "name (turns)". */
function parseTiles(label: string) {
  const contents = label.slice(label.indexOf(': ') + 2);
  return [...contents.matchAll(/([^+(]+) \((\d)[^)]*\)/g)].map(
    ([, name, turns]) => ({
      name: name.trim(),
      turns: Number(turns),
    }),
  );
}

export async function readStacks(page: Page): Promise<Stack[]> {
  return (await readLabels(findVisible(page, 'tile-stack'))).map(label => ({
    ...parseTiles(label)[0],
    tileCount: readIntegers(label)[0],
  }));
}

export async function readCells(
  page: Page,
  testID: 'cell-floor' | 'cell-fixed',
): Promise<Cell[]> {
  return (await readLabels(findVisible(page, testID))).map(label => {
    const [row, column] = readIntegers(label);
    return {x: column - 1, y: row - 1, tiles: parseTiles(label)};
  });
}

/** Reads a board on which no tile is laid. */
export async function readEmptyBoard(page: Page) {
  const stacks = await readStacks(page);
  const [floor] = await readShapes(page, '[data-testid=floor-outline]');
  // The sprites are in stack order.
  const shapes = await readShapes(
    page,
    '[data-testid=drag-sprite] [data-testid=tile-outline]',
  );
  return {
    floor: floor.samples,
    stacks: stacks.map(stack => ({
      ...stack,
      ...shapes.splice(0, stack.tileCount)[0],
    })),
    floorCells: await readCells(page, 'cell-floor'),
    fixedCells: await readCells(page, 'cell-fixed'),
  };
}

export type Board = Awaited<ReturnType<typeof readEmptyBoard>>;
