import type {Drawing} from '../../../types/drawing';
import {
  drawCheeks,
  drawDarkEyes,
  drawHappyFace,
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
  LIME,
  ORANGE,
  PINK,
  SKY,
  SLATE,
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
  transformPath,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';

/** Draws a stretch of the snake over the ones before it, with no outline across its ends. */
function drawSnakeSegment(path: string): Drawing {
  return composeDrawing(
    [{path, stroke: INK, strokeWidth: 28, hasButtCaps: true}],
    drawLine(path, 20, GREEN[0]),
  );
}

export function drawForgetMeKnot(): Drawing {
  return composeDrawing(
    drawSnakeSegment(
      'M39 81C58 98 82 128 100 146C110 156 120 166 132 172C166 190 198 150 174 124',
    ),
    drawSolid('M48 73Q28 56 8 68Q22 80 32 91', GREEN[0], 4),
    drawSnakeSegment(
      'M104 104C72 104 42 106 26 124C2 150 34 190 68 172C80 166 90 156 100 146C118 128 136 104 138 70',
    ),
    drawSnakeSegment('M175 125.1L174 124C158 106 128 104 100 104'),
    drawFill(
      mirrorPath(
        traceCircles(
          [30, 120, 5],
          [19, 148, 5],
          [40, 174, 5],
          [72, 169, 5],
          [62, 107, 5],
        ),
      ) + traceCircles([98, 104, 5], [100, 146, 5]),
      GOLD[0],
    ),
    drawSolid(
      'M136 16C164 16 180 34 180 52C180 72 158 80 136 80C112 80 94 72 94 52C94 34 110 16 136 16Z',
      GREEN,
    ),
    drawHappyFace(136, 44, 20, 9),
    drawLine(
      'M54 22C54 4 80 4 78 22C76 31 66 31 66 41M66 53L66 54',
      6,
      ORANGE[0],
    ),
  );
}

export function drawSundaePenguin(): Drawing {
  return composeDrawing(
    drawSolid(mirrorPath('M52 190C52 170 86 170 86 190Z', 92), ORANGE[0], 4),
    drawSolid(
      'M48 106C24 116 12 138 12 156Q34 152 48 138ZM134 110Q156 122 172 114Q168 142 138 142Z',
      BLUE[1],
    ),
    drawSolid(
      'M92 42C126 42 138 70 138 100C154 150 138 182 92 182C46 182 30 150 46 100C46 70 58 42 92 42Z',
      BLUE,
    ),
    drawFill(
      'M92 82C104 60 130 72 128 102C140 146 128 174 92 174C56 174 44 146 56 102C54 72 80 60 92 82Z',
      WHITE,
    ),
    drawCheeks([64, 107], [120, 107]),
    drawDarkEyes(8, [74, 93], [110, 93]),
    drawSolid('M81 104Q92 96 103 104L92 116Z', ORANGE[0], 3),
    drawTube('M48 122Q92 140 136 122M66 132L62 156', 9, CORAL[0]),
    drawSolid(
      'M60 48C54 6 130 6 124 48C138 56 128 70 116 62C114 76 100 74 100 62Q90 68 80 60C76 74 64 70 66 62C50 68 46 54 60 48Z',
      PINK,
      4,
    ),
    drawLine('M76 38L81 34M98 44L103 47M106 30L110 34M86 50L88 50', 3.5, WHITE),
    drawSolid(traceCircles([92, 13, 8]), CORAL[1], 3),
    drawSolid('M156 92L186 92L170 134Z', WOOD, 3.5),
    drawSolid(traceScallops(171, 80, 15, 14, 8), LIME, 3.5),
    drawSparkles(SKY[1], [24, 70, 11], [160, 36, 9]),
  );
}

export function drawKettleDragon(): Drawing {
  return composeDrawing(
    drawTube('M158 160C200 158 200 100 166 108', 10, CORAL[1]),
    drawSolid('M172 94L150 110L174 122Z', GOLD[0], 3.5),
    drawSolid(
      'M78 170L104 170L102 190L70 190ZM126 170L152 170L154 190L122 190Z',
      CORAL[1],
      4,
    ),
    drawTube('M78 150C46 146 52 110 52 88', 24, CORAL[0]),
    drawSolid(traceCircles([120, 76, 8]), GOLD[0], 3.5),
    drawSolid(
      'M92 100L146 100C178 124 182 180 118 180C56 180 60 124 92 100Z',
      CORAL,
    ),
    drawSolid('M88 102C92 76 146 76 150 102Q120 110 88 102Z', GOLD, 4),
    drawSolid(
      'M102 150Q104 122 128 116Q146 122 154 138Q142 136 140 148Q128 142 124 154Q112 146 102 150Z',
      TEAL[0],
      3.5,
    ),
    drawFill(
      traceCircles([90, 162, 4], [108, 168, 4], [128, 168, 4], [146, 162, 4]),
      CREAM[0],
    ),
    drawSolid('M50 48L54 24L66 44ZM70 46L86 28L86 56Z', GOLD[0], 3.5),
    drawSolid(
      'M32 66C36 34 92 34 94 72C94 98 70 108 42 106C16 106 4 98 5 84C6 70 18 66 32 66Z',
      CORAL,
    ),
    drawDarkEyes(7.5, [49, 66], [74, 68]),
    drawCheeks([78, 87]),
    drawLine('M28 92Q46 100 62 89M16 80L17 81M29 79L30 80'),
    drawSolid(
      traceScallops(22, 28, 13, 11, 6) + traceCircles([15, 55, 5]),
      WHITE,
      3,
    ),
  );
}

export function drawStairgoat(): Drawing {
  return composeDrawing(
    drawSolid(
      'M10 194L10 178L84 178L84 160L142 160L142 142L192 142L192 194Z',
      SLATE[0],
    ),
    drawLine('M18 185L76 185M92 167L136 167M150 149L184 149', 3.5, ORANGE[0]),
    drawTube(
      'M40 136L36 170M62 140L62 170M98 128L100 152M116 122L124 152',
      9,
      CREAM[1],
    ),
    drawLine('M32 173L40 173M58 173L66 173M96 155L104 155M121 155L129 155', 9),
    drawSolid('M32 112Q10 108 10 88Q30 90 40 104Z', WHITE, 4),
    drawSolid(traceScallops(76, 116, 46, 28, 12), SNOW),
    drawSolid(
      mirrorPath('M108 44C104 28 94 26 84 34C80 4 122 0 124 40Z', 130),
      GOLD[1],
      4,
    ),
    drawSolid(mirrorPath('M104 52Q82 46 70 62Q86 76 104 66Z', 130), PINK[0], 4),
    drawSolid('M118 106Q120 126 132 132Q142 122 142 106Z', WHITE, 3.5),
    drawSolid(
      'M130 36C154 36 164 52 162 72C160 96 150 112 130 112C110 112 100 96 98 72C96 52 106 36 130 36Z',
      CREAM,
    ),
    drawSolid(traceScallops(130, 39, 14, 8, 7), WHITE, 3),
    drawCheeks([110, 84], [150, 84]),
    drawDarkEyes(8, [115, 69], [145, 69]),
    drawSolid('M136 98L172 94L180 120L150 126Z', WHITE, 3),
    drawLine('M152 105L168 102M156 114L171 111', 2.5, BLUE[0]),
    drawLine('M125 86L130 90L135 86M130 90L130 97M120 96Q130 102 142 96', 3),
  );
}

export function drawHedgelock(): Drawing {
  const flamePath =
    'M50 176C24 168 12 150 8 128L22 132Q6 108 10 84L26 94Q20 66 30 42L46 60Q48 32 64 14L74 38Q84 18 100 6Q108 22 108 38L130 22Q134 42 130 58L152 52Q152 74 144 88L162 92Q158 112 148 124C150 152 140 170 120 176Z';
  return composeDrawing(
    drawSolid(flamePath, ORANGE[1]),
    drawFill(
      transformPath(flamePath, {x: 16, y: 28, scaleX: 0.81, scaleY: 0.81}),
      GOLD[0],
    ),
    drawSolid(mirrorPath(traceEllipse(64, 186, 16, 8), 86), BROWN[0], 4),
    drawSolid(
      'M86 80C104 58 136 76 132 112Q132 126 124 134C134 166 116 184 86 184C56 184 38 166 48 134Q40 126 40 112C36 76 68 58 86 80Z',
      CREAM,
    ),
    drawHappyFace(86, 104, 21, 9),
    drawFill(
      `${traceEllipse(86, 110, 6, 4.5)}M82 160C72 146 100 146 90 160L93 173L79 173Z`,
      INK,
    ),
    drawTube(
      `M172 116L160 182M162 172L178 175M165 158L178 160${traceCircles([175, 100, 15])}`,
      7,
      GOLD[0],
    ),
    drawTube('M124 146Q146 150 164 140M50 144L62 154', 10, BROWN[0]),
    drawSparkles(GOLD[1], [182, 62, 10]),
  );
}
