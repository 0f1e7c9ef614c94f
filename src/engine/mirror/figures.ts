import type {PaintedCell} from '../../types/games/mirror';
import type {Point} from '../../types/geometry';
import {sortNumbers} from '../../utils/numbers';

export function transformCells(
  cells: PaintedCell[],
  transformPoint: (point: Point) => Point,
): PaintedCell[] {
  return cells.map(cell => {
    const {x, y} = transformPoint(cell);
    return {x, y, paint: cell.paint};
  });
}

export function shiftCells(cells: PaintedCell[], offset: Point): PaintedCell[] {
  return cells.map(({x, y, paint}) => ({
    x: x + offset.x,
    y: y + offset.y,
    paint,
  }));
}

/** Reverses `coordinate` within the bounding box of `cells`. */
export function flipCells(
  cells: PaintedCell[],
  coordinate: keyof Point,
): PaintedCell[] {
  const values = cells.map(cell => cell[coordinate]);
  const sum = Math.min(...values) + Math.max(...values);
  return transformCells(cells, ({x, y}) =>
    coordinate === 'x' ? {x: sum - x, y} : {x, y: sum - y},
  );
}

/** Packs each cell into one character, because a round compares hundreds of figures. Coordinates must be 0–15. */
export function getFigureKey(cells: PaintedCell[]): string {
  const codes = cells.map(
    ({x, y, paint}) => (y * 16 + x) * 128 + paint.charCodeAt(0),
  );
  return String.fromCharCode(...sortNumbers(codes));
}

/** Equal for figures that differ only by a translation. */
export function getShapeKey(cells: PaintedCell[]): string {
  const x = -Math.min(...cells.map(cell => cell.x));
  const y = -Math.min(...cells.map(cell => cell.y));
  return getFigureKey(shiftCells(cells, {x, y}));
}
