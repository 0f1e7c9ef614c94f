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
  rows.forEach((row, y) =>
    row.split('').forEach((paint, x) => {
      if (isPaint(paint)) {
        cells.push({x, y, paint});
      }
    }),
  );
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

export function listExpectedCells(question: MirrorPicture): PaintedCell[] {
  return listSourceCells(question).map(cell => reflectCell(question, cell));
}

/** Returns a predicate for the cells that the child can paint: those across the axis. */
export function createPaintableTest(question: MirrorPicture) {
  const {width, height} = getGridSize(question);
  const givenOffset = getAxisOffset(question, listSourceCells(question)[0]);
  return (cell: Point) =>
    cell.x >= 0 &&
    cell.x < width &&
    cell.y >= 0 &&
    cell.y < height &&
    getAxisOffset(question, cell) * givenOffset < 0;
}

export function includesCell(cells: PaintedCell[], cell: PaintedCell): boolean {
  return cells.some(
    other => isSamePoint(other, cell) && other.paint === cell.paint,
  );
}
