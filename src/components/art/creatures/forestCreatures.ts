import type {Drawing} from '../../../types/drawing';
import {
  drawCheeks,
  drawDarkEyes,
  drawHappyFace,
  drawOpenSmile,
  drawRoundEyes,
  drawSmile,
  drawSparkles,
} from '../drawing/features';
import {
  BROWN,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  LILAC,
  LIME,
  ORANGE,
  PINK,
  SKY,
  SLATE,
  TEAL,
  VIOLET,
  WHITE,
  WOOD,
} from '../drawing/palette';
import {
  mirrorPath,
  traceCircles,
  traceEllipse,
  traceScallops,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawGlow,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';

export function drawSeesawStump(): Drawing {
  return composeDrawing(
    drawLine(mirrorPath('M28 74L8 130M28 74L48 130'), 2.5),
    drawTube(mirrorPath('M68 100Q50 74 28 72M42 76L42 60'), 7, BROWN[0]),
    drawSolid(
      mirrorPath(traceCircles([20, 123, 8], [36, 123, 8])),
      CORAL[1],
      3,
    ),
    drawSolid(mirrorPath('M5 130L51 130C48 152 8 152 5 130Z'), LIME[0], 4),
    drawSolid(
      'M62 62L138 62C136 100 136 140 142 162Q148 176 162 184Q140 192 124 180Q112 196 100 182Q84 196 76 180Q58 192 38 184Q52 176 58 162C64 140 64 100 62 62Z',
      BROWN,
    ),
    drawLine(
      'M74 150L71 168M100 156L100 168M122 150L125 166M76 80L76 88M118 80L118 86',
      3,
      BROWN[1],
    ),
    drawSolid(traceEllipse(100, 62, 38, 13), WOOD[0]),
    drawLine(traceEllipse(100, 62, 20, 6), 2.5, BROWN[0]),
    drawTube('M100 61Q102 48 100 38', 3, GREEN[0]),
    drawSolid(
      'M100 40C80 46 66 34 64 20C84 14 98 22 100 40C100 14 120 4 142 8C140 32 122 44 100 40Z',
      GREEN[0],
      4,
    ),
    drawCheeks([74, 126], [126, 126]),
    drawRoundEyes(13, [83, 106], [117, 106]),
    drawOpenSmile(100, 128, 13),
  );
}

export function drawNightlightBat(): Drawing {
  return composeDrawing(
    drawGlow(GOLD[0], 34, [100, 166]),
    drawSolid(
      mirrorPath(
        'M70 96Q52 84 40 52C16 66 2 96 5 126Q20 112 30 130Q46 114 56 134Q66 120 80 124Z',
      ),
      VIOLET[0],
    ),
    drawLine(
      mirrorPath('M39 62Q28 92 30 120M42 66Q48 100 55 122'),
      3,
      LILAC[0],
    ),
    drawSolid(traceEllipse(100, 112, 25, 25), LILAC[1], 4),
    drawFill(traceEllipse(100, 116, 14, 14), CREAM[0]),
    drawSolid(
      mirrorPath('M62 60C48 42 48 20 54 6C74 12 88 26 92 42Z'),
      LILAC[1],
    ),
    drawFill(mirrorPath('M67 50Q57 34 60 18Q76 26 81 42Z'), PINK[0]),
    drawSolid(
      'M92 36L100 26L106 36C130 38 144 54 144 74L150 84L140 88C132 104 116 108 100 108C84 108 68 104 60 88L50 84L56 74C56 54 70 38 92 36Z',
      LILAC,
    ),
    drawCheeks([70, 88], [130, 88]),
    drawRoundEyes(14, [82, 68], [118, 68]),
    drawSolid(mirrorPath('M91 92L94 101L98 94Z'), WHITE, 2),
    drawSmile(100, 89, 11),
    drawTube('M86 136Q100 128 114 136M100 134L100 148', 4, GREEN[0]),
    drawSolid(traceCircles([100, 182, 9]), WHITE, 3),
    drawSolid(
      'M100 146C120 146 120 166 128 180Q116 184 110 174Q100 186 90 174Q84 184 72 180C80 166 80 146 100 146Z',
      GOLD,
      4,
    ),
    drawSparkles(GOLD[1], [52, 164, 8], [150, 160, 7]),
  );
}

export function drawSprinklephant(): Drawing {
  return composeDrawing(
    drawTube('M150 106C198 76 204 152 164 154', 8, TEAL[1]),
    drawLine('M138 92Q136 74 142 60', 4, GREEN[1]),
    drawSolid(traceScallops(143, 52, 11, 11, 6), PINK[0], 3),
    drawSolid(traceCircles([143, 52, 5]), GOLD[0], 2.5),
    drawSolid(
      'M78 104C100 80 168 82 170 134L168 180Q154 190 138 182L136 168L114 168L112 182Q96 190 80 180Z',
      TEAL,
    ),
    drawLine(
      'M90 181L90 178M100 183L100 179M148 183L148 179M158 181L158 178',
      5,
      WHITE,
    ),
    drawTube('M56 128C20 138 22 100 28 76', 17, TEAL[0]),
    drawSolid(
      'M46 118C38 86 58 70 82 70C110 70 122 90 120 114C118 142 92 154 70 148Q56 145 49 138',
      TEAL[0],
    ),
    drawSolid('M104 86C134 66 156 96 146 124C138 150 112 146 108 126', TEAL[1]),
    drawFill(
      'M112 94C130 82 144 100 137 120C132 136 118 134 116 122Z',
      PINK[0],
    ),
    drawSolid('M18 76L10 58Q30 50 52 64L38 80Z', GOLD, 4),
    drawLine(
      'M16 44L12 34M31 42L33 28M46 48L54 38M9 22L8 18M35 16L37 9M62 29L68 24M80 22L86 24M98 30L102 35',
      5,
      SKY[1],
    ),
    drawDarkEyes(8, [60, 104], [90, 105]),
    drawCheeks([98, 123]),
    drawOpenSmile(76, 127, 10),
  );
}

export function drawTwinklebug(): Drawing {
  return composeDrawing(
    drawGlow(LIME[0], 42, [62, 156], [138, 156]),
    drawSolid(
      mirrorPath(
        'M78 106C50 62 8 58 6 84C6 104 40 114 78 110C44 108 20 116 26 130C36 142 64 128 80 112Z',
      ),
      '#DDF6FF',
      3.5,
    ),
    drawLine(mirrorPath('M22 82Q44 86 62 102'), 3, SKY[1]),
    drawSolid(traceEllipse(68, 154, 23, 30, 38), [GOLD[0], LIME[1]]),
    drawSolid(traceEllipse(132, 154, 23, 30, -38), [GOLD[0], LIME[1]]),
    drawLine('M54 160Q54 150 60 144M120 158Q122 166 130 170', 4.5, WHITE),
    drawSolid(
      'M78 96L122 96C134 124 124 148 100 148C76 148 66 124 78 96Z',
      SLATE,
    ),
    drawLine('M80 122Q100 130 120 122M85 135Q100 141 115 135', 4.5, LIME[0]),
    drawLine(mirrorPath('M86 42C86 22 76 12 62 18'), 4),
    drawSolid(mirrorPath(traceCircles([58, 20, 8])), LIME[0], 3.5),
    drawSolid(
      'M100 38C128 38 144 56 144 78C144 102 122 112 100 112C78 112 56 102 56 78C56 56 72 38 100 38Z',
      ORANGE,
    ),
    drawSolid(
      'M59 62C68 30 132 30 141 62Q114 50 100 66Q86 50 59 62Z',
      SLATE[0],
      4,
    ),
    drawHappyFace(100, 78, 20, 9),
  );
}
