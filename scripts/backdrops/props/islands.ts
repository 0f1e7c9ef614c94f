import type {Random} from 'random';
import {createRange} from '../../../src/utils/numbers';
import {darkenColor, lightenColor, mixColors} from '../svg/colors';
import {applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createCirclePath, createPolygon, type Vertex} from '../svg/paths';
import {drawFoliage} from './forest';
import {drawShadow} from './terrain';

/** A hanging spur of rock, `depth` long, lit from the left. */
function drawSpur(
  random: Random,
  halfWidth: number,
  depth: number,
  color: string,
): Markup {
  const tipX = random.float(-10, 10);
  const listSide = (side: number) =>
    [1, 0.94, 0.66, 0.56, 0.2].map((width, index): Vertex => [
      side * halfWidth * width + (tipX * index) / 4,
      index === 0 ? 0 : depth * (index * 0.22 + random.float(-0.05, 0.05)),
    ]);
  const rightSide: Vertex[] = [[tipX, depth], ...listSide(1).reverse()];
  return [
    drawRimLit(
      createPolygon([...listSide(-1), ...rightSide]),
      createGradient([color, mixColors(color, '#4A4FB0', 0.75)]),
      lightenColor(color, 0.5),
      3,
      0,
    ),
    drawPath(createPolygon([...listSide(0.2), ...rightSide]), '#27286E', 0.26),
  ];
}

/** An island 320 wide whose lawn is centred on the origin. `scenery` stands on it. */
export function drawIsland(random: Random, scenery: Markup = ''): Markup {
  const spurs = [
    [0, 92, 205],
    [-68, 62, 150],
    [72, 60, 140],
    [-120, 38, 84],
    [122, 36, 76],
    [-24, 48, 104],
    [48, 38, 78],
  ];
  const turf = createRange(13, -6)
    .map(index =>
      createCirclePath(
        index * 24,
        19 - index * index * 0.42,
        18,
        random.float(9, 17),
      ),
    )
    .join('');
  const vines = [-120, -74, 96].map(
    x => `M${x} 16q-8 24 0 ${random.float(34, 50)}t-2 ${random.float(16, 44)}`,
  );
  return [
    spurs.map(([x, halfWidth, depth], index) =>
      drawAt(
        x,
        0,
        1,
        drawSpur(
          random,
          halfWidth,
          depth * random.float(0.9, 1.1),
          mixColors('#7A62A8', '#DDA094', index / 6),
        ),
      ),
    ),
    drawStroke(vines.join(''), '#35A882', 3.5),
    drawAt(0, 8, 0.95, drawPath(turf, '#27286E', 0.3)),
    drawPath(turf, '#2C9C7C'),
    drawEllipse(0, 0, 163, 21, createGradient(['#C4F2A0', '#56C68A'])),
    scenery,
  ];
}

export function drawWaterfall(): Markup {
  return [
    drawPath(
      'M-8-14Q-26 4-24 40L-30 330H30L22 40Q20 6 34-14Z',
      createGradient(['#9BE7FF', '#E6FAFFDD', '#E6FAFF00']),
    ),
    drawStroke(
      'M-13 20V120M2 40V210M13 16V90M-16 150V250M16 130V230',
      createGradient(['#FFFFFF', '#FFFFFF00']),
      3,
    ),
  ];
}

export function drawBlossomTree(random: Random, color: string): Markup {
  const clumps = [
    [0, -190, 0.5],
    [-52, -140, 0.46],
    [56, -146, 0.44],
  ];
  return [
    drawShadow(80),
    drawRimLit(
      'M-22 2Q-2-40-12-80L-52-130-42-134-4-100 0-170H10L10-104 50-138 56-130 12-78Q10-30 26 2Z',
      '#59407F',
      '#F7C5B0',
      3,
      0,
    ),
    clumps.map(([x, y, scale]) =>
      drawAt(
        x,
        y,
        scale,
        drawFoliage(random, color, lightenColor(color, 0.75)),
      ),
    ),
  ];
}

/** A Cycladic windmill, 250 high, with triangular sails. */
export function drawWindmill(): Markup {
  const sail = [
    drawPath(
      'M0-22V-98L42-76Z',
      createGradient(['#FFFFFF', '#FFD9BE'], 'right'),
    ),
    drawStroke('M0 0V-104', '#6B4470', 3),
    drawStroke('M0-100L71-71', '#6B4470', 1, 0.7),
  ];
  return [
    drawShadow(80),
    drawPath(
      'M-48 0L-38-140H38L48 0Q0 10-48 0Z',
      createGradient(['#FFF6E6', '#EDE6F7', '#9C9BD8'], 'right'),
    ),
    drawPath(
      'M-47-138L0-194 47-138Q0-128-47-138Z',
      createGradient(['#FFB27A', '#C9527A'], 'right'),
    ),
    drawPath('M-13 5v-30a13 13 0 0 1 26 0v30Z', '#2563C9'),
    createRange(8).map(index => drawAt(0, -146, 1, sail, index * 45 + 12)),
    drawCircle(0, -146, 7, '#6B4470'),
  ];
}

export function drawBalloon(color: string): Markup {
  const envelope =
    'M-18 78C-34 50-72 28-72-16A72 70 0 0 1 72-16C72 28 34 50 18 78Z';
  return [
    drawStroke('M-17 78L-12 104M17 78L12 104', '#59407F', 2),
    drawPath(
      'M-16 102H16L12 124H-12Z',
      createGradient(['#E9A864', '#96583C'], 'right'),
    ),
    applyClip(envelope, [
      [90, 56, 36, 13].map((radius, index) =>
        drawEllipse(0, -2, radius, 88, index % 2 ? '#FFF4D6' : color),
      ),
      drawPath(
        envelope,
        createGradient(['#FFFFFF44', '#312E8100', '#312E8188'], 'right'),
      ),
    ]),
    drawGlow(0, 84, 30, '#FFD25E', 1),
  ];
}

function drawSkyFish(color: string): Markup {
  const finColor = lightenColor(color, 0.55);
  return [
    drawPath(
      'M-22 0Q-38-20-52-17Q-42 0-52 17Q-38 20-22 0ZM8-10Q-2-40-26-38Q-12-24-12-8Z',
      finColor,
      0.9,
    ),
    drawPath(
      'M-28 0C-10-20 24-22 34 0C24 20-10 18-28 0Z',
      createGradient([color, color, finColor]),
    ),
    drawPath('M6 3Q-4 22-18 22Q-12 10-8 2Z', darkenColor(color, 0.15)),
    drawCircle(20, -4, 4.6, '#FFFFFF'),
    drawCircle(21, -4, 2.6, '#1E1B4B'),
  ];
}

export function drawFishSchool(): Markup {
  const fish = [
    [0, 0, 0.8],
    [-84, -30, 0.55],
    [-100, 36, 0.62],
    [-176, 4, 0.45],
    [-226, 46, 0.36],
  ];
  return fish.map(([x, y, scale], index) =>
    drawAt(x, y, scale, drawSkyFish(index % 2 ? '#FF8FB8' : '#FFB347'), -10),
  );
}
