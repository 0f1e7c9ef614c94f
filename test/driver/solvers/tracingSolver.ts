import type {Page} from 'playwright-core';
import {findVisible, readLabel} from '../touch';
import {
  clearDrawing,
  readGridCells,
  tapCells,
  type GridCell,
} from './gridCells';
import {getVertexCount, searchShape, type Vertex} from './shapeOracle';
import type {Solver} from './solver';

/** In matching order: «ορθογώνιο τρίγωνο» contains two other names. */
const SHAPE_PATTERNS = {
  rightTriangle: /ορθογώνιο τρίγωνο|right-angled triangle/,
  triangle: /τρίγωνο|triangle/,
  square: /τετράγωνο|square/,
  rectangle: /ορθογώνιο|rectangle/,
  rhombus: /ρόμβο|rhombus/,
  parallelogram: /παραλληλόγραμμο|parallelogram/,
  trapezoid: /τραπέζιο|trapezium/,
  pentagon: /πεντάγωνο|pentagon/,
  hexagon: /εξάγωνο|hexagon/,
};

async function readShapeName(page: Page): Promise<string> {
  const prompt = await readLabel(page, 'question');
  const entry = Object.entries(SHAPE_PATTERNS).find(([, pattern]) =>
    pattern.test(prompt),
  );
  if (!entry) {
    throw new Error(`The prompt "${prompt}" names no shape.`);
  }
  return entry[0];
}

/** Reads the polylines of a drawn path, in grid coordinates. */
async function readLines(page: Page, testID: string): Promise<Vertex[][]> {
  const pathData = await findVisible(page, 'board-tracing')
    .getByTestId(testID)
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')).join(''));
  return pathData
    .split('M')
    .slice(1)
    .map(line =>
      line.split('L').map(pair => {
        const [x, y] = pair.split(' ').map(Number);
        return {x, y};
      }),
    );
}

async function findRoute(
  page: Page,
  shape: string,
  figureLines: Vertex[][],
): Promise<GridCell[]> {
  const stars = await readGridCells(page);
  const [givenLine = []] = await readLines(page, 'given-line');
  const corners = searchShape({shape, stars, givenLine, figureLines});
  return [...corners, corners[0]]
    .slice(Math.max(0, givenLine.length - 1))
    .flatMap(({x, y}) => stars.filter(star => star.x === x && star.y === y));
}

/** The stars to join, in order, to finish the shape that the prompt names. */
export async function findRightRoute(page: Page): Promise<GridCell[]> {
  await findVisible(page, 'clear').waitFor();
  return findRoute(
    page,
    await readShapeName(page),
    await readLines(page, 'figure-lines'),
  );
}

export const tracingSolver: Solver = {
  async enterRightAnswer(page) {
    await clearDrawing(page);
    await tapCells(page, await findRightRoute(page));
  },
  async enterWrongAnswer(page) {
    await clearDrawing(page);
    const otherShape =
      getVertexCount(await readShapeName(page)) === 3
        ? 'parallelogram'
        : 'triangle';
    await tapCells(page, await findRoute(page, otherShape, []));
  },
};
