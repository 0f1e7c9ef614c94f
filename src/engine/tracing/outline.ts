import type {Point} from '../../types/geometry';
import {createRange} from '../../utils/numbers';
import {
  getCrossProduct,
  getPointKey,
  subtractPoints,
} from '../../utils/vectors';
import {listAngles, listSides, type Side} from './polygon';

/** Two grid points with no grid point between them. */
type Edge = [Point, Point];

interface GraphNode {
  point: Point;
  neighbors: GraphNode[];
}

type Outline =
  | {kind: 'empty' | 'gapped' | 'branched' | 'crossing'}
  | {kind: 'open' | 'closed'; corners: Point[]};

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0
    ? first
    : getGreatestCommonDivisor(second, first % second);
}

function splitSegment(start: Point, end: Point): Edge[] {
  const {x, y} = subtractPoints(end, start);
  const edgeCount = getGreatestCommonDivisor(Math.abs(x), Math.abs(y));
  const getPoint = (index: number) => ({
    x: start.x + (x / edgeCount) * index,
    y: start.y + (y / edgeCount) * index,
  });
  return createRange(edgeCount).map(index => [
    getPoint(index),
    getPoint(index + 1),
  ]);
}

/** The undirected edges of `lines`, by key and without duplicates. */
function collectEdges(lines: Point[][]): Map<string, Edge> {
  const edges = lines.flatMap(line =>
    line.slice(1).flatMap((end, index) => splitSegment(line[index], end)),
  );
  return new Map(
    edges.map(edge => [edge.map(getPointKey).sort().join(' '), edge]),
  );
}

function listMissingEdges(
  lines: Point[][],
  edgeByKey: Map<string, Edge>,
): Edge[] {
  return [...collectEdges(lines)]
    .filter(([key]) => !edgeByKey.has(key))
    .map(([, edge]) => edge);
}

/** The edges of `lines` that `otherLines` do not cover. */
export function listUncoveredEdges(
  lines: Point[][],
  otherLines: Point[][],
): Edge[] {
  return listMissingEdges(lines, collectEdges(otherLines));
}

/** Returns a predicate for whether `lines` cover the whole side from `start` to `end`. It indexes `lines` once. */
export function createCoverageCheck(lines: Point[][]) {
  const edgeByKey = collectEdges(lines);
  return (start: Point, end: Point) =>
    listMissingEdges([[start, end]], edgeByKey).length === 0;
}

function buildGraph(lines: Point[][]): GraphNode[] {
  const nodeByKey = new Map<string, GraphNode>();
  function getNode(point: Point): GraphNode {
    const node = nodeByKey.get(getPointKey(point)) ?? {point, neighbors: []};
    nodeByKey.set(getPointKey(point), node);
    return node;
  }
  for (const [start, end] of collectEdges(lines).values()) {
    getNode(start).neighbors.push(getNode(end));
    getNode(end).neighbors.push(getNode(start));
  }
  return [...nodeByKey.values()];
}

function traversePath(start: GraphNode): Point[] {
  const visited = new Set<GraphNode>();
  let node: GraphNode | undefined = start;
  while (node) {
    visited.add(node);
    node = node.neighbors.find(neighbor => !visited.has(neighbor));
  }
  return [...visited].map(({point}) => point);
}

function listTurningPoints(loop: Point[]): Point[] {
  return listAngles(loop)
    .filter(({toPrevious, toNext}) => getCrossProduct(toPrevious, toNext) !== 0)
    .map(({corner}) => corner);
}

function separatesEnds({start, direction}: Side, other: Side): boolean {
  const getOffset = (point: Point) =>
    getCrossProduct(direction, subtractPoints(point, start));
  return getOffset(other.start) * getOffset(other.end) < 0;
}

function hasCrossingSides(corners: Point[]): boolean {
  const sides = listSides(corners);
  return sides.some(side =>
    sides.some(
      other => separatesEnds(side, other) && separatesEnds(other, side),
    ),
  );
}

/** Classifies what `lines` draw together. A point along a straight side is not a corner. */
export function analyzeOutline(lines: Point[][]): Outline {
  const nodes = buildGraph(lines);
  if (nodes.length === 0) {
    return {kind: 'empty'};
  }
  const degrees = nodes.map(node => node.neighbors.length);
  if (degrees.some(degree => degree > 2)) {
    return {
      kind: degrees.every(degree => degree % 2 === 0) ? 'crossing' : 'branched',
    };
  }
  const ends = nodes.filter(node => node.neighbors.length === 1);
  const path = traversePath(ends[0] ?? nodes[0]);
  if (path.length < nodes.length) {
    // Separate parts with at most two endpoints include a closed loop.
    return {kind: ends.length > 2 ? 'gapped' : 'branched'};
  }
  const corners = listTurningPoints(path);
  if (ends.length > 0) {
    const [first, last] = ends.map(end => end.point);
    const turns = corners.filter(corner => corner !== first && corner !== last);
    return {kind: 'open', corners: [first, ...turns, last]};
  }
  return hasCrossingSides(corners)
    ? {kind: 'crossing'}
    : {kind: 'closed', corners};
}
