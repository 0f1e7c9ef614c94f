import type {Drawing, Shading} from '../../../types/drawing';
import {
  drawCheeks,
  drawDarkEyes,
  drawOpenSmile,
  drawSmile,
} from '../drawing/features';
import {
  BLUE,
  BROWN,
  CORAL,
  FAIR_SKIN,
  GOLD,
  GREEN,
  LIME,
  ORANGE,
  PINK,
  SKY,
  SLATE,
  SNOW,
  TAN_SKIN,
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
  traceStar,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';
import {drawAvatarBase} from './avatarBase';

const BROWN_SKIN: Shading = ['#C98A5B', '#AC6D44'];
const DARK_SKIN: Shading = ['#A3673F', '#854E2F'];
const BLACK_HAIR = '#3A2C52';

function drawEars(skin: Shading): Drawing {
  return drawSolid(mirrorPath(traceEllipse(49, 112, 9, 11)), skin[1], 4);
}

function drawChildFace(skin: Shading): Drawing {
  return composeDrawing(
    drawSolid(
      'M52 100C50 66 70 52 100 52C130 52 150 66 148 100C152 136 128 155 100 155C72 155 48 136 52 100Z',
      skin,
    ),
    drawCheeks([68, 126], [132, 126]),
    drawDarkEyes(9.5, [79, 108], [121, 108]),
    drawLine(`M96 121Q100 124 104 121${mirrorPath('M70 91Q78 86 86 90')}`, 3),
  );
}

function drawLashes(): Drawing {
  return drawLine(mirrorPath('M72 102L66 99M70 107L65 106'), 3);
}

function drawGrin(): Drawing {
  return drawSolid('M85 131Q100 134 116 129C112 148 90 148 85 131Z', WHITE, 3);
}

export function drawPigtailGirl(): Drawing {
  return composeDrawing(
    drawAvatarBase(SKY[0], GREEN),
    drawSolid(
      mirrorPath(
        'M54 66C30 40 4 62 8 98C9 112 12 120 6 130C20 130 26 124 30 116L34 124C46 112 42 92 54 82Z',
      ),
      ORANGE[1],
    ),
    drawEars(FAIR_SKIN),
    drawChildFace(FAIR_SKIN),
    drawSolid(
      'M50 106C36 60 66 36 100 36C134 36 164 60 150 106C144 88 116 88 100 66C84 88 56 88 50 106Z',
      ORANGE[1],
    ),
    drawLine(mirrorPath('M62 68Q70 52 88 49M18 92Q17 74 30 68'), 5, ORANGE[0]),
    drawSolid(mirrorPath(traceStar(49, 66, 14, 5, 0.58)), GOLD[0], 3.5),
    drawFill(
      mirrorPath(traceCircles([64, 125, 1.7], [72, 124, 1.7], [69, 130, 1.7])),
      BROWN[1],
    ),
    drawLashes(),
    drawOpenSmile(100, 131, 13),
  );
}

export function drawHelmetBoy(): Drawing {
  return composeDrawing(
    drawAvatarBase(VIOLET[0], ORANGE),
    drawLine('M166 92L174 44', 5),
    drawSolid(
      mirrorPath(traceBox(22, 84, 24, 42, 10)) + traceCircles([175, 38, 9]),
      ORANGE[0],
    ),
    drawSolid(traceEllipse(100, 96, 70, 72), SNOW),
    drawSolid('M86 25Q100 21 114 25L111 54L89 54Z', ORANGE[0], 4),
    drawSolid(traceBox(42, 47, 116, 112, 56), SKY[1], 4),
    drawChildFace(BROWN_SKIN),
    drawSolid(
      'M52 98C48 64 72 52 100 52C128 52 152 64 148 98Q140 88 138 76Q124 84 112 74Q98 86 86 74Q74 82 62 78Q60 92 52 98Z',
      BLACK_HAIR,
      4,
    ),
    drawLine('M56 76Q64 60 80 56', 5, WHITE, 0.8),
    drawGrin(),
  );
}

export function drawBunGirl(): Drawing {
  return composeDrawing(
    drawAvatarBase(GOLD[0], PINK),
    drawSolid(mirrorPath(traceScallops(48, 42, 28, 28, 9)), BLACK_HAIR),
    drawEars(DARK_SKIN),
    drawChildFace(DARK_SKIN),
    drawSolid(
      'M51 104C38 62 66 40 100 40C134 40 162 62 149 104C142 82 122 72 100 72C78 72 58 82 51 104Z',
      BLACK_HAIR,
    ),
    drawLine(mirrorPath('M30 40Q30 28 42 28M52 24Q60 22 64 30'), 4, SLATE[0]),
    drawTube(mirrorPath('M50 70Q56 54 72 47'), 7, PINK[1]),
    drawSolid(mirrorPath(traceCircles([47, 128, 6])), TEAL[0], 3),
    drawLashes(),
    drawGrin(),
  );
}

export function drawCapBoy(): Drawing {
  return composeDrawing(
    drawAvatarBase(LIME[0], BLUE),
    drawEars(TAN_SKIN),
    drawChildFace(TAN_SKIN),
    drawSolid(
      'M52 108L38 98L46 92L36 82L56 70L146 70L156 90L148 108L140 86L116 80L104 90L100 80L84 88L82 80L62 88Z',
      BROWN[1],
      4,
    ),
    drawSolid(
      'M46 78C42 40 68 24 98 24C128 24 152 40 152 72Q100 62 46 78Z',
      BLUE,
    ),
    drawSolid(
      'M88 70C116 52 164 50 192 68C190 82 176 84 164 82C140 74 114 74 88 70Z',
      GOLD[0],
    ),
    drawSolid(traceStar(94, 47, 14), WHITE, 3),
    drawOpenSmile(100, 131, 14),
    drawFill(traceBox(94, 133, 12, 5, 2), WHITE),
  );
}

export function drawHeadphoneGirl(): Drawing {
  return composeDrawing(
    drawAvatarBase(PINK[0], VIOLET),
    drawSolid(
      'M36 152C30 80 44 36 100 36C156 36 170 80 164 152Q148 162 130 152L70 152Q52 162 36 152Z',
      BLACK_HAIR,
    ),
    drawChildFace(FAIR_SKIN),
    drawSolid(
      'M50 92C46 56 72 42 100 42C128 42 154 56 150 92Q136 85 122 85L118 72L112 84Q76 82 50 92Z',
      BLACK_HAIR,
      3,
    ),
    drawLine('M68 64Q80 54 96 54', 5, SLATE[0]),
    drawTube('M38 96C32 4 168 4 162 96', 9, TEAL[0]),
    drawTube('M44 126Q50 146 72 144', 2, WHITE),
    drawSolid(
      mirrorPath(traceBox(24, 84, 28, 48, 13)) + traceCircles([75, 143, 6]),
      TEAL[0],
      4,
    ),
    drawLine(mirrorPath('M35 98L35 118'), 5, WHITE),
    drawLashes(),
    drawSmile(101, 133, 12),
  );
}

export function drawSpikyBoy(): Drawing {
  return composeDrawing(
    drawAvatarBase(TEAL[0], CORAL),
    drawEars(FAIR_SKIN),
    drawChildFace(FAIR_SKIN),
    drawSolid(
      'M52 108Q44 96 32 92L42 80Q36 66 26 58Q42 52 54 54Q54 38 52 26Q72 28 82 38Q92 20 108 10Q116 22 117 36Q132 26 150 26Q148 40 144 52Q160 52 174 58Q166 70 157 78L166 92Q154 96 148 108L140 78L126 82L118 68L102 84L94 68L76 80L72 72L60 84Z',
      GOLD[0],
    ),
    drawLine('M70 44L78 56M104 32L100 52M134 42L126 56', 4, GOLD[1]),
    drawGrin(),
  );
}
