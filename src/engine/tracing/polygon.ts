import {SHAPES} from '../../config/puzzles/shapes';
import type {ShapeName, ShapeProperty} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import {
  getCrossProduct,
  getDotProduct,
  subtractPoints,
} from '../../utils/vectors';

export interface Side {
  start: Point;
  end: Point;
  direction: Point;
}

export function listSides(corners: Point[]): Side[] {
  return corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    return {start, end, direction: subtractPoints(end, start)};
  });
}

/** Each corner with the directions of the two sides that leave it. */
export function listAngles(corners: Point[]) {
  return corners.map((corner, index) => ({
    corner,
    toPrevious: subtractPoints(
      corners[(index + corners.length - 1) % corners.length],
      corner,
    ),
    toNext: subtractPoints(corners[(index + 1) % corners.length], corner),
  }));
}

export function listRightAngles(corners: Point[]) {
  return listAngles(corners).filter(
    ({toPrevious, toNext}) => getDotProduct(toPrevious, toNext) === 0,
  );
}

export function getSquaredLength({direction}: Side): number {
  return getDotProduct(direction, direction);
}

/** The pairs of opposite sides of a quadrilateral that are parallel. */
export function listParallelPairs(corners: Point[]): Side[][] {
  const [first, second, third, fourth] = listSides(corners);
  return [
    [first, third],
    [second, fourth],
  ].filter(
    ([side, opposite]) =>
      getCrossProduct(side.direction, opposite.direction) === 0,
  );
}

const PROPERTY_PREDICATES: Record<
  ShapeProperty,
  (corners: Point[]) => boolean
> = {
  oneRightAngle: corners => listRightAngles(corners).length === 1,
  allRightAngles: corners => listRightAngles(corners).length === corners.length,
  equalSides: corners =>
    new Set(listSides(corners).map(getSquaredLength)).size === 1,
  oneParallelPair: corners => listParallelPairs(corners).length === 1,
  twoParallelPairs: corners => listParallelPairs(corners).length === 2,
};

/** The first requirement of `shape` that the simple polygon `corners` fails, if any. */
export function findFailedRequirement(
  corners: Point[],
  shape: ShapeName,
): ShapeProperty | 'sideCount' | undefined {
  const {sideCount, properties} = SHAPES[shape];
  return corners.length === sideCount
    ? properties.find(property => !PROPERTY_PREDICATES[property](corners))
    : 'sideCount';
}

export function isShape(corners: Point[], shape: ShapeName): boolean {
  return findFailedRequirement(corners, shape) === undefined;
}
