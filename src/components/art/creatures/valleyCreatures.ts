import type {Drawing, Shading} from '../../../types/drawing';
import {
  drawCheeks,
  drawDarkEyes,
  drawOpenSmile,
  drawRoundEyes,
  drawSparkles,
} from '../drawing/features';
import {
  BLUE,
  BROWN,
  CORAL,
  CREAM,
  GOLD,
  INK,
  LIME,
  MOUTH,
  ORANGE,
  PINK,
  SKY,
  SNOW,
  TEAL,
  VIOLET,
  WHITE,
  WOOD,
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
  drawGlow,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';

const JELLY: Shading = ['#D38BFF', '#A957EC'];

export function drawBulbtail(): Drawing {
  return composeDrawing(
    drawGlow(GOLD[0], 36, [163, 62]),
    drawTube(
      'M108 172C150 186 182 160 164 140C150 128 138 148 156 150C176 148 166 116 164 98',
      4,
      PINK[0],
    ),
    drawSolid(
      'M153 90C152 78 141 74 141 60C141 32 185 32 185 60C185 74 175 78 174 90Z',
      GOLD,
    ),
    drawSolid(traceBox(152, 88, 23, 14, 4), SNOW[1], 3.5),
    drawLine('M160 84L156 62L163 68L170 62L167 84', 3, WHITE),
    drawSolid('M52 124C34 150 36 184 76 184C116 184 120 150 100 124Z', SKY),
    drawFill(traceEllipse(76, 160, 20, 18), WHITE),
    drawFill('M80 147L68 162L76 162L72 174L85 158L77 158Z', GOLD[1]),
    drawSolid(
      mirrorPath(
        traceEllipse(55, 185, 15, 7) + traceEllipse(49, 151, 7, 10, -30),
        76,
      ),
      PINK[0],
      3.5,
    ),
    drawSolid(
      traceEllipse(34, 54, 26, 30, -20) + traceEllipse(108, 46, 24, 29, 15),
      SKY[1],
    ),
    drawFill(
      traceEllipse(36, 57, 16, 20, -20) + traceEllipse(107, 49, 14, 19, 15),
      PINK[0],
    ),
    drawSolid(
      'M68 62L70 50L80 60C104 62 116 80 122 104C120 128 98 136 76 136C54 136 30 128 28 106C34 82 46 66 68 62Z',
      SKY,
    ),
    drawCheeks([44, 112], [106, 110]),
    drawDarkEyes(9, [56, 96], [94, 95]),
    drawSolid(traceBox(70, 116, 11, 11, 3), WHITE, 2.5),
    drawLine(
      mirrorPath('M75 110Q72 121 62 115M34 106L14 100M34 115L16 119', 75),
      3,
    ),
    drawSolid(traceEllipse(75, 107, 6, 4.5), PINK[1], 2.5),
  );
}

export function drawWobblefrog(): Drawing {
  return composeDrawing(
    drawSolid(traceEllipse(100, 176, 90, 17), SNOW),
    drawSolid(
      mirrorPath('M54 132C22 108 6 140 32 166L18 174Q40 182 62 172Z'),
      JELLY[1],
    ),
    drawSolid(
      'M48 82C34 42 84 32 88 66L112 66C116 32 166 42 152 82C160 106 162 138 162 164Q150 182 132 172Q116 186 100 175Q84 186 68 172Q50 182 38 164C38 138 40 106 48 82Z',
      JELLY,
    ),
    drawLine('M69 142L68 166M100 148L100 168M131 142L132 166', 4, JELLY[1]),
    drawLine('M51 122L49 144M49 154L49 156', 5, WHITE, 0.8),
    drawRoundEyes(15, [66, 72], [134, 72]),
    drawCheeks([60, 104], [140, 104]),
    drawOpenSmile(100, 102, 27),
    drawSolid(
      'M82 68C74 58 84 50 90 50Q100 42 110 50C118 50 126 58 118 68Q100 76 82 68Z',
      WHITE,
      3.5,
    ),
    drawLine('M101 28Q102 14 114 9'),
    drawSolid(traceCircles([100, 37, 12]), CORAL, 3.5),
    drawLine('M22 92Q14 102 20 112M178 92Q186 102 180 112', 3.5, JELLY[1]),
  );
}

export function drawPlankmuncher(): Drawing {
  return composeDrawing(
    drawSolid(
      'M128 172C140 130 152 84 178 88C206 96 192 168 136 182Z',
      BROWN[1],
    ),
    drawLine(
      'M160 110L184 124M152 130L176 146M178 102L150 150M186 122L160 160',
      2.5,
    ),
    drawSolid(
      'M92 44C126 44 142 70 140 102C156 146 148 184 92 184C36 184 28 146 44 102C42 70 58 44 92 44Z',
      BROWN,
    ),
    drawFill(traceEllipse(92, 156, 32, 23), WOOD[0]),
    drawSolid(
      mirrorPath(traceEllipse(60, 185, 20, 8) + traceCircles([43, 66, 10]), 92),
      BROWN[1],
      4,
    ),
    drawSolid('M52 54C52 8 132 8 132 54Z', GOLD),
    drawSolid(
      traceBox(84, 15, 16, 36, 5) + traceBox(42, 50, 100, 11, 5),
      GOLD[0],
      4,
    ),
    drawRoundEyes(11, [70, 81], [114, 81]),
    drawSolid(
      'M8 138L112 128Q114 140 124 136Q130 144 138 134Q146 136 148 125L162 124L164 150L10 164Z',
      WOOD[0],
    ),
    drawLine('M18 148L38 146M72 148L106 144M140 146L156 144', 2.5, BROWN[0]),
    drawSolid(
      traceEllipse(53, 138, 11, 13) + traceEllipse(126, 156, 12, 10),
      BROWN[0],
      3.5,
    ),
    drawSolid(mirrorPath(traceBox(81, 106, 11, 19, 3), 92), WHITE, 3),
    drawSolid(
      'M92 96C66 88 62 116 82 114Q90 113 92 107Q94 113 102 114C122 116 118 88 92 96Z',
      CREAM[0],
      3,
    ),
    drawFill(traceEllipse(92, 96, 9, 6.5), INK),
    drawCheeks([56, 102], [128, 102]),
  );
}

export function drawSnoozlesnail(): Drawing {
  return composeDrawing(
    drawSolid(
      'M16 112C14 70 84 68 84 112L88 150L166 156Q182 172 196 178C180 190 150 182 130 186C104 190 84 184 60 186C22 186 18 150 16 112Z',
      LIME[0],
    ),
    drawFill(
      'M34 170Q90 180 176 169L189 178C170 186 150 179 130 183C104 187 84 181 60 183Q42 182 34 170Z',
      LIME[1],
    ),
    drawSolid(
      'M84 154C62 112 88 66 132 66C176 66 196 112 178 148C164 172 104 174 84 154Z',
      PINK,
    ),
    drawLine(
      'M104 162C84 124 104 90 134 90C166 92 170 136 142 142C120 144 114 116 134 114Q144 116 140 124',
      4,
    ),
    drawSparkles(WHITE, [104, 90, 7], [152, 80, 5], [122, 150, 5]),
    drawSolid(
      'M18 90C14 52 44 24 74 28C92 30 102 42 102 52Q86 44 76 50Q84 66 82 86Z',
      BLUE[0],
    ),
    drawLine('M30 62Q52 52 73 58M48 41Q60 37 72 39', 5, SKY[0]),
    drawTube('M17 92Q48 76 83 88', 9, WHITE),
    drawSolid(traceScallops(104, 52, 8, 8, 7), GOLD[0], 3),
    drawCheeks([30, 127], [70, 126]),
    drawLine('M27 111Q35 121 43 111M55 111Q63 121 71 110', 4),
    drawSolid(traceEllipse(50, 135, 6, 8), MOUTH, 3),
    drawLine(
      'M132 38L144 38L132 51L144 51M156 14L176 14L156 36L176 36',
      4.5,
      VIOLET[0],
    ),
  );
}

export function drawPuffpeep(): Drawing {
  return composeDrawing(
    drawTube(mirrorPath('M80 170L78 188M66 190L78 186L88 191'), 4, ORANGE[0]),
    drawSolid(
      mirrorPath(
        'M48 116C22 118 8 98 8 76Q18 76 22 82Q22 70 28 64Q42 74 52 90Z',
      ),
      GOLD[1],
    ),
    drawSolid(
      'M94 44C76 34 76 18 84 16Q94 20 97 30C94 8 110 2 114 10Q114 22 107 32C118 18 132 24 126 32Q118 42 106 44Z',
      PINK[1],
      3.5,
    ),
    drawSolid(traceScallops(100, 98, 56, 56, 16), GOLD),
    drawSolid(
      'M42 124L60 138L74 124L90 140L106 126L122 140L138 124L148 134L158 122C160 160 134 178 100 178C66 178 40 160 42 124Z',
      SNOW,
    ),
    drawFill(
      traceCircles([68, 154, 6], [102, 161, 7], [132, 151, 5], [86, 150, 3]),
      TEAL[0],
    ),
    drawCheeks([62, 104], [138, 104]),
    drawDarkEyes(11, [76, 85], [124, 85]),
    drawSolid('M90 101Q100 130 110 101Z', CORAL[1], 3),
    drawSolid('M87 100Q100 84 113 100Q100 108 87 100Z', ORANGE[0], 3),
  );
}
