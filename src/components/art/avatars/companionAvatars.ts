import type {Drawing} from '../../../types/drawing';
import {
  drawCheeks,
  drawHappyFace,
  drawOpenSmile,
  drawRoundEyes,
} from '../drawing/features';
import {
  BLUE,
  BLUSH,
  BROWN,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  INK,
  LILAC,
  LIME,
  ORANGE,
  PINK,
  SKY,
  SLATE,
  SNOW,
  TEAL,
  VIOLET,
  WHITE,
} from '../drawing/palette';
import {
  mirrorPath,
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
} from '../drawing/shapes';
import {drawAvatarBase} from './avatarBase';

export function drawSpaceCat(): Drawing {
  return composeDrawing(
    drawAvatarBase(BLUE[0], TEAL),
    drawSolid(mirrorPath('M42 88Q28 48 38 16Q70 26 88 56Z'), ORANGE[0]),
    drawFill(mirrorPath('M50 70Q42 50 46 32Q62 40 72 56Z'), PINK[0]),
    drawSolid(
      'M100 48C138 48 160 70 162 102L174 116L162 120L168 132L152 134C140 150 122 156 100 156C78 156 60 150 48 134L32 132L38 120L26 116L38 102C40 70 62 48 100 48Z',
      ORANGE,
    ),
    drawLine('M100 55L100 76M84 58L87 72M116 58L113 72', 6, ORANGE[1]),
    drawFill(
      'M100 104C110 116 130 118 130 134C126 156 74 156 70 134C70 118 90 116 100 104Z',
      CREAM[0],
    ),
    drawRoundEyes(15, [72, 101], [128, 101]),
    drawSolid('M93 119L107 119L100 127Z', PINK[1], 3),
    drawLine(
      mirrorPath('M100 127Q98 142 85 135M62 126L44 124M63 134L52 140'),
      3,
    ),
  );
}

export function drawAerialRobot(): Drawing {
  return composeDrawing(
    drawAvatarBase(CORAL[0], SLATE),
    drawLine('M100 52L92 42L108 34L100 24', 5),
    drawSolid(
      mirrorPath(traceBox(22, 84, 24, 40, 8)) + traceCircles([100, 16, 11]),
      GOLD[0],
    ),
    drawSolid(traceBox(38, 50, 124, 104, 26), SKY),
    drawSolid(traceBox(52, 70, 96, 68, 20), SLATE[1], 4),
    drawFill(mirrorPath(traceBox(69, 84, 20, 27, 10)), '#8DFFE9'),
    drawLine('M87 120Q100 132 113 120', 5, '#8DFFE9'),
    drawFill(
      traceCircles(
        [76, 91, 4],
        [118, 91, 4],
        [88, 60, 3],
        [100, 60, 3],
        [112, 60, 3],
      ),
      WHITE,
    ),
    drawCheeks([67, 121], [133, 121]),
  );
}

export function drawThreeEyedAlien(): Drawing {
  return composeDrawing(
    drawAvatarBase(SLATE[0], GOLD),
    drawTube(`${mirrorPath('M72 98Q54 84 48 58')}M100 90L100 40`, 13, LIME[1]),
    drawSolid(
      'M100 80C132 80 152 92 156 108L180 100Q178 126 156 132C146 150 124 156 100 156C76 156 54 150 44 132Q22 126 20 100L44 108C48 92 68 80 100 80Z',
      LIME,
    ),
    drawSolid(
      traceCircles([46, 54, 22], [100, 34, 25], [154, 54, 22]),
      LIME[0],
    ),
    drawRoundEyes(15, [46, 54], [100, 34], [154, 54]),
    drawFill(traceCircles([88, 96, 4], [102, 92, 3], [112, 99, 4.5]), GREEN[0]),
    drawCheeks([60, 120], [140, 120]),
    drawOpenSmile(100, 115, 26),
    drawFill(mirrorPath(traceBox(89, 118, 10, 9, 3)), WHITE),
  );
}

export function drawPilotDog(): Drawing {
  return composeDrawing(
    drawAvatarBase(ORANGE[0], BLUE),
    drawSolid(
      'M100 44C134 44 148 68 148 98C160 134 134 156 100 156C66 156 40 134 52 98C52 68 66 44 100 44Z',
      CREAM,
    ),
    drawFill(traceEllipse(124, 101, 19, 21), BROWN[0]),
    drawSolid('M50 84C46 16 154 16 150 84Q100 62 50 84Z', TEAL[1]),
    drawSolid(
      mirrorPath(
        'M58 62C28 58 10 96 14 128C18 150 44 148 48 126C50 104 60 86 58 62Z',
      ),
      BROWN[1],
    ),
    drawSolid(mirrorPath(traceBox(62, 38, 38, 30, 13)), GOLD[0], 4),
    drawSolid(mirrorPath(traceBox(69, 45, 24, 16, 7)), SKY[0], 2.5),
    drawRoundEyes(12, [78, 101], [122, 101]),
    drawSolid('M90 137L110 137C114 164 86 164 90 137Z', BLUSH, 3),
    drawSolid(mirrorPath('M100 124L100 132Q88 146 76 130'), CREAM[0], 3.5),
    drawFill('M87 117Q100 110 113 117Q110 129 100 129Q90 129 87 117Z', INK),
    drawLine('M94 118L100 117', 2.5, WHITE),
  );
}

export function drawOneEyedMonster(): Drawing {
  return composeDrawing(
    drawAvatarBase(GREEN[0], VIOLET),
    drawSolid(
      mirrorPath('M52 72C26 62 20 36 32 14C38 34 54 42 74 46Z'),
      GOLD[0],
    ),
    drawLine(mirrorPath('M32 46L43 36M42 62L56 44'), 3),
    drawSolid(traceScallops(100, 98, 58, 54, 15), PINK),
    drawRoundEyes(25, [100, 86]),
    drawCheeks([60, 112], [140, 112]),
    drawOpenSmile(100, 122, 22),
    drawFill(mirrorPath('M83 124L94 125L89 134Z'), WHITE),
  );
}

export function drawRocketRobot(): Drawing {
  return composeDrawing(
    drawAvatarBase(LILAC[0], GREEN),
    drawSolid(
      mirrorPath('M56 96C32 104 20 126 22 154Q40 140 62 140Z'),
      CORAL[1],
    ),
    drawSolid(
      'M100 6C146 36 162 98 138 154Q100 162 62 154C38 98 54 36 100 6Z',
      SNOW,
    ),
    drawSolid('M100 6Q128 25 140 58Q100 46 60 58Q72 25 100 6Z', CORAL),
    drawSolid(traceCircles([100, 104, 42]), GOLD[0], 4),
    drawSolid(traceCircles([100, 104, 34]), SKY[0], 3),
    drawHappyFace(100, 98, 16, 8),
  );
}
