import type {Point, Size} from '../../../types/geometry';
import {createRange} from '../../../utils/numbers';

interface GridLayout {
  cellWidth: number;
  cellHeight: number;
  centers: Point[];
}

/** Centres `count` cells in `area`, as large as possible. `aspectRatio` is width over height. */
export function fitGrid(
  count: number,
  area: Size,
  aspectRatio = 1,
  maxCellWidth = Infinity,
): GridLayout {
  const widths = createRange(Math.max(1, count), 1).map(columnCount =>
    Math.min(
      area.width / columnCount,
      (area.height / Math.ceil(count / columnCount)) * aspectRatio,
    ),
  );
  const bestWidth = Math.max(...widths);
  const columnCount = widths.indexOf(bestWidth) + 1;
  const rowCount = Math.ceil(count / columnCount);
  const cellWidth = Math.min(bestWidth, maxCellWidth);
  const cellHeight = cellWidth / aspectRatio;
  const centers = createRange(count).map(index => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    return {
      x:
        area.width / 2 +
        ((index % columnCount) - (rowLength - 1) / 2) * cellWidth,
      y: area.height / 2 + (row - (rowCount - 1) / 2) * cellHeight,
    };
  });
  return {cellWidth, cellHeight, centers};
}
