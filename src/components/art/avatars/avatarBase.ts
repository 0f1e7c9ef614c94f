import type {Drawing, Shading} from '../../../types/drawing';
import {drawSparkles} from '../drawing/features';
import {SNOW, WHITE} from '../drawing/palette';
import {traceCircles} from '../drawing/paths';
import {composeDrawing, drawLine, drawSolid} from '../drawing/shapes';

/** Draws the disc and the suited shoulders that every avatar's head sits on. */
export function drawAvatarBase(discColor: string, suit: Shading): Drawing {
  return composeDrawing(
    drawSolid(traceCircles([100, 104, 92]), discColor),
    drawSparkles(WHITE, [30, 138, 8], [170, 140, 6], [150, 42, 7]),
    drawSolid(
      'M44 177C50 156 72 150 100 150C128 150 150 156 156 177C124 202 76 202 44 177Z',
      suit[0],
    ),
    drawLine('M64 168L62 181M136 168L138 181M92 184L108 184', 5, suit[1]),
    drawSolid('M68 150C68 138 132 138 132 150C134 180 66 180 68 150Z', SNOW, 4),
  );
}
