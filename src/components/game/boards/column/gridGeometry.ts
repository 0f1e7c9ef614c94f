import type {Point, Size} from '../../../../types/geometry';
import type {
  GridCell,
  GridPosition,
  WrittenMethod,
} from '../../../../types/writtenMethod';
import {clampNumber, findMaxBy, sumNumbers} from '../../../../utils/numbers';

const HEIGHT_RATIOS = {full: 1, half: 0.5};
const MAX_ROW_HEIGHT = 128;

/** Cell width over row height. Borrow marks and decimal separators need room beside the digits. */
const ASPECT_RATIOS = {
  plain: {min: 0.66, max: 1},
  spaced: {min: 0.95, max: 1.15},
};

export interface GridGeometry extends Size {
  cellWidth: number;
  /** The height of a full row. */
  rowHeight: number;
  /** The top of each row, then the bottom of the last one. */
  rowOffsets: number[];
  firstColumnIndex: number;
}

export function getColumnRange({printedCells, fields, symbols}: WrittenMethod) {
  const columnIndices = [
    ...[
      ...printedCells,
      ...fields.flatMap(field => field.cells),
      ...symbols,
    ].map(item => item.columnIndex),
    ...symbols.flatMap(symbol =>
      symbol.kind === 'underline'
        ? symbol.columnIndex + symbol.columnCount - 1
        : [],
    ),
  ];
  const firstColumnIndex = Math.min(...columnIndices);
  return {
    firstColumnIndex,
    columnCount: Math.max(...columnIndices) - firstColumnIndex + 1,
  };
}

/** The grid always fits `area`'s width. It exceeds its height rather than go under `minRowHeight`. */
export function fitGrid(
  method: WrittenMethod,
  area: Size,
  minRowHeight: number,
): GridGeometry {
  const {firstColumnIndex, columnCount} = getColumnRange(method);
  const hasBorrows = method.fields[0].cells.some(cell => cell.borrowId);
  const hasSeparator = method.symbols.some(({kind}) => kind === 'separator');
  const aspectRatio =
    hasBorrows || hasSeparator ? ASPECT_RATIOS.spaced : ASPECT_RATIOS.plain;
  const ratios = method.rowSizes.map(size => HEIGHT_RATIOS[size]);
  const maxCellWidth = area.width / columnCount;
  const rowHeight = Math.floor(
    Math.min(
      clampNumber(
        area.height / sumNumbers(ratios),
        minRowHeight,
        MAX_ROW_HEIGHT,
      ),
      maxCellWidth / aspectRatio.min,
    ),
  );
  const cellWidth = Math.floor(
    Math.min(maxCellWidth, rowHeight * aspectRatio.max),
  );
  const rowOffsets = [
    0,
    ...ratios.map(
      (_, index) => sumNumbers(ratios.slice(0, index + 1)) * rowHeight,
    ),
  ];
  return {
    width: cellWidth * columnCount,
    height: rowOffsets[ratios.length],
    cellWidth,
    rowHeight,
    rowOffsets,
    firstColumnIndex,
  };
}

export function getFrame(
  geometry: GridGeometry,
  {rowIndex, columnIndex}: GridPosition,
  inset = 0,
) {
  const {cellWidth, rowOffsets, firstColumnIndex} = geometry;
  return {
    left: (columnIndex - firstColumnIndex) * cellWidth + inset,
    top: rowOffsets[rowIndex] + inset,
    width: cellWidth - 2 * inset,
    height: rowOffsets[rowIndex + 1] - rowOffsets[rowIndex] - 2 * inset,
  };
}

/** Returns the cell nearest to `point`, or null if none is within one row height. */
export function findNearestCell(
  geometry: GridGeometry,
  cells: GridCell[],
  point: Point,
): GridCell | null {
  function measureDistance(cell: GridCell) {
    const {left, top, width, height} = getFrame(geometry, cell);
    return Math.hypot(left + width / 2 - point.x, top + height / 2 - point.y);
  }
  const nearest = findMaxBy(cells, cell => -measureDistance(cell));
  return measureDistance(nearest) <= geometry.rowHeight ? nearest : null;
}
