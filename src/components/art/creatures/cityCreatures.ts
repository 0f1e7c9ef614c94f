import type {Drawing} from '../../../types/drawing';
import {
  drawCheeks,
  drawHappyFace,
  drawOpenSmile,
  drawRoundEyes,
  drawSparkles,
} from '../drawing/features';
import {
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LIME,
  ORANGE,
  PINK,
  SKY,
  TEAL,
  VIOLET,
  WHITE,
} from '../drawing/palette';
import {
  mirrorPath,
  traceCircles,
  traceEllipse,
  traceStar,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';

export function drawPennypincher(): Drawing {
  return composeDrawing(
    drawTube(
      mirrorPath(
        'M50 146Q24 144 16 164M54 160Q34 164 32 184M70 170Q56 176 58 190M52 126Q28 116 28 92',
      ),
      7,
      CORAL[1],
    ),
    drawSolid(traceCircles([170, 34, 21]), GOLD, 4),
    drawFill(traceStar(169, 33, 12), ORANGE[1]),
    drawSolid(
      mirrorPath('M28 98C2 94 0 60 18 46L29 72L42 48C58 64 54 96 28 98Z'),
      CORAL[0],
    ),
    drawTube(mirrorPath('M84 100L80 70'), 7, CORAL[0]),
    drawRoundEyes(16, [79, 60], [121, 60]),
    drawSolid(mirrorPath(traceCircles([94, 90, 6])), GOLD[0], 3),
    drawSolid(
      'M58 104L142 104C168 134 168 178 100 178C32 178 32 134 58 104Z',
      VIOLET,
    ),
    drawLine(
      'M62 160L68 164M78 168L85 169M96 170L104 170M115 169L122 168M132 164L138 160',
      2.5,
      GOLD[0],
    ),
    drawTube('M54 112Q58 100 72 100L128 100Q142 100 146 112', 7, GOLD[0]),
    drawCheeks([66, 132], [134, 132]),
    drawOpenSmile(100, 126, 20),
  );
}

export function drawTiletoise(): Drawing {
  return composeDrawing(
    drawSolid(
      'M96 60L82 38L86 22L102 28L110 54ZM128 54L138 30L154 26L156 42L142 60Z',
      PINK[0],
      3.5,
    ),
    drawSolid('M108 54L104 22L118 5L132 22L128 54Z', SKY[0], 3.5),
    drawLine('M118 16L118 42', 3, WHITE),
    drawTube('M70 140Q40 140 40 108', 22, LIME[1]),
    drawSolid(
      'M172 138L196 146Q184 156 168 152ZM92 150L118 150L118 174Q104 182 92 174Z',
      LIME[1],
      4,
    ),
    drawSolid(
      'M62 146L90 146L88 180Q70 188 54 180ZM138 146L166 146L172 180Q154 188 138 180Z',
      LIME[0],
    ),
    drawSolid('M54 142C52 80 82 48 118 48C156 48 184 82 182 142Z', PINK[0]),
    drawSolid('M102 80L134 80L148 106L134 132L102 132L88 106Z', GOLD[0], 3.5),
    drawSolid(
      'M102 80L90 56Q118 40 146 56L134 80ZM148 106L178 104Q182 122 182 142L140 144L134 132Z',
      TEAL[0],
      3.5,
    ),
    drawSolid(
      'M134 80L146 56Q172 72 178 104L148 106ZM88 106L102 132L96 144L54 142Q54 122 58 106Z',
      BLUE[0],
      3.5,
    ),
    drawSparkles(
      WHITE,
      [118, 106, 15],
      [156, 88, 7],
      [118, 64, 7],
      [160, 124, 7],
    ),
    drawTube('M56 144Q118 156 182 143', 10, CREAM[0]),
    drawSolid(
      'M42 58C62 58 72 72 72 88C80 112 58 122 38 122C16 122 0 110 9 90C10 72 22 58 42 58Z',
      LIME,
    ),
    drawHappyFace(39, 87, 15, 7.5),
    drawSparkles(GOLD[1], [54, 32, 11], [178, 44, 8]),
  );
}

export function drawMirrorfly(): Drawing {
  return composeDrawing(
    drawSolid(mirrorPath('M92 116L40 118L22 152L42 190L78 172Z'), PINK[1]),
    drawFill(mirrorPath('M86 120L42 121L26 152L54 152Z'), PINK[0]),
    drawSolid(mirrorPath('M92 108L66 42L18 20L4 68L30 114Z'), SKY[1]),
    drawFill(mirrorPath('M86 102L64 45L20 24L40 72Z'), SKY[0]),
    drawLine(
      mirrorPath(
        'M10 68L40 72L32 108M22 28L40 72L62 47M54 152L43 183M54 152L75 168',
      ),
      2.5,
      WHITE,
    ),
    drawSolid(
      mirrorPath('M40 58L52 72L40 86L28 72ZM54 141L63 152L54 163L45 152Z'),
      GOLD[0],
      3,
    ),
    drawSolid(
      'M86 108L114 108C120 136 112 166 100 180C88 166 80 136 86 108Z',
      VIOLET,
    ),
    drawLine('M89 134Q100 140 111 134M92 151Q100 156 108 151', 4, GOLD[0]),
    drawLine(mirrorPath('M93 62C94 36 86 16 74 18C64 22 70 34 78 29'), 3.5),
    drawSolid(traceEllipse(100, 88, 34, 30), CREAM),
    drawHappyFace(100, 85, 15, 7.5),
  );
}

export function drawTickTockHoo(): Drawing {
  return composeDrawing(
    drawSolid(
      mirrorPath('M52 88C22 96 10 128 12 156L24 148L28 164L40 152L50 160Z'),
      PINK[1],
    ),
    drawSolid(
      'M38 12Q62 28 76 28Q100 22 124 28Q138 28 162 12Q164 36 154 52C166 100 168 182 100 182C32 182 34 100 46 52Q36 36 38 12Z',
      BLUE,
    ),
    drawSolid(mirrorPath(traceStar(72, 66, 30, 12, 0.8)), GOLD[0], 3),
    drawRoundEyes(17, [72, 66], [128, 66]),
    drawSolid('M91 84Q100 76 109 84L100 101Z', ORANGE[0], 3),
    drawSolid(traceCircles([100, 139, 33]), GOLD[1], 3.5),
    drawSolid(traceCircles([100, 139, 26]), CREAM[0], 2.5),
    drawFill(
      traceCircles(
        [100, 118, 2.4],
        [121, 139, 2.4],
        [100, 160, 2.4],
        [79, 139, 2.4],
      ),
      PINK[1],
    ),
    drawLine('M89 132L100 140L114 126', 4),
    drawSolid(
      mirrorPath(
        'M62 190C60 172 90 172 88 190Q83 194 79 188Q75 195 71 188Q66 194 62 190Z',
      ),
      ORANGE[0],
      3,
    ),
  );
}
