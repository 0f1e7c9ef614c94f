import type {Expression, Face} from '../../../types/cast';
import type {Coordinates, Drawing} from '../../../types/drawing';
import {BLUSH, INK, MOUTH, SKY, WHITE} from '../drawing/palette';
import {mirrorPath, traceEllipse, transformPath} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  transformDrawing,
} from '../drawing/shapes';

// Brows, lids and lashes describe the left eye, in eye radii from its centre.
const BROW_PATHS: Record<Expression, string> = {
  neutral: 'M-0.7 -1.36Q0 -1.68 0.6 -1.46',
  happy: 'M-0.75 -1.38Q-0.1 -1.85 0.6 -1.55',
  laughing: 'M-0.75 -1.2Q-0.1 -1.7 0.6 -1.45',
  worried: 'M-0.85 -1.25Q0.1 -1.25 0.7 -1.75',
  surprised: 'M-0.75 -1.55Q-0.05 -2.1 0.6 -1.7',
  thinking: 'M-0.75 -1.3Q0 -1.4 0.7 -1.25',
  determined: 'M-0.8 -1.45Q0 -1.62 0.8 -1.2',
  sad: 'M-0.95 -1.05Q0 -1.15 0.65 -1.58',
};

const UPPER_LID_PATH =
  'M-1 0C-1.06 -1.48 1.06 -1.48 1 0C0.94 -1.28 -0.94 -1.28 -1 0Z';

const LID_PATHS: Partial<Record<Expression, string>> = {
  sad: 'M-1 -0.08C-0.93 -0.95 0.18 -1.32 0.78 -0.62Z',
};

const DROP_PATHS: Partial<Record<Expression, string>> = {
  worried: 'M-1.75 -1.3C-2.7 -0.1 -0.8 -0.1 -1.75 -1.3Z',
  sad: 'M-0.7 0.85C-1.7 2.1 0.3 2.1 -0.7 0.85Z',
};

const CLOSED_MOUTH_PATHS = {
  neutral: 'M-14 1Q0 14 14 1',
  worried: 'M-13 8Q-9 1 -4 5Q0 9 4 5Q9 1 13 8',
  thinking: 'M-7 7Q2 8 10 2',
  sad: 'M-11 9Q0 -1 11 9',
};

const GAZE_OFFSETS: Partial<Record<Expression, Coordinates>> = {
  thinking: [0.22, -0.24],
  sad: [0.04, 0.2],
  surprised: [0.04, 0],
};

const IRIS_RADII: Partial<Record<Expression, number>> = {
  surprised: 0.6,
  worried: 0.72,
  thinking: 0.7,
};

function traceOnLeftEye(face: Face, path: string): string {
  const [x, y] = face.eyeCenter;
  const [scaleX, scaleY] = face.eyeRadii;
  return transformPath(path, {x: x - face.eyeOffset, y, scaleX, scaleY});
}

function traceMirrored(face: Face, path: string): string {
  return mirrorPath(traceOnLeftEye(face, path), face.eyeCenter[0]);
}

/** Repeats `path` on both eyes without reflection, so that they look the same way. */
function traceRepeated(face: Face, path: string): string {
  const leftPath = traceOnLeftEye(face, path);
  return leftPath + transformPath(leftPath, {x: 2 * face.eyeOffset});
}

export function drawEyes(face: Face, expression: Expression): Drawing {
  if (expression === 'laughing') {
    return drawLine(
      traceMirrored(face, 'M-0.85 0.25C-0.6 -0.65 0.6 -0.65 0.85 0.25'),
      5.5,
    );
  }
  const [x, y] = GAZE_OFFSETS[expression] ?? [0.14, -0.04];
  const radius = IRIS_RADII[expression] ?? 0.82;
  const lidPath = LID_PATHS[expression];
  const lashPath = face.hasLashes ? 'M-0.94 -0.4L-1.28 -0.66L-0.86 -0.58Z' : '';
  const traceDisc = (offsetX: number, offsetY: number, scale: number) =>
    traceRepeated(
      face,
      traceEllipse(
        x + offsetX * radius,
        y + offsetY * radius,
        radius * scale,
        radius * scale,
      ),
    );
  return composeDrawing(
    drawSolid(traceRepeated(face, traceEllipse(0, 0, 1, 1)), WHITE, 2.2),
    drawFill(traceDisc(0, 0, 1), face.irisColor),
    drawFill(traceDisc(0, -0.12, 0.72), INK),
    drawFill(traceDisc(-0.34, -0.4, 0.34) + traceDisc(0.4, 0.36, 0.16), WHITE),
    lidPath
      ? drawSolid(traceMirrored(face, lidPath + lashPath), face.lidColor, 3.5)
      : drawSolid(traceMirrored(face, UPPER_LID_PATH + lashPath), INK, 2.2),
  );
}

/** Draws the brows, with a sweat drop or a tear where the expression has one. */
export function drawBrows(face: Face, expression: Expression): Drawing {
  const rightExpression = expression === 'thinking' ? 'surprised' : expression;
  const browPath =
    traceOnLeftEye(face, BROW_PATHS[expression]) +
    transformPath(traceOnLeftEye(face, BROW_PATHS[rightExpression]), {
      x: 2 * face.eyeCenter[0],
      scaleX: -1,
    });
  const dropPath = DROP_PATHS[expression];
  return composeDrawing(
    drawLine(
      transformPath(browPath, {y: -(face.browLift ?? 0)}),
      5,
      face.browColor,
    ),
    dropPath ? drawSolid(traceOnLeftEye(face, dropPath), SKY[0], 2.5) : [],
  );
}

function drawMouthAtOrigin(
  expression: Expression,
  isSpeaking: boolean,
): Drawing {
  if (expression === 'surprised') {
    return composeDrawing(
      drawSolid(traceEllipse(0, 6, 8, 10), MOUTH, 3.5),
      drawFill(traceEllipse(0, 11, 4.5, 3.2), BLUSH),
    );
  }
  if (expression === 'laughing') {
    return composeDrawing(
      drawSolid('M-21 -5Q0 0 21 -5C20 26 -20 26 -21 -5Z', MOUTH, 3.5),
      drawFill('M-10 13C-6 6 6 6 10 13Q0 20 -10 13Z', BLUSH),
      drawFill('M-17 -2.4Q0 1.2 17 -2.4L15 2.5Q0 6 -15 2.5Z', WHITE),
    );
  }
  if (isSpeaking && (expression === 'worried' || expression === 'sad')) {
    return composeDrawing(
      drawSolid('M-13 12C-13 -6 13 -6 13 12Q0 15 -13 12Z', MOUTH, 3.5),
      drawFill(traceEllipse(0, 9, 7, 3), BLUSH),
    );
  }
  if (isSpeaking || expression === 'happy') {
    return composeDrawing(
      drawSolid('M-17 -3Q0 1 17 -3C15 21 -15 21 -17 -3Z', MOUTH, 3.5),
      drawFill('M-8 10.5C-5 5 5 5 8 10.5Q0 16 -8 10.5Z', BLUSH),
      drawFill('M-13 -0.4Q0 2 13 -0.4L11 3.5Q0 5.5 -11 3.5Z', WHITE),
    );
  }
  if (expression === 'determined') {
    return drawSolid('M-15 1Q2 3 17 -3C14 15 -10 16 -15 1Z', WHITE, 3.5);
  }
  return drawLine(CLOSED_MOUTH_PATHS[expression], 4);
}

export function drawMouth(
  face: Face,
  expression: Expression,
  isSpeaking: boolean,
): Drawing {
  const [x, y] = face.mouthCenter;
  return transformDrawing(drawMouthAtOrigin(expression, isSpeaking), {
    x,
    y,
    scaleX: face.mouthScale,
    scaleY: face.mouthScale,
  });
}
