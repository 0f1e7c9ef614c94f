import type {Coordinates, Drawing} from '../../../types/drawing';
import {BLUSH, INK, MOUTH, WHITE} from './palette';
import {traceCircles, traceEllipse, traceStar} from './paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  transformDrawing,
} from './shapes';

/** Draws solid dark eyes with two highlights each. */
export function drawDarkEyes(
  radius: number,
  ...centers: Coordinates[]
): Drawing {
  const eyePaths = centers.map(([x, y]) =>
    traceEllipse(x, y, radius, radius * 1.18),
  );
  const highlightPaths = centers.map(([x, y]) =>
    traceCircles(
      [x - radius * 0.28, y - radius * 0.42, radius * 0.4],
      [x + radius * 0.36, y + radius * 0.46, radius * 0.18],
    ),
  );
  return composeDrawing(
    drawFill(eyePaths.join(''), INK),
    drawFill(highlightPaths.join(''), WHITE),
  );
}

/** Draws eyes with whites, which stay visible on a dark face. */
export function drawRoundEyes(
  radius: number,
  ...centers: Coordinates[]
): Drawing {
  const whitePaths = centers.map(([x, y]) =>
    traceEllipse(x, y, radius, radius * 1.08),
  );
  const pupilCenters = centers.map(([x, y]): Coordinates => [
    x + radius * 0.16,
    y - radius * 0.1,
  ]);
  return composeDrawing(
    drawSolid(whitePaths.join(''), WHITE, 3),
    drawDarkEyes(radius * 0.72, ...pupilCenters),
  );
}

export function drawCheeks(...centers: Coordinates[]): Drawing {
  return drawFill(
    centers.map(([x, y]) => traceEllipse(x, y, 8, 5.5)).join(''),
    BLUSH,
    0.55,
  );
}

export function drawSmile(x: number, y: number, halfWidth: number): Drawing {
  return drawLine(
    `M${x - halfWidth} ${y}Q${x} ${y + halfWidth} ${x + halfWidth} ${y}`,
  );
}

export function drawOpenSmile(
  x: number,
  y: number,
  halfWidth: number,
): Drawing {
  return transformDrawing(
    composeDrawing(
      drawSolid('M-1 0Q0 0.2 1 0C0.9 1.45 -0.9 1.45 -1 0Z', MOUTH, 3),
      drawFill('M-0.5 0.8C-0.3 0.4 0.3 0.4 0.5 0.8Q0 1.14 -0.5 0.8Z', BLUSH),
    ),
    {x, y, scaleX: halfWidth, scaleY: halfWidth},
  );
}

/** Draws eyes, cheeks and an open smile around (`x`, `y`), the midpoint between the eyes. */
export function drawHappyFace(
  x: number,
  y: number,
  eyeOffset: number,
  eyeRadius = 8,
): Drawing {
  const cheekOffset = eyeOffset + eyeRadius;
  const cheekY = y + eyeRadius * 1.8;
  return composeDrawing(
    drawCheeks([x - cheekOffset, cheekY], [x + cheekOffset, cheekY]),
    drawDarkEyes(eyeRadius, [x - eyeOffset, y], [x + eyeOffset, y]),
    drawOpenSmile(x, y + eyeRadius * 1.5, eyeOffset * 0.48),
  );
}

export function drawSparkles(
  color: string,
  ...sparkles: [x: number, y: number, radius: number][]
): Drawing {
  return drawFill(
    sparkles.map(([x, y, radius]) => traceStar(x, y, radius, 4, 0.38)).join(''),
    color,
  );
}
