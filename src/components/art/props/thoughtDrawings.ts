import type {Drawing, Shading} from '../../../types/drawing';
import type {ThoughtId} from '../../../types/story';
import {
  BROWN,
  CREAM,
  GOLD,
  INK,
  ORANGE,
  PINK,
  SKY,
  SNOW,
  TEAL,
  VIOLET,
  WHITE,
} from '../drawing/palette';
import {
  traceBox,
  traceCircles,
  traceEllipse,
  traceScallops,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
  transformDrawing,
} from '../drawing/shapes';
import {PALETTE} from './palette';

const LEAF: Shading = [PALETTE.green, PALETTE.greenShade];

const SCREW = composeDrawing(
  drawSolid('M-7 -10L7 -10L7 12L0 22L-7 12Z', PALETTE.steel, 2.4),
  drawLine('M-8 0L8 -4M-8 10L8 6', 1.8),
  drawSolid(
    'M-14 -10Q-13 -23 -3 -23L-3 -17L3 -17L3 -23Q13 -23 14 -10Z',
    PALETTE.gold,
    2.4,
  ),
);

/** Pictures on a canvas of 100 × 100 units. */
export const THOUGHT_DRAWINGS: Record<ThoughtId, Drawing> = {
  apple: composeDrawing(
    drawSolid(
      'M50 28C20 10 2 44 16 72Q30 100 50 90Q70 100 84 72C98 44 80 10 50 28Z',
      PINK,
    ),
    drawLine('M50 32Q50 16 42 8', 5),
    drawSolid('M52 20Q58 0 80 6Q74 24 52 20Z', LEAF),
    drawLine('M24 52Q24 40 33 37', 5, WHITE),
  ),
  boot: composeDrawing(
    drawSolid('M20 30L58 30L58 56Q92 56 92 84L20 84Z', SNOW),
    drawSolid(traceBox(16, 80, 80, 13, 6), PALETTE.steelDark),
    drawSolid(
      'M14 30Q14 12 38 14Q64 10 64 32Q64 48 54 40Q48 34 45 52Q38 64 33 50Q30 34 24 44Q14 48 14 30Z',
      VIOLET,
    ),
    drawSolid(traceCircles([76, 22, 6], [66, 5, 4]), VIOLET[0], 3),
  ),
  broccoli: composeDrawing(
    drawSolid('M28 50L72 50Q58 70 63 94L37 94Q42 70 28 50Z', '#C6F09A'),
    drawLine('M50 58L50 74'),
    drawSolid(traceScallops(50, 36, 36, 23, 7), LEAF),
    drawLine(
      'M28 34Q34 26 41 32M54 26Q62 20 68 28M46 44Q54 38 60 45',
      3,
      PALETTE.greenShade,
    ),
  ),
  bun: composeDrawing(
    drawTube('M78 36C62 2 14 18 17 54C20 88 64 94 80 66', 18, PALETTE.wood),
    drawLine(
      'M62 22L66 25M42 19L46 21M25 32L28 29M16 50L19 53M26 72L30 73M46 83L49 80M66 77L69 75',
      3.5,
      CREAM[0],
    ),
    drawSolid(
      traceCircles([94, 50, 3.5], [82, 52, 2.5], [96, 82, 3]),
      PALETTE.wood,
      2,
    ),
  ),
  catapult: composeDrawing(
    drawTube('M70 74L22 36M44 76L62 44L80 76M12 76L90 76', 6, PALETTE.wood),
    drawSolid('M6 18L36 34Q26 48 12 40Q2 32 6 18Z', TEAL),
    drawSolid(traceCircles([26, 84, 11], [76, 84, 11]), GOLD[0]),
    drawLine('M32 18L38 12M48 7L57 5M68 6L77 9M86 15L91 21'),
  ),
  chart: composeDrawing(
    drawSolid(traceBox(18, 56, 20, 32, 3), PINK),
    drawSolid(traceBox(43, 16, 20, 72, 3), TEAL),
    drawSolid(traceBox(68, 38, 20, 50, 3), GOLD),
    drawLine('M9 12L9 88L95 88', 5),
  ),
  cheesePie: composeDrawing(
    drawLine(
      'M20 38Q12 30 20 22Q26 16 20 8M84 40Q76 32 84 24Q90 18 84 10',
      4,
      PALETTE.steelShade,
    ),
    drawSolid('M4 78L96 78Q98 92 86 92L14 92Q2 92 4 78Z', CREAM),
    drawSolid(
      'M44 20Q52 12 60 22L95 70Q100 82 84 81Q50 86 14 81Q0 82 6 70Z',
      GOLD,
    ),
    drawLine(
      'M48 36L51 39M38 52L41 49M58 52L62 53M26 68L30 68M47 66L50 63M69 66L72 69',
      4,
      BROWN[0],
    ),
  ),
  heart: composeDrawing(
    drawSolid('M50 92C-18 48 16 -8 50 28C84 -8 118 48 50 92Z', PINK),
    drawLine('M22 42Q22 29 32 28', 5, WHITE),
  ),
  key: composeDrawing(
    drawTube('M40 42L86 84M66 67L55 79M80 80L70 91', 8, GOLD[0]),
    drawSolid(traceScallops(32, 33, 20, 20, 5), GOLD),
    drawSolid(traceCircles([32, 33, 8]), WHITE),
  ),
  mushroom: composeDrawing(
    drawSolid('M36 50L64 50L70 86Q50 98 30 86Z', CREAM),
    drawSolid('M6 52C8 -4 92 -4 94 52Q50 68 6 52Z', PINK),
    drawFill(traceCircles([28, 38, 7], [52, 24, 7], [70, 42, 8]), WHITE),
    drawLine('M43 70L43 72M57 70L57 72M45 80Q50 84 55 80'),
  ),
  notebook: composeDrawing(
    drawSolid(traceBox(14, 8, 62, 84, 8), CREAM),
    drawLine(
      'M8 24L19 24M8 50L19 50M8 76L19 76M44 28L64 28M44 50L62 50M44 72L56 72',
    ),
    drawSolid(traceCircles([32, 28, 6]), ORANGE[0], 3),
    drawSolid(traceCircles([32, 50, 6]), TEAL[0], 3),
    drawSolid(traceCircles([32, 72, 6]), VIOLET[0], 3),
    drawSolid('M60 74L63 57L88 20L99 28L74 65Z', PALETTE.blue, 3.5),
  ),
  pizza: composeDrawing(
    drawSolid(traceCircles([50, 50, 45]), PALETTE.wood),
    drawFill(traceCircles([50, 50, 36]), GOLD[0]),
    drawFill(
      traceCircles([59, 27, 6], [73, 59, 6], [41, 73, 6], [27, 41, 6]),
      PALETTE.coral,
    ),
    drawFill(
      traceCircles([73, 41, 4], [59, 73, 4], [27, 59, 4], [41, 27, 4]),
      PALETTE.greenShade,
    ),
    drawLine('M50 5L50 95M5 50L95 50M18 18L82 82M82 18L18 82', 2.6),
  ),
  radio: composeDrawing(
    drawLine('M70 34L82 8', 4.5),
    drawSolid(traceCircles([83, 7, 5]), PINK[0], 3),
    drawSolid(traceBox(6, 32, 88, 58, 12), ORANGE),
    drawSolid(
      traceCircles([34, 61, 18]) + traceBox(60, 44, 25, 13, 3),
      CREAM[0],
      3.5,
    ),
    drawLine('M25 54L43 54M22 61L46 61M25 68L43 68M69 45L69 52', 3),
    drawFill(traceCircles([65, 73, 5], [80, 73, 5]), INK),
  ),
  screws: [
    {x: 14, y: 32, rotation: -20},
    {x: 50, y: 22, rotation: 5},
    {x: 86, y: 32, rotation: 22},
    {x: 33, y: 76, rotation: 14},
    {x: 68, y: 76, rotation: -14},
  ].flatMap(transform => transformDrawing(SCREW, transform)),
  television: composeDrawing(
    drawLine('M32 6L50 26L70 4M24 84L18 95M76 84L82 95', 4.5),
    drawSolid(traceBox(6, 26, 88, 60, 12), BROWN),
    drawSolid(traceBox(15, 35, 56, 42, 10), SKY, 3.5),
    drawLine('M22 58L31 48L38 64L47 47L54 63L63 52', 4, WHITE),
    drawSolid(
      traceEllipse(82, 46, 4.5, 4.5) + traceEllipse(82, 64, 4.5, 4.5),
      GOLD[0],
      2.5,
    ),
  ),
};
