import type {Drawing, Shading} from '../../../types/drawing';
import {drawSmile} from '../drawing/features';
import {CREAM, ORANGE, WHITE} from '../drawing/palette';
import {traceCircles, traceStar} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
  transformDrawing,
} from '../drawing/shapes';
import {createTransform, stampDrawing, type Step} from './obstacle';

export const STONE: Shading = ['#9C94D0', '#7169A8'];
export const CLOUD: Shading = ['#FFFFFF', '#D3E6FB'];

export function drawGround(shading: Shading): Drawing {
  return drawSolid(
    'M8 280C20 254 130 250 240 250C350 250 460 254 472 280C466 297 14 297 8 280Z',
    shading,
  );
}

export function drawMushrooms(cap: Shading, ...transforms: Step[]): Drawing {
  return stampDrawing(
    composeDrawing(
      drawSolid('M-7 -22L-10 0Q0 4 10 0L7 -22Z', CREAM[0], 3.5),
      drawSolid('M-25 -20C-25 -54 25 -54 25 -20Q0 -12 -25 -20Z', cap, 3.5),
      drawFill(traceCircles([-10, -31, 4], [5, -37, 3], [13, -26, 3.5]), WHITE),
    ),
    transforms,
  );
}

export function drawCrystals(shading: Shading, ...transforms: Step[]): Drawing {
  return stampDrawing(
    composeDrawing(
      drawSolid(
        'M-8 0L-25 -20L-25 -36L-11 -28L0 0ZM8 0L26 -14L28 -29L13 -24L0 0Z',
        shading[1],
        3.5,
      ),
      drawSolid('M-9 2L-13 -42L0 -60L13 -42L9 2Z', shading[0], 3.5),
      drawFill('M-5 -3L-9 -41L0 -54L0 -3Z', WHITE, 0.6),
    ),
    transforms,
  );
}

export function drawClouds(shading: Shading, ...transforms: Step[]): Drawing {
  const outline =
    'M-36 18C-62 18 -60 -12 -38 -9C-38 -34 -6 -38 2 -21C14 -36 42 -26 37 -6C62 -8 62 18 38 18Z';
  return stampDrawing(
    composeDrawing(drawLine(outline, 6), drawSolid(outline, shading, 0)),
    transforms,
  );
}

export function drawFlag(x: number, y: number): Drawing {
  return transformDrawing(
    composeDrawing(
      drawSolid(
        'M0 -76C-16 -84 -28 -68 -48 -74L-38 -58L-48 -44C-28 -38 -16 -52 0 -46Z',
        ORANGE,
        3.5,
      ),
      drawFill(traceStar(-19, -61, 8), WHITE),
      drawTube('M0 0L0 -80', 3, CREAM[0]),
    ),
    {x, y},
  );
}

export function drawClosedEyes(
  x: number,
  y: number,
  eyeOffset: number,
  halfWidth = 8,
): Drawing {
  return composeDrawing(
    drawSmile(x - eyeOffset, y, halfWidth),
    drawSmile(x + eyeOffset, y, halfWidth),
  );
}

export function drawSnore(x: number, y: number): Drawing {
  return stampDrawing(drawTube('M-8 -8L8 -8L-8 8L8 8', 3, WHITE), [
    createTransform(x, y, 0.8, -10),
    createTransform(x + 22, y - 28, 1.2, 10),
  ]);
}
