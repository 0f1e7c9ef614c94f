import type {Random} from 'random';
import type {Rectangle} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {darkenColor, lightenColor, mixColors} from '../svg/colors';
import {drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {getCurveVertex, type Curve} from '../svg/paths';
import {drawLightOrb} from './plants';
import {drawSparkle} from './sky';
import {drawShadow} from './terrain';

const GOLD = createGradient(['#FFF1B8', '#FBBF3C', '#C8741E'], 'right');
const WINDOW_LIGHT = createGradient(['#FFFBE0', '#FFC857']);
const PENNANT_COLORS = ['#FCD34D', '#5EEAD4', '#FFF1F2', '#C084FC'];

type Roof = 'spire' | 'dome';

function listFacetColors(color: string): string[] {
  return [lightenColor(color, 0.45), color, mixColors(color, '#4A1580', 0.45)];
}

/** A crystal 200 high. */
function drawCrystal(color: string): Markup {
  const facets = [
    'M-18 0L-32-150 0-200-12-142-7 0Z',
    'M-7 0L-12-142 0-200 14-144 8 0Z',
    'M8 0L14-144 0-200 32-152 18 0Z',
  ];
  return [
    listFacetColors(color).map((facetColor, index) =>
      drawPath(
        facets[index],
        createGradient([
          lightenColor(facetColor, 0.55),
          facetColor,
          darkenColor(facetColor, 0.35),
        ]),
      ),
    ),
    drawStroke(
      'M-32-150L-12-142 14-144 32-152M0-200L-12-142-9-50',
      '#FFFFFF',
      1.4,
      0.6,
    ),
    drawPath('M-11-110L13-130 12-112-10-92Z', '#FFFFFF', 0.3),
  ];
}

export function drawCrystalCluster(random: Random, color: string): Markup {
  return [
    drawShadow(120),
    drawGlow(0, -80, 190, color, 0.5),
    [-24, 22, -2, -50, 48, 12].map((degrees, index) =>
      drawAt(
        degrees * 0.7,
        4,
        [0.74, 0.8, 1.05, 0.48, 0.5, 0.4][index] * random.float(0.9, 1.1),
        drawCrystal(color),
        degrees,
      ),
    ),
    drawAt(-18, -156, 1.2, drawSparkle('#FFFFFF')),
  ];
}

function drawRoof(roof: Roof, color: string): Markup {
  if (roof === 'dome') {
    return [
      drawPath('M-42 0C-78-52-16-74 0-116C16-74 78-52 42 0Z', GOLD),
      drawStroke(
        'M-18 0C-36-50-6-76 0-112C6-76 36-50 18 0',
        '#B4601A',
        1.8,
        0.5,
      ),
      drawAt(0, -122, 0.42, drawLightOrb('#FDE68A')),
    ];
  }
  const facets = [
    'M-44 0L-52-30 0-150-20-24-17 0Z',
    'M-17 0L-20-24 0-150 22-24 19 0Z',
    'M19 0L22-24 0-150 52-30 44 0Z',
  ];
  return [
    listFacetColors(mixColors(color, '#C9B2FF', 0.6)).map((facetColor, index) =>
      drawPath(
        facets[index],
        createGradient([lightenColor(facetColor, 0.7), facetColor]),
      ),
    ),
    drawAt(0, -150, 1, drawSparkle('#FFE9B8')),
  ];
}

export function drawTower(height: number, color: string, roof: Roof): Markup {
  const facets = [
    [-48, 26],
    [-23, 47],
    [23, 25],
  ];
  const drawCornice = (y: number) =>
    drawPath(`M-56 ${y - 5}H56v7l-8 8H-48l-8-8Z`, GOLD);
  const floors = createRange(Math.floor((height - 30) / 72)).map(index =>
    drawAt(0, -height + 62 + index * 72, 1, [
      drawGlow(0, -16, 40, '#FFD66B', 0.6),
      drawPath(
        'M-10 0v-24a10 10 0 0 1 20 0v24ZM-40-2v-22a4 6 0 0 1 8 0v22ZM32-2v-22a4 6 0 0 1 8 0v22Z',
        WINDOW_LIGHT,
      ),
      drawStroke('M-14 2h28', darkenColor(color, 0.4), 3),
      index % 2
        ? drawCornice(18)
        : drawPath('M-23 30L23 6v9L-23 39Z', '#FFFFFF', 0.16),
    ]),
  );
  return [
    drawShadow(120),
    listFacetColors(color).map((facetColor, index) =>
      drawPath(
        `M${facets[index][0]} 0v${-height}h${facets[index][1]}V0Z`,
        createGradient([facetColor, mixColors(facetColor, '#5B1F86', 0.5)]),
      ),
    ),
    floors,
    drawAt(0, -height, 1, drawRoof(roof, color)),
    drawCornice(-height),
    drawPath('M-56 2v-12l8-8H48l8 8V2Z', darkenColor(color, 0.42)),
  ];
}

export function drawClockTower(): Markup {
  const ticks = createRange(12).map(index =>
    drawAt(0, 0, 1, drawStroke('M0-36v6', '#8A3B76', 2.5), index * 30),
  );
  return [
    drawTower(350, '#F0709F', 'spire'),
    drawAt(0, -292, 1, [
      drawGlow(0, 0, 130, '#FFE08A', 0.8),
      drawCircle(0, 0, 53, GOLD),
      drawCircle(0, 0, 43, createGradient(['#FFFFFF', '#FFE9B0'])),
      ticks,
      drawStroke('M-15-12L0 0 20-22', '#5B1F66', 4.5),
      drawCircle(0, 0, 5, '#E08A1E'),
    ]),
  ];
}

/** A row of arches, each 90 wide, that starts at the origin. */
export function drawArcade(archCount: number, color: string): Markup {
  const arches = createRange(archCount).map(
    () => 'h-13v-56a32 36 0 0 0-64 0v56h-13',
  );
  const width = archCount * 90;
  return [
    drawRimLit(
      `M0 0V-116H${width}V0${arches.join('')}Z`,
      createGradient([color, darkenColor(color, 0.25)]),
      '#FFE0B0',
      2,
      4,
    ),
    drawStroke(`M0-103H${width}`, '#FFD37A', 2.5, 0.8),
    createRange(archCount + 1).map(index =>
      drawAt(index * 90, -123, 0.4, drawLightOrb('#FDE68A')),
    ),
  ];
}

/** Distant spires along the bottom of `area`, lowest at its centre. */
export function drawSkyline(
  random: Random,
  area: Rectangle,
  color: string,
  baseColor: string,
): Markup {
  const count = Math.round(area.width / 42);
  return random.shuffle(createRange(count + 1)).map(index => {
    const position = index / count;
    const height =
      area.height *
      (0.3 + 1.4 * Math.abs(position - 0.5)) *
      random.float(0.45, 1);
    const half = random.float(14, 26);
    const leftSide = `M${-half} 40V${half * 2 - height}L0 ${-height}`;
    return drawAt(area.x + position * area.width, area.y + area.height, 1, [
      drawPath(
        `${leftSide}L${half} ${half * 2 - height}V40Z`,
        createGradient([color, baseColor]),
      ),
      drawPath(
        `${leftSide}L-3 ${half * 2.3 - height}V40Z`,
        createGradient([lightenColor(color, 0.35), baseColor]),
      ),
    ]);
  });
}

export function drawStreetLamp(): Markup {
  return [
    drawShadow(50),
    drawPath('M-17 0L-7-22-3-190H3L7-22 17 0Z', '#54206E'),
    drawStroke(
      'M0-150C-10-186-44-186-42-160M0-150C10-186 44-186 42-160',
      '#54206E',
      4,
    ),
    drawStroke('M-8-24H8M-6-140H6', '#FBBF3C', 4),
    [
      [-42, -148],
      [42, -148],
      [0, -202],
    ].map(([x, y]) => drawAt(x, y, 0.85, drawLightOrb('#FFD25E'))),
  ];
}

/** Pennants on a line from the origin to (endX, endY). */
export function drawBunting(endX: number, endY: number): Markup {
  const line: Curve = [
    0,
    0,
    endX / 3,
    endY / 3 + 44,
    (endX * 2) / 3,
    (endY * 2) / 3 + 44,
    endX,
    endY,
  ];
  const count = Math.round(endX / 22);
  return [
    drawStroke(`M0 0C${line.slice(2)}`, '#FFE9B8', 1.6),
    createRange(count - 1, 1).map(index =>
      drawPath(
        `M${getCurveVertex(line, index / count)}m-8 0h16l-8 19Z`,
        PENNANT_COLORS[index % PENNANT_COLORS.length],
      ),
    ),
  ];
}
