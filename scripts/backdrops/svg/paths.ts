import {createRange} from '../../../src/utils/numbers';

export type Vertex = [x: number, y: number];

/** The start, two control points and end of a cubic Bézier curve, as x, y pairs. */
export type Curve = [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export function createPolygon(vertices: Vertex[]): string {
  return `M${vertices.join('L')}Z`;
}

/** An open path from the first vertex to the last that rounds every vertex between. */
export function createSmoothPath(vertices: Vertex[]): string {
  const segments = vertices.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = vertices[index + 2];
    return `Q${x},${y} ${(x + nextX) / 2},${(y + nextY) / 2}`;
  });
  return `M${vertices[0]}${segments.join('')}L${vertices.at(-1)}`;
}

export function createCirclePath(
  x: number,
  y: number,
  radius: number,
  radiusY = radius,
): string {
  const arc = `a${radius},${radiusY} 0 1 1`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

export function getCurveVertex(curve: Curve, t: number): Vertex {
  const weights = [
    (1 - t) ** 3,
    3 * t * (1 - t) ** 2,
    3 * t * t * (1 - t),
    t ** 3,
  ];
  const sumAxis = (axis: number) =>
    weights.reduce(
      (sum, weight, index) => sum + weight * curve[index * 2 + axis],
      0,
    );
  return [sumAxis(0), sumAxis(1)];
}

/** The direction of the curve at `t`, in radians. */
export function getCurveAngle(curve: Curve, t: number): number {
  const [fromX, fromY] = getCurveVertex(curve, t - 0.01);
  const [toX, toY] = getCurveVertex(curve, t + 0.01);
  return Math.atan2(toY - fromY, toX - fromX);
}

/** The outline of a stroke along `curve` whose width changes linearly. */
export function createTaperedPath(
  curve: Curve,
  startWidth: number,
  endWidth: number,
): string {
  const segmentCount = 32;
  const listEdge = (side: number) =>
    createRange(segmentCount + 1).map((index): Vertex => {
      const t = index / segmentCount;
      const [x, y] = getCurveVertex(curve, t);
      const angle = getCurveAngle(curve, t);
      const offset = (side * (startWidth + (endWidth - startWidth) * t)) / 2;
      return [x + Math.sin(angle) * offset, y - Math.cos(angle) * offset];
    });
  return createPolygon([...listEdge(1), ...listEdge(-1).reverse()]);
}
