import {
  getQuarterCell,
  getQuarterSide,
} from '../../../../engine/tiling/quarters';
import type {Quarter} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';

// Clockwise from the top left, so that side n runs from corner n to corner n + 1.
const CELL_CORNERS = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 1, y: 1},
  {x: 0, y: 1},
];
const CELL_CENTER = {x: 0.5, y: 0.5};

/** Lists a quarter's vertices clockwise, in cells. */
export function listQuarterVertices(quarter: Quarter): Point[] {
  const cell = getQuarterCell(quarter);
  const side = getQuarterSide(quarter);
  return [CELL_CORNERS[side], CELL_CORNERS[(side + 1) % 4], CELL_CENTER].map(
    ({x, y}) => ({
      x: cell.x + x,
      y: cell.y + y,
    }),
  );
}

/** Returns the closed outline of a region, in cells. It serves for both fill and stroke. */
export function createRegionPath(quarters: Quarter[]): string {
  const edges = quarters.flatMap(quarter => {
    const vertices = listQuarterVertices(quarter).map(({x, y}) => `${x} ${y}`);
    return vertices.map((from, index) => ({
      from,
      to: vertices[(index + 1) % 3],
    }));
  });
  // An inner edge is traversed once in each direction.
  const edgeKeys = new Set(edges.map(({from, to}) => `${from},${to}`));
  const boundary = edges.filter(({from, to}) => !edgeKeys.has(`${to},${from}`));

  const takeEdgeFrom = (vertex: string) =>
    boundary.splice(
      boundary.findIndex(edge => edge.from === vertex),
      1,
    )[0];

  let path = '';
  while (boundary.length > 0) {
    const start = boundary[0].from;
    path += `M${start}`;
    for (
      let vertex = takeEdgeFrom(start).to;
      vertex !== start;
      vertex = takeEdgeFrom(vertex).to
    ) {
      path += `L${vertex}`;
    }
    path += 'z';
  }
  return path;
}
