import type {Point} from './geometry';

/** Builds a draft from the finger positions of one stroke, in grid coordinates. */
export interface StrokeRecorder<Draft> {
  addSample(position: Point): void;
  /** Returns the same object until the drawing changes. */
  getPreview(): Draft;
  finishStroke(): Draft;
}
