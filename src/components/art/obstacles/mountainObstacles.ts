import type {Shading} from '../../../types/drawing';
import {createRange} from '../../../utils/numbers';
import {drawSparkles} from '../drawing/features';
import {
  CREAM,
  GOLD,
  INK,
  LIME,
  ORANGE,
  SKY,
  SLATE,
  SNOW,
  WHITE,
  WOOD,
} from '../drawing/palette';
import {
  mirrorPath,
  traceBox,
  traceCircles,
  traceEllipse,
  traceStar,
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
  createSteps,
  createTransform,
  stampDrawing,
  tracePolyline,
  type Obstacle,
} from './obstacle';
import {CLOUD, STONE, drawCrystals, drawFlag, drawGround} from './scenery';

const BASALT: Shading = ['#6E5A9E', '#4E3E7C'];
const LAVA: Shading = ['#FFA53A', '#F2602A'];

export const CLIMBING_ROPE: Obstacle = {
  steps: createSteps(index => ({
    x: 104 + index * 29,
    y: 254 - index * 13 - index ** 2 * 0.75,
  })),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawSolid(
        'M50 280L120 196L170 184L214 122L272 108L318 62L350 86L440 84L470 280Z',
        STONE,
      ),
      drawLine(
        'M392 130L408 170L390 204L412 246M408 170L440 184M300 226L326 244L320 266',
        5,
        LAVA[0],
      ),
      drawLine(
        'M170 184L186 206M272 108L280 136L262 150M214 122L222 150',
        3.5,
        STONE[1],
      ),
      drawGround(BASALT),
      drawFlag(432, 88),
      drawTube('M384 88L384 52', 6, SNOW[1]),
      drawLine(
        tracePolyline([...done.slice(-1), ...pending, {x: 384, y: 60}]),
        3,
        WHITE,
        0.4,
      ),
      stampDrawing(drawFill(traceCircles([0, 0, 6]), WHITE, 0.5), pending),
      drawTube(
        tracePolyline([
          {x: 60, y: 268},
          ...done,
          ...(pending.length === 0 ? [{x: 384, y: 60}] : []),
        ]),
        6,
        WOOD[0],
      ),
      ...createRange(1 + Math.ceil(pending.length / 3)).map(index =>
        drawTube(
          traceEllipse(52, 274 - index * 10, 32 - index * 2, 9),
          6,
          WOOD[0],
        ),
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(traceCircles([0, 0, 13]), ORANGE, 3.5),
          drawLine('M-7 -8Q2 -2 0 10M2 -11Q9 -4 8 6', 2.5),
        ),
        done,
      ),
    ),
};

export const LAVA_STREAM: Obstacle = {
  steps: createSteps(index =>
    createTransform(54 + index * 41, index % 2 === 0 ? 262 : 218, 0.85),
  ),
  drawProgress(done, pending) {
    const isCooled = pending.length === 0;
    const lava = isCooled ? STONE : LAVA;
    return composeDrawing(
      drawGlow(LAVA[0], pending.length * 6, [240, 62]),
      drawSolid(
        mirrorPath('M22 214L34 140L66 108L100 150L130 200Z', 240),
        STONE[1],
      ),
      drawSolid(
        'M70 200C130 176 176 120 196 50Q240 36 284 50C304 120 350 176 410 200Z',
        BASALT,
      ),
      drawLine('M178 124L166 160L142 176M306 130L322 164', 4, BASALT[1]),
      drawSolid(
        'M10 226C10 176 120 180 240 178C360 180 470 176 470 230C474 290 360 294 240 293C120 294 6 290 10 226Z',
        lava,
      ),
      drawSolid(
        'M196 50Q240 34 284 50C300 86 298 106 284 104C272 100 276 82 266 84C246 110 290 150 296 186Q240 200 196 186C230 160 236 130 226 92C218 78 212 116 198 118C176 116 190 80 196 50Z',
        lava,
      ),
      drawLine('M242 64Q244 110 254 150', 5, isCooled ? STONE[1] : GOLD[0]),
      stampDrawing(
        composeDrawing(
          drawSolid(
            'M-17 0C-22 -16 -8 -20 -6 -38C4 -30 6 -24 8 -18L14 -26C22 -12 22 -4 17 0Q0 8 -17 0Z',
            GOLD,
            3,
          ),
          drawFill(traceEllipse(0, -7, 6, 8), WHITE, 0.8),
        ),
        pending,
      ),
      stampDrawing(
        drawSolid('M-46 2L-26 -18L24 -20L48 0L28 20L-24 22Z', STONE, 3.5),
        done,
      ),
      drawCrystals(SKY, ...done),
    );
  },
};

export const GEYSERS: Obstacle = {
  steps: createSteps(index => ({
    x: 46 + index * 43,
    y: index % 2 === 0 ? 256 : 150,
  })),
  drawProgress(done, pending) {
    const vent = composeDrawing(
      drawSolid('M-38 30L-17 -28L17 -28L38 30Q0 38 -38 30Z', STONE),
      drawSolid(traceEllipse(0, -28, 17, 6), INK, 3),
    );
    const openValve = drawTube(
      `${traceCircles([0, 5, 15])}M-15 5L15 5M0 -10L0 20`,
      3.5,
      ORANGE[0],
    );
    const closedValve = composeDrawing(
      drawSolid(traceCircles([0, 5, 18]), LIME, 3.5),
      drawLine('M-8 5L-2 12L9 -2', 4),
    );
    const steam = drawSolid(
      'M-7 -30L-13 -62C-36 -62 -34 -92 -16 -90C-14 -112 16 -112 17 -90C36 -92 36 -62 13 -62L7 -30Z',
      CLOUD,
      3,
    );
    return composeDrawing(
      drawSolid('M20 272L44 178Q240 156 468 176L470 272Z', BASALT),
      drawGround(BASALT),
      drawLine(
        'M92 196L84 222L96 240M262 196L254 218L266 238M432 194L442 220L430 246',
        4,
        LAVA[0],
      ),
      stampDrawing(vent, [...done, ...pending]),
      stampDrawing(composeDrawing(steam, openValve), pending),
      stampDrawing(
        composeDrawing(
          drawSolid('M-20 -27C-20 -48 20 -48 20 -27Q0 -20 -20 -27Z', GOLD, 3.5),
          closedValve,
        ),
        done,
      ),
    );
  },
};

export const STAIR: Obstacle = {
  steps: createSteps(index => ({x: 44 + index * 42, y: 252 - index * 18.5})),
  drawProgress(done, pending) {
    const looseBlocks = pending.map(({x}, index) => {
      const stepIndex = done.length + index;
      return createTransform(
        x,
        244 - ((stepIndex * 7) % 10) * 17,
        1,
        ((stepIndex * 5) % 7) * 11 - 33,
      );
    });
    return composeDrawing(
      drawGround(BASALT),
      drawSolid('M440 280L442 86L474 86L474 280Z', BASALT),
      drawFlag(462, 88),
      drawSolid(
        done.map(({x, y}) => traceBox(x - 21, y, 42, 282 - y, 3)).join(''),
        STONE[0],
      ),
      drawFill(
        done.map(({x, y}) => traceBox(x + 8, y + 4, 11, 275 - y, 1)).join(''),
        STONE[1],
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(traceBox(-24, -6, 48, 15, 5), GOLD, 3.5),
          drawFill(traceStar(-4, 20, 7, 4), CREAM[0]),
        ),
        done,
      ),
      stampDrawing(drawGlow(LAVA[0], 34, [0, 0]), looseBlocks),
      stampDrawing(
        composeDrawing(
          drawSolid(traceBox(-22, -16, 44, 32, 5), STONE),
          drawLine('M-12 6L-12 -6L0 -6L0 5L11 5L11 -6', 3, LAVA[0]),
        ),
        looseBlocks,
      ),
    );
  },
};

export const GREAT_DOOR: Obstacle = {
  steps: createSteps(index => ({
    x: index % 2 === 0 ? 122 : 358,
    y: 256 - Math.floor(index / 2) * 40,
  })),
  drawProgress(done, pending) {
    const doorBottomY = 282 - done.length * 19;
    const meander = createRange(5).map(index => ({
      x: 160 + index * 34,
      y: doorBottomY - 10,
    }));
    return composeDrawing(
      drawSolid(
        'M10 280L40 150L84 70L170 20L310 16L400 70L444 160L472 280Z',
        BASALT,
      ),
      drawLine('M56 170L70 204L54 240M420 176L408 210L428 244', 5, LAVA[0]),
      drawGround(BASALT),
      drawSolid(traceBox(146, 66, 188, 216, 2), GOLD[0]),
      drawGlow(WHITE, 88, [240, 190]),
      drawSparkles(WHITE, [240, 200, 36], [190, 246, 14], [290, 150, 16]),
      drawSolid(traceBox(146, 56, 188, doorBottomY - 56, 3), SLATE[0]),
      stampDrawing(
        drawLine('M0 0L0 -20L24 -20L24 -7L11 -7M0 0L32 0', 3.5, GOLD[1]),
        meander,
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(traceStar(0, 0, 42, 12, 0.74), ORANGE, 3.5),
          drawSolid(traceCircles([0, 0, 18]), GOLD, 3),
        ),
        done.length <= 6 ? [{x: 240, y: doorBottomY - 100}] : [],
      ),
      stampDrawing(drawSolid(traceBox(-26, 64, 52, 222, 6), STONE), [
        {x: 122},
        {x: 358},
      ]),
      drawSolid('M84 74L84 40L240 6L396 40L396 74Z', STONE),
      drawSolid(
        traceStar(240, 44, 20),
        pending.length === 0 ? GOLD : SLATE,
        3.5,
      ),
      stampDrawing(
        drawSolid(traceStar(0, 0, 14, 4, 0.7), SLATE[1], 3),
        pending,
      ),
      stampDrawing(drawGlow(SKY[0], 28, [0, 0]), done),
      stampDrawing(drawSolid(traceStar(0, 0, 17, 4, 0.7), SKY, 3), done),
    );
  },
};
