import type {
  Coordinates,
  Drawing,
  PathTransform,
  Shading,
} from '../../../types/drawing';
import {INK} from './palette';
import {measurePath, traceCircles, transformPath} from './paths';

export const OUTLINE_WIDTH = 4.5;

const LIT_SCALE = 0.87;

/** The point that the lit area shrinks towards, as fractions of the bounding box. */
const LIGHT_ANCHOR = {x: 0.32, y: 0.2};

export function composeDrawing(...parts: Drawing[]): Drawing {
  return parts.flat();
}

export function drawFill(
  path: string,
  fill: string,
  opacity?: number,
): Drawing {
  return [{path, fill, opacity}];
}

export function drawLine(
  path: string,
  strokeWidth = 3.5,
  stroke = INK,
  opacity?: number,
): Drawing {
  return [{path, stroke, strokeWidth, opacity}];
}

/** Draws an outlined shape. A `Shading` adds a shadow at the lower right and needs a roughly convex `path`. */
export function drawSolid(
  path: string,
  color: string | Shading,
  strokeWidth = OUTLINE_WIDTH,
): Drawing {
  if (typeof color === 'string') {
    return [{path, fill: color, stroke: INK, strokeWidth}];
  }
  const [lit, shadow] = color;
  const bounds = measurePath(path);
  const litPath = transformPath(path, {
    x: (bounds.x + bounds.width * LIGHT_ANCHOR.x) * (1 - LIT_SCALE),
    y: (bounds.y + bounds.height * LIGHT_ANCHOR.y) * (1 - LIT_SCALE),
    scaleX: LIT_SCALE,
    scaleY: LIT_SCALE,
  });
  return [
    {path, fill: shadow, stroke: INK, strokeWidth},
    {path: litPath, fill: lit},
  ];
}

/** Draws a thick outlined line, for tails, stalks and straps. */
export function drawTube(path: string, width: number, color: string): Drawing {
  return composeDrawing(
    drawLine(path, width + 7.5),
    drawLine(path, width, color),
  );
}

/** Draws a halo from translucent discs, which need no gradient id. */
export function drawGlow(
  color: string,
  radius: number,
  ...centers: Coordinates[]
): Drawing {
  return [1, 0.82, 0.64].map(scale => ({
    path: centers
      .map(([x, y]) => traceCircles([x, y, radius * scale]))
      .join(''),
    fill: color,
    opacity: 0.2,
  }));
}

/** Keeps the ink-outlined shapes of `drawing`, without halos and sparkles, and paints them in `color`. */
export function drawSilhouette(drawing: Drawing, color: string): Drawing {
  return drawing
    .filter(shape => shape.stroke === INK)
    .map(shape => ({...shape, fill: shape.fill && color, stroke: color}));
}

export function transformDrawing(
  drawing: Drawing,
  transform: PathTransform,
): Drawing {
  return drawing.map(shape => ({
    ...shape,
    path: transformPath(shape.path, transform),
  }));
}

/** Returns a box that contains `drawing` and its strokes. */
export function measureDrawing(drawing: Drawing) {
  const bounds = measurePath(drawing.map(shape => shape.path).join(''));
  const strokeWidth = Math.max(...drawing.map(shape => shape.strokeWidth ?? 0));
  return {
    x: bounds.x - strokeWidth / 2,
    y: bounds.y - strokeWidth / 2,
    width: bounds.width + strokeWidth,
    height: bounds.height + strokeWidth,
  };
}
