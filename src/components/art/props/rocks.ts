import type {Drawing, Shading} from '../../../types/drawing';
import {transformPath} from '../drawing/paths';
import {composeDrawing, drawLine, drawSolid} from '../drawing/shapes';

const STONE: Shading = ['#8571B8', '#5C4A92'];
const ROCK = 'M-46 26L-50 0L-30 -30L10 -38L40 -20L50 10L40 32L-28 36Z';
const ROCK_HIGHLIGHT = 'M-36 -4L-23 -22L4 -27';
const ROCK_CRACK = 'M39 -19L22 -4L27 8';

/** Draws boulders in painting order. At a `scale` of 1 a boulder is 100 units wide; a negative one mirrors it. */
export function drawRocks(
  ...rocks: [x: number, y: number, scale: number][]
): Drawing {
  return rocks.flatMap(([x, y, scale]) => {
    const transform = {x, y, scaleX: scale, scaleY: Math.abs(scale)};
    return composeDrawing(
      drawSolid(transformPath(ROCK, transform), STONE, 2.6),
      drawLine(transformPath(ROCK_HIGHLIGHT, transform), 3, '#C0AEE8'),
      drawLine(transformPath(ROCK_CRACK, transform), 2),
    );
  });
}
