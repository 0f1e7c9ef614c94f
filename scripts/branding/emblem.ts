import {
  drawBrows,
  drawEyes,
  drawMouth,
} from '../../src/components/art/cast/face';
import {LUMI} from '../../src/components/art/cast/lumi';
import {
  GOLD,
  INK,
  ORANGE,
  TEAL,
} from '../../src/components/art/drawing/palette';
import type {Drawing, Shading} from '../../src/types/drawing';
import {applyClip, drawRimLit} from '../backdrops/svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../backdrops/svg/elements';
import {createRadialGradient} from '../backdrops/svg/gradients';
import {createCirclePath} from '../backdrops/svg/paths';
import {GLYPHS} from './glyphs';

/** The emblem fits a circle of this radius around the origin. */
export const EMBLEM_RADIUS = 200;

const PORTHOLE = createCirclePath(0, 0, 160);

function convertDrawing(drawing: Drawing): Markup {
  return drawing.map(({path, fill, stroke, strokeWidth = 1, opacity}) => [
    fill ? drawPath(path, fill, opacity) : '',
    stroke ? drawStroke(path, stroke, strokeWidth, opacity) : '',
  ]);
}

function drawLumi(parts: Drawing[]): Markup {
  return drawAt(-192, -186, 1.26, parts.map(convertDrawing));
}

/** A ball of radius 80 that shows a digit or an operator. */
export function drawSymbolBall(
  symbol: string,
  [litColor, shadowColor]: Shading,
): Markup {
  const {d, width} = GLYPHS[symbol];
  return [
    drawCircle(0, 0, 88, INK),
    drawRimLit(createCirclePath(0, 0, 80), litColor, shadowColor, -7, -10),
    drawStroke('M-62-22Q-54-50-30-60', '#FFFFFF', 8, 0.7),
    drawAt(-width / 2, 45, 1, drawStroke(d, INK, 21)),
  ];
}

/** Lumi looks out of a porthole, behind three number planets. */
export function drawEmblem(): Markup {
  const {face} = LUMI;
  return [
    drawPath(
      PORTHOLE,
      createRadialGradient(['#BFF4FF', [0.6, '#4FB8F8'], '#3A63D6']),
    ),
    applyClip(PORTHOLE, drawLumi([LUMI.drawTorso()])),
    drawStroke(PORTHOLE, INK, 30),
    drawStroke(PORTHOLE, GOLD[1], 19),
    drawAt(-1, -3, 1, drawStroke(PORTHOLE, GOLD[0], 12)),
    drawLumi([
      LUMI.drawAntennae?.('happy') ?? [],
      LUMI.drawHead('happy'),
      drawEyes(face, 'happy'),
      drawBrows(face, 'happy'),
      drawMouth(face, 'happy', false),
    ]),
    drawAt(-96, 114, 0.56, drawSymbolBall('1', ORANGE), -14),
    drawAt(96, 114, 0.56, drawSymbolBall('3', TEAL), 14),
    drawAt(0, 140, 0.66, drawSymbolBall('2', GOLD)),
  ];
}
