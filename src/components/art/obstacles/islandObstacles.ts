import type {Drawing, Shading} from '../../../types/drawing';
import {createRange} from '../../../utils/numbers';
import {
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
  LILAC,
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
import {
  CLOUD,
  STONE,
  drawClosedEyes,
  drawClouds,
  drawGround,
  drawSnore,
} from './scenery';

const FOG: Shading = ['#DDE1F2', '#B4BBDA'];

export const CONSTELLATION: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([176, 150], [216, 104], [256, 66], [298, 36], [340, 70], [380, 108], [420, 152], [358, 166], [298, 156], [236, 168]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawSolid(traceScallops(292, 110, 158, 88, 16), ['#3D35A0', '#2C2578']),
      drawSparkles(
        LILAC[0],
        [176, 76, 7],
        [400, 60, 8],
        [438, 106, 5],
        [150, 118, 5],
        [300, 188, 5],
        [226, 42, 4],
      ),
      drawFill(tracePolyline(done), GOLD[0], pending.length === 0 ? 0.35 : 0),
      drawLine(
        tracePolyline(pending.length === 0 ? [...done, done[0]] : done),
        4,
        GOLD[0],
      ),
      stampDrawing(drawFill(traceStar(0, 0, 9), LILAC[0]), pending),
      stampDrawing(drawGlow(GOLD[0], 27, [0, 0]), done),
      stampDrawing(drawSolid(traceStar(0, 0, 18), GOLD, 3), done),
      drawGround(GREEN),
      drawTube('M80 208L50 280M80 208L112 280M80 208L80 284', 5, WOOD[0]),
      transformDrawing(
        composeDrawing(
          drawSolid(traceBox(-66, -8, 30, 16, 3), GOLD),
          drawSolid('M-42 -14L44 -20L44 20L-42 14Z', CORAL),
          drawSolid(traceBox(38, -25, 20, 50, 6), GOLD),
          drawSolid(traceCircles([0, 8, 8]), CREAM[0], 3),
        ),
        createTransform(78, 196, 1, -34),
      ),
      drawClouds(
        CLOUD,
        createTransform(408, 256, 1.05),
        createTransform(220, 268, 0.7),
      ),
    ),
};

function drawSkyFish(body: Shading): Drawing {
  return composeDrawing(
    drawSolid(
      'M18 0L38 -15Q32 0 38 15ZM-6 -13Q4 -34 18 -26Q12 -18 10 -10Z',
      body[1],
      3,
    ),
    drawSolid('M-28 0C-20 -24 14 -20 24 0C14 20 -20 24 -28 0Z', body, 3.5),
    drawLine('M0 -12Q6 0 0 12M10 -8Q14 0 10 8', 3, WHITE, 0.8),
    drawDarkEyes(4, [-15, -3]),
  );
}

export const SKY_FISH: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([196, 196], [278, 212], [364, 204], [232, 136], [318, 144], [414, 140], [172, 72], [258, 60], [342, 76], [424, 52]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawGround(GREEN),
      stampDrawing(
        drawSolid('M20 0L44 -18Q38 -4 46 10Z', LILAC[1], 3),
        pending,
      ),
      drawClouds(CLOUD, ...pending.map(({x, y}) => createTransform(x, y, 0.6))),
      ...[ORANGE, PINK, TEAL].map((shading, colorIndex) =>
        stampDrawing(
          drawSkyFish(shading),
          done.filter((_, index) => index % 3 === colorIndex),
        ),
      ),
      drawTube('M132 280L132 150C132 120 164 122 160 146', 5, WOOD[0]),
      drawTube('M60 262L58 282M88 262L90 282M100 216L130 206', 8, BLUE[0]),
      drawSolid(traceScallops(74, 230, 38, 38, 11), CREAM),
      drawSolid(traceEllipse(74, 172, 35, 30), SKY),
      done.length >= 3
        ? drawHappyFace(76, 172, 13, 5.5)
        : composeDrawing(
            drawClosedEyes(76, 172, 14, 6),
            drawSmile(76, 188, 4),
            drawSnore(64, 92),
          ),
      drawSolid('M46 150C46 110 102 110 102 150Z', GOLD),
      drawSolid(traceEllipse(74, 150, 54, 9), GOLD, 3.5),
    ),
};

// prettier-ignore
const CRATE_PILE = convertToSteps([192, 268], [224, 268], [256, 268], [288, 268], [208, 240], [240, 240], [272, 240], [224, 212], [256, 212], [240, 184]);
const BASKET_POSITIONS = createRange(5).map(index => ({
  x: 88 + index * 76,
  y: 62 - index * 8,
}));

export const CABLE_CAR: Obstacle = {
  steps: createSteps(index => ({
    x: BASKET_POSITIONS[index % 5].x + (index < 5 ? -15 : 15),
    y: BASKET_POSITIONS[index % 5].y + 54,
  })),
  drawProgress(done, pending) {
    const crate = composeDrawing(
      drawSolid(traceBox(-14, -14, 28, 28, 3), WOOD, 3.5),
      drawLine('M-8 -8L8 8M8 -8L-8 8', 3, BROWN[0]),
    );
    return composeDrawing(
      drawClouds(
        CLOUD,
        createTransform(112, 226, 0.9),
        createTransform(372, 196, 0.8),
      ),
      drawGround(GREEN),
      drawTube(
        'M16 276L30 66L46 276M21 216L41 216M25 150L36 150M434 276L450 22L466 276M439 206L461 206M444 120L456 120',
        4,
        CORAL[0],
      ),
      drawTube('M30 68L450 24', 2, SNOW[0]),
      drawSolid(traceCircles([30, 68, 14], [450, 24, 14]), GOLD[0]),
      stampDrawing(
        composeDrawing(
          drawLine('M-31 62L0 8L31 62', 3.5),
          drawSolid(traceCircles([0, 0, 8]), GOLD[0], 3),
        ),
        BASKET_POSITIONS,
      ),
      stampDrawing(crate, [...done, ...CRATE_PILE.slice(0, pending.length)]),
      stampDrawing(
        composeDrawing(
          drawSolid('M-34 62L34 62C34 108 -34 108 -34 62Z', VIOLET),
          drawFill(traceStar(0, 78, 9), GOLD[0]),
        ),
        BASKET_POSITIONS,
      ),
    );
  },
};

function drawWindmill(rotation: number): Drawing {
  const sailTransforms = createRange(8).map(index =>
    createTransform(0, -112, 1, rotation + index * 45),
  );
  return composeDrawing(
    drawSolid('M-32 -108L32 -108L40 0Q0 8 -40 0Z', SNOW),
    drawSolid('M-40 -106L0 -150L40 -106Q0 -98 -40 -106Z', WOOD),
    drawSolid('M-12 3L-12 -22C-12 -40 12 -40 12 -22L12 3Z', BLUE, 3.5),
    stampDrawing(
      composeDrawing(
        drawSolid('M0 -20L0 -68L25 -50Z', CREAM[0], 3),
        drawLine('M0 0L0 -72', 3.5),
      ),
      sailTransforms,
    ),
    drawSolid(traceCircles([0, -112, 8]), CORAL[0], 3),
  );
}

export const WINDMILLS: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([76, 248], [84, 168], [186, 256], [170, 186], [130, 96], [296, 252], [300, 176], [350, 92], [404, 246], [400, 164]),
  drawProgress: (done, pending) =>
    composeDrawing(
      drawGlow(GOLD[0], done.length * 4.6, [420, 48]),
      drawSolid(
        traceCircles([420, 48, 22]),
        done.length >= 5 ? GOLD : FOG,
        3.5,
      ),
      drawGround(GREEN),
      stampDrawing(drawWindmill(done.length * 17), [
        createTransform(80, 274, 0.92),
        createTransform(240, 276, 1.36),
        createTransform(400, 274, 0.92),
      ]),
      drawClouds(FOG, ...pending.map(({x, y}) => createTransform(x, y, 1.22))),
    ),
};

/** Traces the part of a balloon between two meridians, each from -1 (left edge) to 1. */
function traceGore(left: number, right: number): string {
  return `M${left * 20} 0C${left * 60} -40 ${left * 116} -70 ${left * 116} -122C${left * 116} -180 ${left * 56} -204 0 -204C${right * 56} -204 ${right * 116} -180 ${right * 116} -122C${right * 116} -70 ${right * 60} -40 ${right * 20} 0Z`;
}

export const BALLOON: Obstacle = {
  steps: createSteps(index => ({
    x: 240 + (index - 4.5) * (14 + index),
    y: 150 - index * 6,
  })),
  drawProgress(done) {
    const neckY = 222 - done.length * 1.2;
    const scale = 0.62 + done.length * 0.036;
    const colors = [CORAL[0], GOLD[0], TEAL[0], CREAM[0], VIOLET[0]];
    const gores = createRange(10).flatMap(index =>
      drawSolid(
        traceGore((index - 5) / 5, (index - 4) / 5),
        index < done.length ? colors[index % colors.length] : FOG[index % 2],
        3,
      ),
    );
    return composeDrawing(
      drawSolid('M372 62L468 62L446 96L424 122L400 94Z', STONE),
      drawSolid(traceEllipse(420, 60, 52, 13), GREEN),
      drawSolid(
        mirrorPath(
          'M420 54C414 22 392 14 366 18Q366 30 382 31Q376 42 395 43Q394 56 420 54Z',
          420,
        ),
        TEAL[0],
        3.5,
      ),
      drawClouds(
        CLOUD,
        createTransform(66, 110, 0.95),
        createTransform(404, 196, 0.75),
      ),
      drawGround(GREEN),
      drawTube(
        `M214 ${neckY + 44}Q160 290 112 256M112 278L112 246`,
        3,
        WOOD[0],
      ),
      transformDrawing(
        composeDrawing(drawLine(traceGore(-1, 1), 8), gores),
        createTransform(240, neckY, scale, (10 - done.length) * -1.6),
      ),
      transformDrawing(
        composeDrawing(
          drawLine('M-14 0L-26 32M14 0L26 32'),
          drawSolid('M0 2C14 18 10 28 0 28C-10 28 -14 18 0 2Z', ORANGE, 2.5),
          drawSolid('M-32 32L32 32L26 64L-26 64Z', WOOD),
          drawLine('M-27 47L27 47M-10 34L-9 62M10 34L9 62', 2.5, BROWN[0]),
        ),
        {x: 240, y: neckY},
      ),
    );
  },
};
