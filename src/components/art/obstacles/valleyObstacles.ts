import type {Drawing, Shading} from '../../../types/drawing';
import {drawDarkEyes, drawHappyFace} from '../drawing/features';
import {
  BROWN,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  LILAC,
  LIME,
  MOUTH,
  ORANGE,
  PINK,
  SLATE,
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
import {
  convertToSteps,
  createSteps,
  createTransform,
  stampDrawing,
  type Obstacle,
} from './obstacle';
import {
  STONE,
  drawClosedEyes,
  drawFlag,
  drawGround,
  drawMushrooms,
  drawSnore,
} from './scenery';

const JELLY: Shading = ['#D77BFF', '#A844E6'];
const SOIL: Shading = ['#7A5BD0', '#5A3FA8'];

function drawPowerCell(body: Shading, boltColor: string): Drawing {
  return composeDrawing(
    drawSolid(traceBox(-8, -39, 16, 12, 3), SNOW[1], 3.5),
    drawSolid(traceBox(-21, -32, 42, 64, 9), body),
    drawFill('M5 -22L-11 4L-1 4L-5 22L11 -5L1 -5Z', boltColor),
  );
}

export const BEACON: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([52, 240], [102, 240], [152, 240], [77, 166], [127, 166], [328, 240], [378, 240], [428, 240], [353, 166], [403, 166]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawFill(
        mirrorPath('M240 76L6 14Q-6 70 6 122Z', 240),
        '#FFF3A8',
        done.length * 0.07,
      ),
      drawGlow(GOLD[0], done.length * 7.5, [240, 76]),
      drawGround(SOIL),
      drawTube(
        mirrorPath('M77 128C80 96 124 96 127 128C140 96 190 120 206 180', 240),
        4,
        done.length > 0 ? GOLD[0] : STONE[1],
      ),
      drawSolid('M208 112L272 112L292 274Q240 286 188 274Z', CREAM),
      drawSolid(
        'M204 146Q240 156 276 146L280 180Q240 191 200 180ZM196 212Q240 224 284 212L288 246Q240 258 192 246Z',
        CORAL[0],
        3.5,
      ),
      drawSolid(
        'M224 279L224 248C224 226 256 226 256 248L256 279Z',
        BROWN,
        3.5,
      ),
      drawSolid(traceBox(210, 50, 60, 56, 8), done.length > 0 ? GOLD : SLATE),
      drawFill(
        traceEllipse(240, 77, 8 + done.length, 10 + done.length),
        done.length > 0 ? WHITE : STONE[0],
      ),
      drawSolid(traceBox(194, 102, 92, 15, 7), TEAL),
      drawSolid(traceCircles([240, 14, 8]), GOLD[0], 3.5),
      drawSolid('M198 54C204 8 276 8 282 54Z', TEAL),
      stampDrawing(drawGlow(LIME[0], 46, [0, 0]), done),
      stampDrawing(drawPowerCell(SLATE, STONE[0]), pending),
      stampDrawing(drawPowerCell(LIME, WHITE), done),
    ),
};

export const JELLY_RIVER: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([104, 258], [166, 264], [228, 258], [284, 238], [240, 212], [180, 200], [204, 168], [264, 164], [322, 176], [372, 154]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawSolid('M50 170L66 70L104 38L196 34L232 76L246 150Z', STONE),
      drawSolid(
        'M40 176C40 128 150 132 240 132C350 128 452 140 464 200C478 262 400 294 250 293C110 296 26 270 40 176Z',
        JELLY,
      ),
      drawSolid(
        'M112 36Q150 24 188 34C196 70 188 104 200 140Q184 158 168 146Q150 162 132 148Q112 158 98 142C112 104 104 70 112 36Z',
        JELLY,
      ),
      drawLine(
        'M128 50Q126 84 124 112M152 46L152 76M336 262Q366 262 388 250M70 196Q90 188 112 192',
        5,
        WHITE,
        0.55,
      ),
      drawSolid('M352 232C346 172 428 172 422 232Q387 246 352 232Z', PINK, 3.5),
      drawHappyFace(387, 209, 12, 5),
      drawSolid(
        traceCircles([306, 104, 11], [330, 76, 7], [282, 72, 5]),
        JELLY[0],
        3,
      ),
      drawSolid(
        'M4 268C2 228 70 222 78 256C92 298 8 302 4 268ZM392 136C392 108 476 106 476 140C476 170 404 166 392 136Z',
        SOIL[0],
      ),
      drawFlag(446, 138),
      drawMushrooms(TEAL, createTransform(36, 258)),
      stampDrawing(
        drawLine(traceEllipse(0, 2, 19, 8), 3, WHITE, 0.45),
        pending,
      ),
      stampDrawing(
        composeDrawing(
          drawSolid('M-27 -4L-26 7C-18 21 18 21 26 7L27 -4Z', WOOD[1], 3.5),
          drawSolid(traceEllipse(0, -4, 27, 13), CREAM, 3.5),
        ),
        done,
      ),
    ),
};

export const BRIDGE: Obstacle = {
  steps: createSteps(index => ({
    x: 112 + index * 28.5,
    y: 176 - (index - 4.5) ** 2 * 0.9,
    rotation: (4.5 - index) * 2.6,
  })),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawSolid(
        'M70 190L150 214L220 200L300 216L410 190L400 290Q240 298 80 290Z',
        '#2B1B5E',
      ),
      drawLine('M170 232L176 280M250 226L244 270M316 236L310 282', 4, SOIL[1]),
      stampDrawing(
        composeDrawing(
          drawSolid('M8 160L100 160L112 214L98 240L122 290L8 290Z', STONE),
          drawLine('M24 220L58 228L84 218M20 256L50 250L78 264', 3.5, STONE[1]),
          drawSolid(
            'M6 150C6 120 98 120 102 152C108 196 70 186 56 194C36 184 2 200 6 150Z',
            SOIL,
          ),
          drawTube('M78 142L78 66', 9, BROWN[0]),
        ),
        [{}, {x: 480, scaleX: -1}],
      ),
      drawLine(
        'M130 96L130 148M185 112L185 158M240 117L240 160M295 112L295 158M350 96L350 148',
        3.5,
        WOOD[1],
      ),
      drawTube(
        'M78 74Q240 160 402 74M82 136Q240 182 398 136M92 174Q240 214 388 174',
        3,
        WOOD[0],
      ),
      stampDrawing(
        drawFill(traceBox(-11, -28, 22, 56, 4), WHITE, 0.14),
        pending,
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(traceBox(-13, -32, 26, 64, 5), WOOD, 3.5),
          drawFill(traceCircles([0, -20, 2.5], [0, 20, 2.5]), BROWN[1]),
          drawLine('M-4 -9L-4 8M4 -4L4 10', 2, WOOD[1]),
        ),
        done,
      ),
      drawFlag(456, 150),
      drawMushrooms(PINK, createTransform(36, 158)),
    ),
};

const SNAIL_STEPS = createSteps(index => {
  const radius = 74 - index * 3.2;
  return {
    x: 326 - radius * Math.cos(index * 0.66 - 0.6),
    y: 156 - radius * Math.sin(index * 0.66 - 0.6),
  };
});

// prettier-ignore
const BERRY_PILE = convertToSteps([26, 246], [46, 246], [66, 246], [86, 246], [36, 229], [56, 229], [76, 229], [46, 212], [66, 212], [56, 195]);

export const SNAIL: Obstacle = {
  steps: SNAIL_STEPS,
  drawProgress(done, pending) {
    const headY = 214 - done.length * 9;
    const isAwake = done.length >= 5;
    const berry = composeDrawing(
      drawSolid(traceCircles([0, 0, 11]), CORAL, 3),
      drawFill(traceCircles([-4, -4, 2.5]), WHITE),
    );
    const stalkTopY = headY - 52 - done.length * 3;
    return composeDrawing(
      drawSolid('M380 270L392 110L430 62L466 104L474 272Z', STONE),
      drawGround(SOIL),
      drawTube(
        `M150 ${headY - 20}Q150 ${stalkTopY} 130 ${stalkTopY}M186 ${headY - 20}Q186 ${stalkTopY} 204 ${stalkTopY}`,
        7,
        LIME[0],
      ),
      drawSolid(
        traceCircles([128, stalkTopY, 10], [206, stalkTopY, 10]),
        GOLD[0],
        3.5,
      ),
      drawSolid(
        `M118 ${headY}C118 ${headY - 54} 218 ${headY - 54} 218 ${headY}C216 250 400 236 452 244C440 284 380 284 350 276Q320 288 290 277Q256 288 226 278C190 286 116 286 126 258C138 232 122 230 118 ${headY}Z`,
        LIME,
      ),
      drawSolid(traceEllipse(322, 156, 104, 100), isAwake ? LILAC : STONE),
      drawLine(
        'M262 236C330 270 402 226 400 166M288 204C250 160 286 104 330 114C374 124 372 184 334 186C310 186 306 154 328 152',
        4,
        isAwake ? VIOLET[1] : SLATE[0],
      ),
      stampDrawing(drawFill(traceCircles([0, 0, 9]), SLATE[0], 0.5), pending),
      stampDrawing(drawSolid(traceCircles([0, 0, 12]), GOLD, 3), done),
      isAwake
        ? drawHappyFace(166, headY - 4, 19, 9)
        : composeDrawing(
            drawClosedEyes(166, headY - 4, 20),
            drawSolid(traceEllipse(166, headY + 20, 6, 7), MOUTH, 3),
            drawSnore(178, headY - 92),
          ),
      stampDrawing(berry, BERRY_PILE.slice(0, pending.length)),
      drawSolid('M10 250L102 250L92 286L20 286Z', WOOD),
      drawLine('M18 268L94 268M38 252L41 284M72 252L69 284', 3, BROWN[0]),
    );
  },
};

// prettier-ignore
const HUNGRY_CHICKS = convertToSteps([168, 170], [216, 170], [264, 170], [312, 170], [192, 126], [240, 126], [288, 126], [216, 82], [264, 82], [240, 38]);

function drawChick(isFed: boolean): Drawing {
  return composeDrawing(
    drawLine('M-7 20L-9 28M7 20L9 28M0 -21L-4 -30M0 -21L5 -29', 3.5),
    drawSolid(traceScallops(0, 0, 20, 19, 11), isFed ? GOLD : PINK, 3.5),
    isFed
      ? drawLine('M-13 -3Q-9 -10 -5 -3M5 -3Q9 -10 13 -3', 3)
      : drawDarkEyes(3.8, [-9, -6], [9, -6]),
    drawSolid(
      isFed ? 'M-5 2L5 2L0 9Z' : 'M0 -2L7 6L0 15L-7 6Z',
      isFed ? ORANGE[0] : CORAL[1],
      2.5,
    ),
  );
}

export const CHICKS: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([38, 252], [442, 252], [88, 258], [392, 258], [62, 204], [418, 204], [40, 146], [440, 146], [88, 100], [392, 100]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawGlow(LIME[0], done.length * 11, [240, 180]),
      drawGround(SOIL),
      drawSolid(traceBox(326, 210, 24, 34, 6), SNOW),
      drawSolid(traceBox(140, 192, 192, 70, 16), GREEN),
      drawSolid(
        'M286 192L316 192Q332 192 332 208L332 246Q332 262 316 262L286 262Z',
        GOLD,
      ),
      drawSolid('M224 200L200 230L215 230L209 252L234 221L219 221Z', WHITE, 3),
      drawSolid('M120 248Q240 272 360 248C362 304 118 304 120 248Z', WOOD),
      drawLine(
        'M140 266L196 280M186 266L250 282M246 268L300 280M290 270L340 262',
        3,
        BROWN[0],
      ),
      stampDrawing(drawChick(false), HUNGRY_CHICKS.slice(0, pending.length)),
      stampDrawing(drawChick(true), done),
    ),
};
