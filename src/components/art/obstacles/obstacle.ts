import {QUESTIONS_PER_ROUND} from '../../../config/limits';
import type {Coordinates, Drawing, PathTransform} from '../../../types/drawing';
import type {Point} from '../../../types/geometry';
import {createRange} from '../../../utils/numbers';
import {transformPath} from '../drawing/paths';

export type Step = Point & PathTransform;

export const OBSTACLE_WIDTH = 480;
export const OBSTACLE_HEIGHT = 300;

export interface Obstacle {
  /** Where each right answer takes effect. */
  steps: Step[];
  drawProgress(doneSteps: Step[], pendingSteps: Step[]): Drawing;
}

export function createSteps(getStep: (index: number) => Step): Step[] {
  return createRange(QUESTIONS_PER_ROUND).map(getStep);
}

export function convertToSteps(...positions: Coordinates[]): Step[] {
  return positions.map(([x, y]) => ({x, y}));
}

export function createTransform(
  x: number,
  y: number,
  scale = 1,
  rotation = 0,
): Step {
  return {x, y, rotation, scaleX: scale, scaleY: Math.abs(scale)};
}

/** Draws `drawing` once per transform, with no more shapes than one copy has. */
export function stampDrawing(
  drawing: Drawing,
  transforms: PathTransform[],
): Drawing {
  return drawing.map(shape => ({
    ...shape,
    path: transforms
      .map(transform => transformPath(shape.path, transform))
      .join(''),
  }));
}

export function tracePolyline(points: Point[]): string {
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}
