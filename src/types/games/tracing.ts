import type {Point} from '../geometry';
import type {Hue} from '../hue';
import type {Level, QuestionBase} from '../question';

export type ShapeName =
  | 'triangle'
  | 'rightTriangle'
  | 'square'
  | 'rectangle'
  | 'rhombus'
  | 'parallelogram'
  | 'trapezoid'
  | 'pentagon'
  | 'hexagon';

export type ShapeProperty =
  | 'oneRightAngle'
  | 'allRightAngles'
  | 'equalSides'
  | 'oneParallelPair'
  | 'twoParallelPairs';

export type FigureId =
  | 'house'
  | 'rocket'
  | 'boat'
  | 'turtle'
  | 'castle'
  | 'plane'
  | 'fish'
  | 'dog'
  | 'kite'
  | 'balloon';

/** A picture made of polygons. Their corners are its stars and their sides are its lines. */
export interface TracingFigure {
  pieces: {hue: Hue; corners: Point[]}[];
  /** SVG path data of round details, which cannot be mistaken for polygons. */
  lightDetails: string;
  darkDetails: string;
  curves: string;
}

export interface TracingTask {
  shape: ShapeName;
  /** Joined sides that are already drawn; empty when there are none. */
  givenLine: Point[];
  /** The figure in which the shape is to be found. */
  figureId?: FigureId;
  /** One solution, for the worked answer. Marking never reads it. */
  sampleCorners: Point[];
}

export interface TracingPuzzle {
  key: string;
  level: Level;
  task: TracingTask;
}

export interface TracingQuestion extends QuestionBase, TracingTask {
  gameType: 'tracing';
}

export interface TracingDraft {
  /** Polylines through stars. A tap extends the last one. */
  lines: Point[][];
}

export type TracingStep = 'definition' | 'sides' | ShapeProperty;
