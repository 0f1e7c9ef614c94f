import {MIN_TARGET_SIZE} from '../../../../config/tokens';
import type {Mosaic} from '../../../../engine/tiling/mosaic';
import type {Point, Rectangle, Size} from '../../../../types/geometry';
import {clampNumber, createRange} from '../../../../utils/numbers';
import {createCenteredFrame, getFrameCenter} from '../../../../utils/zones';
import {getBoardSpacing} from '../drag/boardSpacing';

const TRAY_RATIO = 0.23;
/** The margin around the grid, in cells. It gives way before a cell shrinks below a tap target. */
const GRID_MARGIN = 0.16;

export interface TilingLayout {
  cellSize: number;
  panel: Rectangle;
  grid: Rectangle;
  stacks: Rectangle[];
  turnButton: Rectangle;
  undoButton: Rectangle;
  /** The area of both buttons, where a worked answer shows the child's own tiles. */
  tools: Rectangle;
}

function createLayoutWithTrayBelow(
  gridSize: Size,
  size: Size,
  {stackCount, hasTools}: {stackCount: number; hasTools: boolean},
): TilingLayout {
  const {width, height} = size;
  const {gap, buttonSize} = getBoardSpacing(size);
  const trayHeight = Math.max(
    buttonSize,
    Math.min(
      Math.min(width, height) * TRAY_RATIO,
      height - gap - gridSize.height * MIN_TARGET_SIZE,
    ),
  );
  const trayTop = height - trayHeight;
  const panel = {x: 0, y: 0, width, height: trayTop - gap};
  const fitCellSize = (margin: number) =>
    Math.min(
      panel.width / (gridSize.width + 2 * margin),
      panel.height / (gridSize.height + 2 * margin),
    );
  const cellSize = Math.floor(
    clampNumber(MIN_TARGET_SIZE, fitCellSize(GRID_MARGIN), fitCellSize(0)),
  );
  const toolsWidth = hasTools ? 2 * buttonSize + gap : 0;
  const stackPitch = (width - toolsWidth) / stackCount;
  const button = {
    y: trayTop + (trayHeight - buttonSize) / 2,
    width: buttonSize,
    height: buttonSize,
  };

  return {
    cellSize,
    panel,
    grid: createCenteredFrame(getFrameCenter(panel), {
      width: gridSize.width * cellSize,
      height: gridSize.height * cellSize,
    }),
    stacks: createRange(stackCount).map(index => ({
      x: index * stackPitch,
      y: trayTop,
      width: stackPitch - gap,
      height: trayHeight,
    })),
    turnButton: {...button, x: width - toolsWidth},
    undoButton: {...button, x: width - buttonSize},
    tools: {
      x: width - toolsWidth,
      y: trayTop,
      width: toolsWidth,
      height: trayHeight,
    },
  };
}

function transposeSize({width, height}: Size): Size {
  return {width: height, height: width};
}

function transposeFrame(frame: Rectangle): Rectangle {
  return {x: frame.y, y: frame.x, ...transposeSize(frame)};
}

/** Puts the tray below or beside the floor, whichever gives the larger cells. */
export function createTilingLayout(
  mosaic: Mosaic,
  size: Size,
  hasTools: boolean,
): TilingLayout {
  const tray = {stackCount: mosaic.puzzle.stacks.length, hasTools};
  const below = createLayoutWithTrayBelow(mosaic, size, tray);
  const transposed = createLayoutWithTrayBelow(
    transposeSize(mosaic),
    transposeSize(size),
    tray,
  );
  if (below.cellSize >= transposed.cellSize) {
    return below;
  }
  return {
    cellSize: transposed.cellSize,
    panel: transposeFrame(transposed.panel),
    grid: transposeFrame(transposed.grid),
    stacks: transposed.stacks.map(transposeFrame),
    turnButton: transposeFrame(transposed.turnButton),
    undoButton: transposeFrame(transposed.undoButton),
    tools: transposeFrame(transposed.tools),
  };
}

/** Converts a position in cells to board coordinates. */
export function toBoardPoint(
  {grid, cellSize}: TilingLayout,
  {x, y}: Point,
): Point {
  return {x: grid.x + x * cellSize, y: grid.y + y * cellSize};
}

export function getCellFrame(layout: TilingLayout, cell: Point): Rectangle {
  return {
    ...toBoardPoint(layout, cell),
    width: layout.cellSize,
    height: layout.cellSize,
  };
}
