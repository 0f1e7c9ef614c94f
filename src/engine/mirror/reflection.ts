import {isPaint} from '../../config/puzzles/paints';
import type {MirrorPicture, PaintedCell} from '../../types/games/mirror';
import type {Point, Size} from '../../types/geometry';
import {isSamePoint} from '../../utils/vectors';

export function getGridSize({rows}: MirrorPicture): Size {
  return {width: rows[0].length, height: rows.length};
}

export function hasSlantedAxis({axis}: MirrorPicture): boolean {
  return axis === 'diagonal' || axis === 'antidiagonal';
}

export function listPaintedCells({rows}: MirrorPicture): PaintedCell[] {
  const cells: PaintedCell[] = [];
  rows.forEach((row, y) => {
    for (let x = 0; x < row.length; x++) {
      const paint = row[x];
      if (isPaint(paint)) {
        cells.push({x, y, paint});
      }
    }
  });
  return cells;
}

/** The signed distance from the axis to a cell's centre, measured along a row or column. */
export function getAxisOffset(picture: MirrorPicture, {x, y}: Point): number {
  const {width, height} = getGridSize(picture);
  switch (picture.axis) {
    case 'vertical':
      return x - (width - 1) / 2;
    case 'horizontal':
      return y - (height - 1) / 2;
    case 'diagonal':
      return x - y;
    case 'antidiagonal':
      return x + y - (width - 1);
  }
}

export function reflectCell(
  picture: MirrorPicture,
  {x, y, paint}: PaintedCell,
): PaintedCell {
  const offset = getAxisOffset(picture, {x, y});
  switch (picture.axis) {
    case 'vertical':
      return {x: x - 2 * offset, y, paint};
    case 'horizontal':
      return {x, y: y - 2 * offset, paint};
    case 'diagonal':
      return {x: y, y: x, paint};
    case 'antidiagonal':
      return {x: x - offset, y: y - offset, paint};
  }
}

/** The given cells that need a mirror image: a cell on the axis is its own. */
export function listSourceCells(question: MirrorPicture): PaintedCell[] {
  return listPaintedCells(question).filter(
    cell => getAxisOffset(question, cell) !== 0,
  );
}

/** What the answer to a mirror question depends on, derived once from its rows. */
export interface Reflection {
  picture: MirrorPicture;
  sourceCells: PaintedCell[];
  expectedCells: PaintedCell[];
  /** True for the cells of the grid that lie across the axis from `sourceCells`. */
  isPaintable(cell: Point): boolean;
}

export function createReflection(picture: MirrorPicture): Reflection {
  const {width, height} = getGridSize(picture);
  const sourceCells = listSourceCells(picture);
  const sourceOffset = getAxisOffset(picture, sourceCells[0]);
  return {
    picture,
    sourceCells,
    expectedCells: sourceCells.map(cell => reflectCell(picture, cell)),
    isPaintable: cell =>
      cell.x >= 0 &&
      cell.x < width &&
      cell.y >= 0 &&
      cell.y < height &&
      getAxisOffset(picture, cell) * sourceOffset < 0,
  };
}

export function includesCell(cells: PaintedCell[], cell: PaintedCell): boolean {
  return cells.some(
    other => isSamePoint(other, cell) && other.paint === cell.paint,
  );
}
