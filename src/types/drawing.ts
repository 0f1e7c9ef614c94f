/** The lit and the shadow colour of one surface. */
export type Shading = readonly [lit: string, shadow: string];

export type Coordinates = readonly [x: number, y: number];

export interface Shape {
  /** SVG path data of absolute M, L, Q, C and Z commands, with each point written as "x y". */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  hasButtCaps?: boolean;
  opacity?: number;
}

/** Shapes in painting order. */
export type Drawing = Shape[];

/** Applied in this order: scale, clockwise rotation in degrees, translation. */
export interface PathTransform {
  x?: number;
  y?: number;
  rotation?: number;
  scaleX?: number;
  scaleY?: number;
}
