import {
  getAxisOffset,
  getGridSize,
  listSourceCells,
} from '../../../../engine/mirror/reflection';
import type {MirrorPicture} from '../../../../types/games/mirror';
import type {Point} from '../../../../types/geometry';

/** The corners and edge midpoints of the grid, clockwise. Every axis joins two of them. */
function listBorderPoints(question: MirrorPicture): Point[] {
  const {width, height} = getGridSize(question);
  // prettier-ignore
  const ratios = [[0, 0], [0.5, 0], [1, 0], [1, 0.5], [1, 1], [0.5, 1], [0, 1], [0, 0.5]];
  return ratios.map(([x, y]) => ({x: x * width - 0.5, y: y * height - 0.5}));
}

export function listAxisEnds(question: MirrorPicture): Point[] {
  return listBorderPoints(question).filter(
    point => getAxisOffset(question, point) === 0,
  );
}

/** The polygon that covers the given half of the grid. */
export function listGivenHalfPoints(question: MirrorPicture): Point[] {
  const givenOffset = getAxisOffset(question, listSourceCells(question)[0]);
  return listBorderPoints(question).filter(
    point => getAxisOffset(question, point) * givenOffset >= 0,
  );
}
