import type {Point, Size} from '../types/geometry';
import {clampNumber, createRange} from './numbers';

/** Lists the integer points of a grid, row by row. */
export function listGridPoints({width, height}: Size): Point[] {
  return createRange(height).flatMap(y =>
    createRange(width).map(x => ({x, y})),
  );
}

export function getPointKey({x, y}: Point): string {
  return `${x},${y}`;
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

export function subtractPoints(end: Point, start: Point): Point {
  return {x: end.x - start.x, y: end.y - start.y};
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, ratio: number) {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point) {
  const direction = subtractPoints(end, start);
  const squaredLength = getDotProduct(direction, direction);
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const ratio =
    getDotProduct(subtractPoints(point, start), direction) / squaredLength;
  return getDistance(
    point,
    interpolatePoint(start, end, clampNumber(ratio, 0, 1)),
  );
}
