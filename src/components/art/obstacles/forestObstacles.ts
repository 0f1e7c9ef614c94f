import type {Drawing, Shading} from '../../../types/drawing';
import {createRange} from '../../../utils/numbers';
import {drawOpenSmile, drawRoundEyes} from '../drawing/features';
import {
  BROWN,
  CORAL,
  GOLD,
  GREEN,
  INK,
  LILAC,
  LIME,
  PINK,
  SKY,
  SLATE,
  SNOW,
  TEAL,
  VIOLET,
  WHITE,
  WOOD,
} from '../drawing/palette';
import {
  traceBox,
  traceCircles,
  traceEllipse,
  traceScallops,
  traceStar,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawGlow,
  drawLine,
  drawSolid,
  drawTube,
  transformDrawing,
} from '../drawing/shapes';
import {
  convertToSteps,
  createSteps,
  createTransform,
  stampDrawing,
  tracePolyline,
  type Obstacle,
} from './obstacle';
import {STONE, drawGround, drawMushrooms} from './scenery';

const MOSS: Shading = ['#1FA58A', '#137A6C'];

// prettier-ignore
const FRUIT_PILE = convertToSteps([-33, 68], [-11, 68], [11, 68], [33, 68], [-22, 49], [0, 49], [22, 49], [-11, 30], [11, 30], [0, 12]);

function drawScalePan(load: Drawing, x: number, y: number): Drawing {
  return transformDrawing(
    composeDrawing(
      drawLine('M-54 80L0 0L54 80', 3.5, WOOD[0]),
      load,
      drawSolid('M-60 78L60 78C50 108 -50 108 -60 78Z', GOLD),
    ),
    {x, y},
  );
}

export const FRUIT_SCALES: Obstacle = {
  steps: FRUIT_PILE.map(({x, y}, index) => ({
    x: 400 + x,
    y: 104 + index * 4 + y,
  })),
  drawProgress(done, pending) {
    const tilt = pending.length * 4;
    const fruit = composeDrawing(
      drawSolid(traceCircles([0, 0, 12]), CORAL, 3),
      drawLine('M0 -9L4 -16', 3.5, LIME[0]),
    );
    const melon = composeDrawing(
      drawSolid(traceEllipse(0, 52, 40, 30), LIME),
      drawLine(
        'M-16 28Q-30 52 -16 76M0 25L0 78M16 28Q30 52 16 76',
        4,
        GREEN[1],
      ),
    );
    return composeDrawing(
      drawGround(MOSS),
      drawTube(`M80 ${140 + tilt}Q240 112 400 ${140 - tilt}`, 12, BROWN[0]),
      drawSolid(
        'M190 90L290 90C284 170 288 236 322 278Q286 284 268 272Q240 290 212 272Q192 284 158 278C192 236 196 170 190 90Z',
        BROWN,
      ),
      drawLine(
        'M208 226Q206 246 198 260M268 228Q270 246 278 258M238 240L238 262',
        3.5,
        BROWN[1],
      ),
      drawSolid(traceScallops(240, 66, 116, 50, 12), TEAL),
      drawFill(
        traceCircles(
          [170, 60, 6],
          [214, 36, 5],
          [262, 74, 6],
          [300, 48, 5],
          [208, 88, 4],
          [322, 80, 4],
        ),
        LIME[0],
      ),
      drawRoundEyes(13, [220, 162], [260, 162]),
      done.length >= 5
        ? drawOpenSmile(240, 192, 17)
        : drawLine(
            'M204 138L230 146M276 138L250 146M224 204Q240 194 256 204',
            5,
          ),
      drawScalePan(melon, 80, 140 + tilt),
      drawScalePan(
        stampDrawing(fruit, FRUIT_PILE.slice(0, done.length)),
        400,
        140 - tilt,
      ),
    );
  },
};

export const LANTERN_FLOWERS: Obstacle = {
  steps: createSteps(index => ({
    x: 48 + index * 43,
    y: (index % 2 === 0 ? 164 : 68) + Math.abs(index - 4.5) * 7,
  })),
  drawProgress(done, pending) {
    const flowers = [...done, ...pending];
    const stems = flowers.map(
      ({x, y}) =>
        `M${x - 20} 272Q${x - 36} ${y + 40} ${x - 34} ${y - 20}C${x - 32} ${y - 56} ${x} ${y - 54} ${x} ${y - 26}`,
    );
    return composeDrawing(
      drawGround(MOSS),
      drawTube(stems.join(''), 3.5, GREEN[0]),
      stampDrawing(
        drawSolid('M0 0C0 -22 16 -34 32 -32C32 -14 20 0 0 0Z', GREEN, 3),
        flowers.map(({x}) => ({x: x - 21, y: 268})),
      ),
      stampDrawing(drawGlow(GOLD[0], 48, [0, 0]), done),
      stampDrawing(
        composeDrawing(
          drawSolid(
            'M0 -26C24 -22 20 14 0 26C-20 14 -24 -22 0 -26Z',
            SLATE,
            3.5,
          ),
          drawLine('M0 -20Q7 2 0 22', 2.5, STONE[0]),
        ),
        pending,
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(traceCircles([0, 22, 9]), WHITE, 3),
          drawSolid(
            'M0 -27C26 -26 18 6 31 20Q18 25 11 15Q0 26 -11 15Q-18 25 -31 20C-18 6 -26 -26 0 -27Z',
            GOLD,
            3.5,
          ),
          drawLine('M-8 -14Q-12 -4 -11 6', 4, WHITE),
        ),
        done,
      ),
      stampDrawing(
        drawSolid('M-13 -19Q0 -40 13 -19L0 -23Z', GREEN[0], 3),
        flowers,
      ),
      drawMushrooms(
        PINK,
        createTransform(448, 284, 0.9),
        createTransform(170, 290, 0.6),
      ),
    );
  },
};

function drawSail(): Drawing {
  const checks = createRange(15)
    .filter(index => index % 2 === 0)
    .map(index =>
      traceBox(
        -65 + (index % 5) * 26,
        -31 + Math.floor(index / 5) * 21,
        26,
        21,
        1,
      ),
    );
  return composeDrawing(
    drawSolid(
      'M-76 -40Q0 -30 76 -40Q66 0 76 42Q0 32 -76 42Q-66 0 -76 -40Z',
      WHITE,
    ),
    drawFill(checks.join(''), CORAL[0]),
    drawSolid(traceStar(0, 0, 28, 10, 0.7), GOLD[0], 3),
  );
}

export const VINE: Obstacle = {
  steps: createSteps(index => ({
    x: 214 + index * 9 + (index % 2) * 10,
    y: 248 - index * 22,
    scaleX: index % 2 === 0 ? -1 : 1,
  })),
  drawProgress(done, pending) {
    const leafPath = 'M0 0C14 -26 56 -28 80 -10C56 14 20 14 0 0Z';
    const tip = done.at(-1) ?? {x: 216, y: 256};
    return composeDrawing(
      drawGround(MOSS),
      drawSolid(
        'M392 70L440 70C436 170 440 236 462 278Q416 290 368 278C392 236 396 170 392 70Z',
        BROWN,
      ),
      drawSolid(traceEllipse(414, 176, 10, 16), INK),
      drawSolid(traceScallops(398, 54, 62, 38, 9), TEAL),
      transformDrawing(drawSail(), createTransform(404, 50, 0.5, 14)),
      stampDrawing(drawFill(leafPath, WHITE, 0.13), pending),
      drawTube(
        tracePolyline([
          {x: 218, y: 274},
          ...done,
          {x: tip.x + 2, y: tip.y - 18},
        ]),
        11,
        GREEN[0],
      ),
      stampDrawing(
        composeDrawing(
          drawSolid(leafPath, LIME, 3.5),
          drawLine('M6 -1Q36 -10 62 -9', 2.5, GREEN[1]),
        ),
        done,
      ),
      drawSolid(
        traceScallops(
          tip.x + 2,
          tip.y - 24,
          9 + done.length,
          9 + done.length,
          6,
        ),
        PINK,
        3.5,
      ),
      drawSolid(
        traceCircles([tip.x + 2, tip.y - 24, 3 + done.length / 2]),
        GOLD[0],
        2.5,
      ),
      drawSolid('M176 284C184 258 252 258 260 284Q218 292 176 284Z', BROWN),
      transformDrawing(
        composeDrawing(
          drawTube('M-30 -18C-72 -28 -68 26 -32 20M30 16L68 -20', 8, SKY[1]),
          drawSolid(traceEllipse(72, -24, 8, 17, -44), GOLD, 3.5),
          drawSolid('M-30 -34L30 -34L38 34Q0 44 -38 34Z', SKY),
          drawFill(traceStar(0, 2, 16), WHITE),
        ),
        {x: 74, y: 116, rotation: 32},
      ),
      stampDrawing(
        drawSolid('M0 -9C9 4 5 8 0 8C-5 8 -9 4 0 -9Z', SKY[0], 2.5),
        convertToSteps(
          [166, 158],
          [150, 176],
          [178, 186],
          [164, 208],
          [188, 224],
        ),
      ),
      drawMushrooms(
        VIOLET,
        createTransform(70, 280, 1.1),
        createTransform(112, 286, 0.7),
      ),
    );
  },
};

function drawFirefly(tail: Shading): Drawing {
  return composeDrawing(
    drawSolid(
      traceEllipse(-9, -9, 9, 5, 35) + traceEllipse(9, -9, 9, 5, -35),
      SNOW[0],
      2.5,
    ),
    drawSolid(traceEllipse(0, 8, 8, 10), tail, 3),
    drawSolid(traceCircles([0, -4, 7]), LILAC[0], 3),
    drawFill(traceCircles([-2.5, -5, 1.6], [2.5, -5, 1.6]), INK),
  );
}

export const FIREFLIES: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([44, 196], [436, 196], [42, 128], [438, 128], [72, 66], [408, 66], [136, 38], [344, 38], [206, 34], [274, 34]),
  drawProgress(done, pending) {
    const sailY = 158 - done.length * 4.5;
    const threads = done.map(
      ({x, y}) =>
        `M${x} ${y + 10}L${240 + (x - 240) * 0.36} ${sailY - 26 + y / 4}`,
    );
    return composeDrawing(
      drawGround(MOSS),
      drawSolid(
        'M218 220L262 220Q262 262 280 282L200 282Q218 262 218 220Z',
        BROWN,
      ),
      drawTube('M240 200L240 160M240 180L222 166', 4, BROWN[0]),
      drawSolid(traceScallops(240, 218, 104, 30, 11), TEAL),
      drawLine(threads.join(''), 2, GOLD[0]),
      transformDrawing(drawSail(), {
        x: 240,
        y: sailY,
        rotation: pending.length * 1.6,
      }),
      stampDrawing(drawGlow(LIME[0], 36, [0, 0]), done),
      stampDrawing(drawFirefly(SLATE), pending),
      stampDrawing(
        drawFirefly(GOLD),
        done.flatMap(({x, y}) => [
          createTransform(x - 14, y, 1.1, 14),
          createTransform(x + 14, y, 1.1, -14),
        ]),
      ),
      drawMushrooms(
        PINK,
        createTransform(110, 284, 0.8),
        createTransform(372, 284, 0.9),
      ),
    );
  },
};
