import type {Drawing} from '../../../types/drawing';
import {
  drawCheeks,
  drawDarkEyes,
  drawHappyFace,
  drawSmile,
  drawSparkles,
} from '../drawing/features';
import {
  BLUE,
  BROWN,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINK,
  SKY,
  SNOW,
  TEAL,
  WHITE,
  WOOD,
} from '../drawing/palette';
import {
  mirrorPath,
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

export function drawCometFox(): Drawing {
  return composeDrawing(
    drawSolid(
      'M98 182C168 196 198 150 192 106C188 76 174 56 166 38C160 66 128 78 128 112C128 136 122 150 100 152Z',
      BLUE[1],
    ),
    drawLine('M164 82L150 112L174 130L146 162', 2, SKY[0]),
    drawSparkles(
      GOLD[0],
      [164, 82, 8],
      [150, 112, 9],
      [174, 130, 9],
      [146, 162, 9],
    ),
    drawSolid(traceStar(166, 30, 22), GOLD[0], 4),
    drawSolid(
      'M48 112C36 140 26 166 36 184L104 184C114 166 102 140 90 112Z',
      ORANGE,
    ),
    drawFill('M50 120L88 120Q88 142 69 158Q50 142 50 120Z', CREAM[0]),
    drawSolid(
      mirrorPath('M50 164L50 178C40 190 68 194 67 182L67 166', 69),
      BROWN[1],
      3.5,
    ),
    drawSolid(mirrorPath('M24 72Q12 40 20 14Q48 24 62 50Z', 69), ORANGE[1]),
    drawFill(mirrorPath('M30 60Q23 42 27 28Q42 36 49 50Z', 69), CREAM[0]),
    drawSolid(
      'M69 44C100 44 114 62 118 82L132 96C114 118 90 128 69 128C48 128 24 118 6 96L20 82C24 62 38 44 69 44Z',
      ORANGE,
    ),
    drawFill(
      'M12 97Q46 88 69 106Q92 88 126 97C108 117 88 125 69 125C50 125 30 117 12 97Z',
      CREAM[0],
    ),
    drawDarkEyes(9, [47, 85], [91, 85]),
    drawCheeks([36, 104], [102, 104]),
    drawFill(traceEllipse(69, 104, 6.5, 5), INK),
    drawLine(mirrorPath('M69 107Q67 118 58 113', 69), 3),
    drawSparkles(WHITE, [69, 64, 10]),
  );
}

export function drawDrizzlefish(): Drawing {
  return composeDrawing(
    drawSolid(
      'M140 88Q158 50 192 46Q192 74 180 90Q192 106 192 134Q158 130 140 96Z',
      PINK[0],
    ),
    drawLine('M156 82L182 60M156 100L182 120', 5, GOLD[0]),
    drawLine('M158 91L173 91', 5, TEAL[0]),
    drawSolid('M62 46Q78 8 122 10Q114 28 122 50Z', PINK[0]),
    drawLine('M84 36Q92 24 104 21', 5, GOLD[0]),
    drawSolid(traceScallops(82, 90, 62, 46, 11), [WHITE, '#BFE2FA']),
    drawSolid(
      'M100 100Q120 88 134 100Q130 122 110 122Q102 114 100 100Z',
      GOLD,
      3.5,
    ),
    drawHappyFace(58, 84, 19, 9.5),
    drawSolid(
      'M48 150C30 176 66 176 48 150ZM86 166C68 194 104 194 86 166ZM124 150C106 176 142 176 124 150Z',
      SKY[1],
      3,
    ),
    drawLine(traceCircles([18, 36, 7], [32, 16, 4.5]), 3, SKY[1]),
  );
}

export function drawCableSloth(): Drawing {
  return composeDrawing(
    drawTube('M8 34L192 16', 3, SNOW[1]),
    drawTube(
      'M56 146L58 70Q60 44 100 42Q140 44 142 70L144 146M100 42L100 24',
      3,
      GOLD[1],
    ),
    drawSolid(traceCircles([100, 21, 13]), GOLD, 4),
    drawFill(traceCircles([100, 21, 4]), INK),
    drawSolid(
      'M90 62L90 52L100 60L108 53L110 62C138 66 150 82 150 102Q150 120 140 144L60 144Q50 120 50 102C50 82 64 66 90 62Z',
      BROWN,
    ),
    drawFill(
      'M100 80C120 68 140 84 138 106C136 124 116 130 100 130C84 130 64 124 62 106C60 84 80 68 100 80Z',
      CREAM[0],
    ),
    drawFill(mirrorPath(traceEllipse(78, 102, 18, 12, -30)), WOOD[1]),
    drawDarkEyes(7, [82, 100], [118, 100]),
    drawSolid(mirrorPath('M73 99C73 87 91 87 91 97Z'), BROWN[0], 2.5),
    drawFill(traceEllipse(100, 108, 7, 5), INK),
    drawSmile(100, 117, 11),
    drawSolid('M48 142L152 142L144 184Q100 200 56 184Z', TEAL),
    drawFill(traceStar(100, 168, 14), WHITE),
    drawTube('M46 141L154 141', 6, GOLD[0]),
    drawSolid(
      mirrorPath('M22 172Q18 192 27 190L31 176Q30 196 38 191L41 174Z'),
      CREAM[0],
      2.5,
    ),
    drawSolid(
      mirrorPath('M58 122C30 120 20 146 20 174Q30 182 42 176Q42 146 62 138'),
      BROWN[0],
    ),
  );
}

export function drawHarecopter(): Drawing {
  return composeDrawing(
    drawLine(
      'M18 16Q44 4 72 8M182 56Q166 64 148 63M30 130L46 130M18 146L44 146',
      3.5,
      SKY[1],
    ),
    drawSolid(
      'M100 42C70 18 10 22 6 42C12 62 70 58 100 42C126 12 186 4 194 22C192 44 134 54 100 42Z',
      WHITE,
    ),
    drawFill(
      'M84 41C62 30 28 32 20 42C30 51 62 49 84 41ZM116 37C136 22 170 16 181 24C174 35 140 42 116 37Z',
      PINK[0],
    ),
    drawSolid(traceScallops(68, 160, 11, 11, 7), WHITE, 3.5),
    drawSolid(
      traceEllipse(84, 181, 10, 15, 25) + traceEllipse(114, 182, 10, 15, 10),
      SNOW[1],
      4,
    ),
    drawSolid('M80 124C64 150 70 178 100 178C130 178 136 150 120 124Z', TEAL),
    drawTube('M100 58L100 42', 9, GOLD[0]),
    drawSolid(
      'M100 56C126 56 140 72 142 92C156 120 128 134 100 134C72 134 44 120 58 92C60 72 74 56 100 56Z',
      SNOW,
    ),
    drawCheeks([69, 110], [131, 110]),
    drawDarkEyes(9, [80, 93], [120, 93]),
    drawSolid('M94 113L106 113L105 124L95 124Z', WHITE, 2.5),
    drawLine(mirrorPath('M100 106Q97 118 87 112'), 3),
    drawSolid('M95 102L105 102L100 108Z', PINK[1], 2.5),
    drawTube('M156 132L166 116M157 134L178 126M158 137L174 142', 4, GREEN[0]),
    drawSolid(
      'M104 162Q126 134 148 126C160 126 164 142 156 148Q132 162 104 162Z',
      ORANGE,
      3.5,
    ),
    drawSolid(
      traceEllipse(102, 150, 10, 8) + traceEllipse(136, 156, 8, 9),
      WHITE,
      3.5,
    ),
  );
}

export function drawBalloctopus(): Drawing {
  return composeDrawing(
    drawTube(
      mirrorPath(
        'M68 112C44 134 14 128 16 108Q20 98 28 104M76 120C66 150 34 166 28 148M90 122Q94 142 82 166',
      ),
      10,
      CORAL[1],
    ),
    drawSolid(
      'M100 6C140 6 162 32 162 62C162 92 142 108 134 124Q100 134 66 124C58 108 38 92 38 62C38 32 60 6 100 6Z',
      CORAL,
    ),
    drawSolid(
      'M39 54C42 26 64 6 100 6C136 6 158 26 161 54Q148 66 136 52Q124 64 112 52Q100 64 88 52Q76 64 64 52Q52 66 39 54Z',
      GOLD[0],
      4,
    ),
    drawSolid(
      mirrorPath('M100 6Q68 18 64 52Q76 64 88 52Q88 24 100 6Z'),
      TEAL[0],
      3,
    ),
    drawSolid(mirrorPath('M58 86C36 92 42 124 68 120'), CORAL[0], 4),
    drawCheeks([62, 104], [138, 104]),
    drawDarkEyes(10, [79, 84], [121, 84]),
    drawLine(
      'M94 106Q100 111 106 106M89 101Q94 106 90 112M111 101Q106 106 110 112',
    ),
    drawSolid('M74 168L126 168L120 194L80 194Z', WOOD, 4),
    drawLine('M90 174L91 190M110 174L109 190M80 182L120 182', 2.5, BROWN[1]),
    drawTube('M74 167L126 167', 4, BROWN[0]),
  );
}
