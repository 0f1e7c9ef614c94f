import type {Drawing, Shading} from '../../../types/drawing';
import {createRange} from '../../../utils/numbers';
import {drawHappyFace, drawSparkles} from '../drawing/features';
import {
  BLUE,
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
  transformDrawing,
} from '../drawing/shapes';
import {
  convertToSteps,
  createSteps,
  createTransform,
  stampDrawing,
  tracePolyline,
  type Step,
  type Obstacle,
} from './obstacle';
import {STONE, drawCrystals, drawGround} from './scenery';

const PAVING: Shading = ['#F6B6CE', '#D987AE'];

const SHELF_POSITIONS = createSteps(index => ({
  x: 52 + (index % 5) * 31,
  y: index < 5 ? 180 : 128,
}));

function drawGoods(positions: Step[]): Drawing {
  const goods = [
    composeDrawing(
      drawSolid(
        'M-5 -20L5 -20L5 -10C18 -4 16 15 0 15C-16 15 -18 -4 -5 -10Z',
        SKY,
        3,
      ),
      drawSolid(traceBox(-6, -24, 12, 7, 2), BROWN[0], 2.5),
    ),
    drawTube(traceCircles([0, 1, 10]), 5, WOOD[0]),
    composeDrawing(
      drawSolid(traceCircles([0, 2, 13]), CORAL, 3),
      drawLine('M0 -9L5 -17', 4, GREEN[0]),
    ),
  ];
  return goods.flatMap((item, itemIndex) =>
    stampDrawing(
      item,
      positions.filter((_, index) => index % goods.length === itemIndex),
    ),
  );
}

export const MARKET: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([352, 204], [381, 204], [410, 204], [439, 204], [366, 176], [395, 176], [424, 176], [381, 148], [410, 148], [395, 118]),
  drawProgress(done, pending) {
    const stripe = 'M0 62L0 78C0 100 40 100 40 78L40 62Z';
    const listStripes = (offset: number, count: number) =>
      createRange(count).map(index => ({x: offset + index * 80}));
    return composeDrawing(
      drawGround(PAVING),
      drawSolid(traceBox(28, 70, 264, 140, 4), VIOLET[1]),
      drawTube('M30 80L30 270M290 80L290 270M34 148L194 148', 5, WOOD[0]),
      drawTube('M228 140L220 112M256 140L264 112', 4, LIME[0]),
      drawSolid('M204 204C196 108 288 108 280 204Z', LIME),
      drawHappyFace(242, 158, 14, 7),
      drawGoods(SHELF_POSITIONS.slice(0, pending.length)),
      drawSolid(traceBox(22, 204, 276, 76, 8), TEAL),
      drawSolid(traceBox(14, 196, 292, 16, 7), WOOD),
      drawSolid(traceCircles([160, 246, 23]), GOLD, 3.5),
      drawLine(
        'M169 236C148 226 148 266 169 256M147 243L162 243M147 250L161 250',
        3,
      ),
      drawSolid('M56 16L264 16L300 62L20 62Z', PINK),
      drawFill(
        'M86 19L115 19L100 60L61 60ZM145 19L175 19L180 60L140 60ZM205 19L234 19L259 60L220 60Z',
        CREAM[0],
      ),
      stampDrawing(drawSolid(stripe, PINK[1], 3.5), listStripes(20, 4)),
      stampDrawing(drawSolid(stripe, CREAM[0], 3.5), listStripes(60, 3)),
      drawGoods(done),
      drawSolid('M328 212L464 212L452 262L340 262Z', WOOD),
      drawLine('M338 236L454 236', 3, BROWN[0]),
      stampDrawing(
        composeDrawing(
          drawSolid(traceCircles([0, 0, 18]), ORANGE),
          drawSolid(traceCircles([0, 0, 5]), CREAM[0], 3),
        ),
        convertToSteps([362, 268], [430, 268]),
      ),
    );
  },
};

const MOSAIC_TILE = 'M-11 -36L-46 -142Q0 -157 46 -142L11 -36Z';
const MOSAIC_PERSPECTIVE = {x: 240, y: 190, scaleX: 1.12, scaleY: 0.6};

export const MOSAIC: Obstacle = {
  steps: createSteps(index => ({
    x: 240 + 112 * Math.sin((index * Math.PI) / 5),
    y: 190 - 60 * Math.cos((index * Math.PI) / 5),
    rotation: index * 36,
  })),
  drawProgress(done, pending) {
    const listRotations = (steps: Step[]) =>
      steps.map(({rotation}) => ({rotation}));
    const drawTiles = (color: string, parity: number) =>
      stampDrawing(
        drawSolid(MOSAIC_TILE, color, 3.5),
        listRotations(done.filter((_, index) => index % 2 === parity)),
      );
    const column = composeDrawing(
      drawSolid(traceBox(-17, -128, 34, 124, 3), CREAM),
      drawLine('M-6 -116L-6 -16M6 -116L6 -16', 2.5, CREAM[1]),
      drawSolid(
        traceBox(-26, -10, 52, 16, 4) + traceBox(-26, -140, 52, 16, 8),
        GOLD[0],
      ),
    );
    return composeDrawing(
      drawLine('M44 44Q240 96 436 44', 3.5, GOLD[0]),
      stampDrawing(drawSolid('M-13 0L13 0L0 24Z', TEAL[0], 3), [
        createTransform(110, 58, 1, 9),
        createTransform(175, 67, 1, 4),
        createTransform(240, 70),
        createTransform(305, 67, 1, -4),
        createTransform(370, 58, 1, -9),
      ]),
      drawSolid(traceEllipse(240, 200, 232, 94), PAVING),
      stampDrawing(column, convertToSteps([40, 178], [440, 178])),
      transformDrawing(
        composeDrawing(
          drawSolid(traceCircles([0, 0, 163]), CREAM[0]),
          stampDrawing(
            composeDrawing(
              drawSolid(MOSAIC_TILE, SLATE[0], 3),
              drawLine('M-14 -134L4 -110L-8 -90L4 -64M4 -110L22 -118', 2.5),
            ),
            listRotations(pending),
          ),
          drawTiles(BLUE[0], 0),
          drawTiles(TEAL[0], 1),
          stampDrawing(
            composeDrawing(
              drawSolid('M0 -138L20 -110L0 -76L-20 -110Z', WHITE, 2.5),
              drawFill(traceCircles([0, -109, 8], [0, -58, 6]), ORANGE[0]),
            ),
            listRotations(done),
          ),
          drawSolid(traceStar(0, 0, 48, 10, 0.7), GOLD, 3.5),
        ),
        MOSAIC_PERSPECTIVE,
      ),
    );
  },
};

export const MIRROR_GATE: Obstacle = {
  // prettier-ignore
  steps: convertToSteps([268, 250], [318, 246], [292, 214], [266, 180], [322, 180], [294, 146], [266, 112], [322, 116], [296, 84], [264, 62]),
  drawProgress(done, pending) {
    const gem = 'M0 -17L15 0L0 17L-15 0Z';
    const drawGems = (steps: Step[]) =>
      [PINK, GOLD, TEAL].flatMap((shading, colorIndex) =>
        stampDrawing(
          drawSolid(gem, shading, 3),
          steps.filter((_, index) => index % 3 === colorIndex),
        ),
      );
    const drawDoor = (gems: Drawing) =>
      composeDrawing(
        drawSolid('M240 34C310 34 350 74 350 130L350 278L240 278Z', SKY),
        drawLine('M254 150L330 86M262 236L338 172', 9, WHITE, 0.35),
        gems,
      );
    // An open door is foreshortened towards its hinge.
    const doorScale = pending.length === 0 ? 0.45 : 1;
    const hingeOffset = 350 * (1 - doorScale);
    return composeDrawing(
      drawGround(PAVING),
      drawCrystals(
        PINK,
        createTransform(62, 274, 2),
        createTransform(418, 274, -2),
      ),
      drawSolid('M102 282L102 130C102 -32 378 -32 378 130L378 282Z', GOLD),
      drawSolid('M130 278L130 130C130 2 350 2 350 130L350 278Z', CREAM[0]),
      drawGlow(GOLD[0], 86, [240, 164]),
      drawSparkles(GOLD[1], [240, 150, 30], [214, 210, 13], [268, 96, 12]),
      transformDrawing(drawDoor(drawGems([...done, ...pending])), {
        x: 480 - hingeOffset,
        scaleX: -doorScale,
      }),
      transformDrawing(
        drawDoor(
          composeDrawing(
            stampDrawing(drawFill(gem, BLUE[1], 0.3), pending),
            drawGems(done),
          ),
        ),
        {x: hingeOffset, scaleX: doorScale},
      ),
      drawSolid(traceStar(240, 23, 20, 4, 0.6), PINK, 3.5),
      drawSolid(traceBox(90, 274, 300, 16, 6), CREAM),
    );
  },
};

function traceGear(): string {
  const points = createRange(32).map(index => {
    const radius = index % 4 < 2 ? 33 : 25;
    return {
      x: radius * Math.cos((index * Math.PI) / 16),
      y: radius * Math.sin((index * Math.PI) / 16),
    };
  });
  return `${tracePolyline(points)}Z`;
}

export const CLOCK_TOWER: Obstacle = {
  steps: createSteps(index => ({
    x: 62 + index * 39.5,
    y: index % 2 === 0 ? 244 : 200,
  })),
  drawProgress(done, pending) {
    const drawGears = (shading: Shading, parity: number) =>
      stampDrawing(
        composeDrawing(
          drawSolid(traceGear(), shading, 3.5),
          drawSolid(traceCircles([0, 0, 9]), CREAM[0], 3),
        ),
        done
          .filter((_, index) => index % 2 === parity)
          .map(step => ({
            ...step,
            rotation: done.length * (parity === 0 ? 15 : -15),
          })),
      );
    return composeDrawing(
      drawCrystals(
        LILAC,
        createTransform(70, 160, 1.5),
        createTransform(410, 160, -1.5),
      ),
      drawSolid(traceBox(172, 44, 136, 130, 8), PINK),
      drawSolid('M158 50L240 5L322 50Z', VIOLET),
      drawSolid(traceBox(12, 154, 456, 136, 14), PINK),
      drawSolid(traceBox(24, 164, 432, 116, 10), SLATE[1], 3.5),
      drawSolid(traceCircles([240, 103, 47]), GOLD),
      drawSolid(traceCircles([240, 103, 37]), CREAM[0], 3),
      stampDrawing(
        drawLine('M0 -32L0 -27', 3),
        createRange(12).map(index => createTransform(240, 103, 1, index * 30)),
      ),
      transformDrawing(
        composeDrawing(
          drawSolid('M-8 0L0 -29L8 0Z', CORAL[1], 2.5),
          drawSolid('M-8 0L0 29L8 0Z', BLUE[0], 2.5),
        ),
        createTransform(240, 103, 1, pending.length * -27),
      ),
      stampDrawing(
        composeDrawing(
          drawFill(traceGear(), WHITE, 0.1),
          drawSolid(traceCircles([0, 0, 6]), STONE[0], 3),
        ),
        pending,
      ),
      drawGears(GOLD, 0),
      drawGears(TEAL, 1),
    );
  },
};
