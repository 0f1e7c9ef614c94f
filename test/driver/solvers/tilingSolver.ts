import type {Page} from 'playwright-core';
import {findVisible, getCenter, tapPoint, tapCenter} from '../touch';
import {dragPiece, findSelected} from './dragBoard';
import type {Solver} from './solver';
import {
  readCells,
  readEmptyBoard,
  readStacks,
  type Board,
  type Sample,
} from './tilingReader';
import {
  findRightMoves,
  findWrongMoves,
  isInCell,
  type Move,
} from './tilingSearch';

const MAX_CLEARING_TAPS = 32;

/** A tap on a covered cell lifts its tiles, unless it lays the selected tile there first. */
async function clearFloor(page: Page) {
  let cellIndex = 0;
  for (let tapCount = 0; tapCount < MAX_CLEARING_TAPS; tapCount++) {
    const cells = await readCells(page, 'cell-floor');
    if (cells[cellIndex].tiles.length === 0) {
      cellIndex = cells.findIndex(cell => cell.tiles.length > 0);
    }
    if (cellIndex === -1) {
      return;
    }
    await tapCenter(findVisible(page, 'cell-floor').nth(cellIndex));
  }
  throw new Error(`The floor is not empty after ${MAX_CLEARING_TAPS} taps.`);
}

/** Selects a move's stack and turns it. Returns the stack's center. */
async function prepareTile(page: Page, {stackIndex, turns}: Move) {
  const stack = findVisible(page, 'tile-stack').nth(stackIndex);
  const center = await getCenter(stack);
  const isSelected = (await stack.and(findSelected(page)).count()) > 0;
  const turnCount =
    (turns - (await readStacks(page))[stackIndex].turns + 4) % 4;
  for (
    let tapCount = 0;
    tapCount < turnCount + (isSelected ? 0 : 1);
    tapCount++
  ) {
    await tapPoint(page, center);
  }
  return center;
}

async function toPagePoint(
  page: Page,
  {floorCells: [firstCell]}: Board,
  [x, y]: Sample,
) {
  const center = await getCenter(findVisible(page, 'cell-floor').first());
  const cellSize = await findVisible(page, 'floor-outline').evaluate(
    (path: SVGGraphicsElement) => path.getScreenCTM()?.a ?? 0,
  );
  return {
    x: center.x + (x - firstCell.x - 0.5) * cellSize,
    y: center.y + (y - firstCell.y - 0.5) * cellSize,
  };
}

async function dragTile(page: Page, board: Board, move: Move) {
  const from = await prepareTile(page, move);
  await dragPiece(page, from, await toPagePoint(page, board, move.center));
}

/** Lays a tile within the floor by a tap on its first cell. */
async function tapTile(page: Page, {floorCells}: Board, move: Move) {
  await prepareTile(page, move);
  const cellIndex = floorCells.findIndex(cell =>
    move.samples.some(sample => isInCell(sample, cell)),
  );
  await tapCenter(findVisible(page, 'cell-floor').nth(cellIndex));
}

/** Drags the first tile and those that cross the floor's edge. Taps, which are quicker, lay the others. */
async function playMoves(page: Page, findMoves: (board: Board) => Move[]) {
  await clearFloor(page);
  const board = await readEmptyBoard(page);
  const floorKeys = board.floor.map(String);
  for (const [index, move] of findMoves(board).entries()) {
    const canTap =
      index > 0 && move.sampleKeys.every(key => floorKeys.includes(key));
    await (canTap ? tapTile : dragTile)(page, board, move);
  }
}

export const tilingSolver: Solver = {
  enterRightAnswer: page => playMoves(page, findRightMoves),
  enterWrongAnswer: page => playMoves(page, findWrongMoves),
};
