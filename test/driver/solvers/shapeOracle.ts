export interface Vertex {
  x: number;
  y: number;
}

const EPSILON = 1e-9;

function isClose(first: number, second: number): boolean {
  return Math.abs(first - second) < EPSILON;
}

function measureLength(start: Vertex, end: Vertex): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function getTurn(first: Vertex, second: Vertex, third: Vertex): number {
  return Math.sign(
    (second.x - first.x) * (third.y - first.y) -
      (second.y - first.y) * (third.x - first.x),
  );
}

function isOnSegment(point: Vertex, [start, end]: Vertex[]): boolean {
  return isClose(
    measureLength(start, point) + measureLength(point, end),
    measureLength(start, end),
  );
}

function doSegmentsMeet(first: Vertex[], second: Vertex[]): boolean {
  const straddlesLine = ([start, end]: Vertex[], other: Vertex[]) =>
    getTurn(start, end, other[0]) * getTurn(start, end, other[1]) < 0;
  return (
    (straddlesLine(first, second) && straddlesLine(second, first)) ||
    first.some(point => isOnSegment(point, second)) ||
    second.some(point => isOnSegment(point, first))
  );
}

/** True if every vertex is a real corner and only neighbouring sides meet. */
export function isSimplePolygon(vertices: Vertex[]): boolean {
  const count = vertices.length;
  const sides = vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % count],
  ]);
  return sides.every(
    (side, index) =>
      getTurn(side[0], side[1], vertices[(index + 2) % count]) !== 0 &&
      !sides
        .slice(index + 2, index === 0 ? -1 : count)
        .some(other => doSegmentsMeet(side, other)),
  );
}

/** Classifies by diagonals, whereas the app classifies by sides and angles. */
function listQuadrilateralNames([a, b, c, d]: Vertex[]): string[] {
  if (a.x + c.x !== b.x + d.x || a.y + c.y !== b.y + d.y) {
    const getBearing = (start: Vertex, end: Vertex) =>
      Math.atan2(end.y - start.y, end.x - start.x);
    const hasParallelSides =
      isClose(Math.sin(getBearing(a, b) - getBearing(d, c)), 0) ||
      isClose(Math.sin(getBearing(b, c) - getBearing(a, d)), 0);
    return hasParallelSides ? ['trapezoid'] : [];
  }
  const isRectangle = isClose(measureLength(a, c), measureLength(b, d));
  const isRhombus = (c.x - a.x) * (d.x - b.x) + (c.y - a.y) * (d.y - b.y) === 0;
  return [
    'parallelogram',
    ...(isRectangle ? ['rectangle'] : []),
    ...(isRhombus ? ['rhombus'] : []),
    ...(isRectangle && isRhombus ? ['square'] : []),
  ];
}

export function listShapeNames(vertices: Vertex[]): string[] {
  if (!isSimplePolygon(vertices)) {
    return [];
  }
  if (vertices.length === 3) {
    const [short, middle, long] = vertices
      .map((vertex, index) => measureLength(vertex, vertices[(index + 1) % 3]))
      .sort((first, second) => first - second);
    return isClose(Math.hypot(short, middle), long)
      ? ['triangle', 'rightTriangle']
      : ['triangle'];
  }
  if (vertices.length === 4) {
    return listQuadrilateralNames(vertices);
  }
  return vertices.length === 5 ? ['pentagon'] : ['hexagon'];
}

export function getVertexCount(shape: string): number {
  return {triangle: 3, rightTriangle: 3, pentagon: 5, hexagon: 6}[shape] ?? 4;
}

const COVERAGE_SAMPLE_COUNT = 16;

function isCovered(start: Vertex, end: Vertex, segments: Vertex[][]): boolean {
  return Array.from(
    {length: COVERAGE_SAMPLE_COUNT},
    (_, index) => (index + 0.5) / COVERAGE_SAMPLE_COUNT,
  )
    .map(ratio => ({
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }))
    .every(point => segments.some(segment => isOnSegment(point, segment)));
}

interface ShapeSearch {
  shape: string;
  stars: Vertex[];
  givenLine: Vertex[];
  /** The polylines that the sides must follow; empty on an open board. */
  figureLines: Vertex[][];
}

/** Finds the corners of a solution by depth-first search. They start with `givenLine`. */
export function searchShape({
  shape,
  stars,
  givenLine,
  figureLines,
}: ShapeSearch): Vertex[] {
  const segments = figureLines.flatMap(line =>
    line.slice(1).map((end, index) => [line[index], end]),
  );
  const canJoin = (start: Vertex, end: Vertex) =>
    measureLength(start, end) > 0 &&
    (segments.length === 0 || isCovered(start, end, segments));

  const stack = [givenLine];
  for (let path = stack.pop(); path; path = stack.pop()) {
    const last = path[path.length - 1];
    if (path.length < getVertexCount(shape)) {
      for (const star of stars.filter(next => !last || canJoin(last, next))) {
        stack.push([...path, star]);
      }
    } else if (canJoin(last, path[0]) && listShapeNames(path).includes(shape)) {
      return path;
    }
  }
  throw new Error(`No ${shape} continues ${JSON.stringify(givenLine)}.`);
}
