import type {ShapeName, ShapeProperty} from '../../types/games/tracing';
import type {Size} from '../../types/geometry';

/** In stars. It gives 44 pt targets on a 667 × 375 phone. */
export const STAR_GRID_SIZE: Size = {width: 8, height: 6};

/** A square is also a rectangle and a rhombus. As in Greek schools, a parallelogram is not a trapezoid. */
export const SHAPES: Record<
  ShapeName,
  {sideCount: number; properties: ShapeProperty[]}
> = {
  triangle: {sideCount: 3, properties: []},
  rightTriangle: {sideCount: 3, properties: ['oneRightAngle']},
  square: {sideCount: 4, properties: ['allRightAngles', 'equalSides']},
  rectangle: {sideCount: 4, properties: ['allRightAngles']},
  rhombus: {sideCount: 4, properties: ['equalSides']},
  parallelogram: {sideCount: 4, properties: ['twoParallelPairs']},
  trapezoid: {sideCount: 4, properties: ['oneParallelPair']},
  pentagon: {sideCount: 5, properties: []},
  hexagon: {sideCount: 6, properties: []},
};
