import type {Metrics} from '../../../../hooks/useMetrics';
import type {Point, Size} from '../../../../types/geometry';
import {MIN_TARGET_SIZE} from '../../../../config/tokens';

/** Undo and clear. */
export const HISTORY_TOOL_COUNT = 2;

export interface GridLayout {
  /** In cells. */
  gridSize: Size;
  cellSize: number;
  toolSize: number;
  gap: number;
  toolPosition: 'below' | 'beside' | 'none';
}

/** Puts the tools on whichever side of the grid leaves the larger cells. */
export function computeGridLayout(
  gridSize: Size,
  area: Size,
  toolCount: number,
  {scaleSize}: Metrics,
): GridLayout {
  const toolSize = scaleSize(MIN_TARGET_SIZE, 64);
  const gap = scaleSize(4, 12);
  const toolPitch = toolSize + gap;

  function createLayout(toolPosition: GridLayout['toolPosition']) {
    const width = area.width - (toolPosition === 'beside' ? toolPitch : 0);
    const height = area.height - (toolPosition === 'below' ? toolPitch : 0);
    const cellSize = Math.floor(
      Math.min(width / gridSize.width, height / gridSize.height),
    );
    return {gridSize, cellSize, toolSize, gap, toolPosition};
  }

  if (toolCount === 0) {
    return createLayout('none');
  }
  const below = createLayout('below');
  const beside = createLayout('beside');
  const fitsBeside = toolCount * toolPitch - gap <= area.height;
  return fitsBeside && beside.cellSize > below.cellSize ? beside : below;
}

/** Converts grid coordinates, in which cell centres are integers, to points. */
export function convertToPoints({x, y}: Point, cellSize: number): Point {
  return {x: (x + 0.5) * cellSize, y: (y + 0.5) * cellSize};
}
