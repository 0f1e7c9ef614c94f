import type {Random} from 'random';
import {createRange} from '../../../src/utils/numbers';
import {
  drawComet,
  drawCraters,
  drawGradientBand,
  drawMoon,
  drawNebula,
  drawRingedPlanet,
  drawSphere,
  drawStars,
} from '../props/sky';

import {applyClip, applyNoise, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  type Markup,
  type Paint,
} from '../svg/elements';
import {createGradient, createRadialGradient} from '../svg/gradients';
import {createSmoothPath, type Vertex} from '../svg/paths';
import {FRAME, type DrawScene} from './scene';

/** A lumpy closed outline of radius about 100. */
function createAsteroidOutline(random: Random): string {
  const vertexCount = 11;
  const vertices = createRange(vertexCount).map((index): Vertex => {
    const angle = (index / vertexCount) * Math.PI * 2;
    const radius = random.float(80, 120);
    return [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.8];
  });
  const [lastX, lastY] = vertices[vertexCount - 1];
  const seam: Vertex = [
    (vertices[0][0] + lastX) / 2,
    (vertices[0][1] + lastY) / 2,
  ];
  return `${createSmoothPath([seam, ...vertices, seam])}Z`;
}

/** Continents, coloured from the upper left to the lower right, under clouds and a glowing atmosphere. */
function drawSurface(seed: number, landColors: string[]): Markup {
  const drawContour = (threshold: number, fill: Paint, opacity: number) =>
    applyNoise(
      {seed, frequency: [0.018, 0.024], threshold, contrast: 90},
      drawCircle(0, 0, 104, fill, opacity),
    );
  return [
    drawContour(0.465, '#9BE7FF', 0.35),
    drawContour(0.5, createGradient(landColors, 'diagonal'), 1),
    drawContour(0.58, '#FFF6D8', 0.3),
    drawAt(
      0,
      0,
      1,
      applyNoise(
        {seed, frequency: [0.018, 0.07], threshold: 0.6, contrast: 30},
        drawCircle(0, 0, 104, '#FFFFFF', 0.6),
      ),
      -28,
    ),
    drawCircle(
      0,
      0,
      100,
      createGradient(
        [
          [0.25, '#1B106000'],
          [0.8, '#1B1060D0'],
        ],
        'diagonal',
      ),
    ),
    drawCircle(
      0,
      0,
      100,
      createRadialGradient([[0.8, '#B8A8FF00'], '#C8E4FFA0']),
    ),
  ];
}

function drawAsteroid(random: Random): Markup {
  const outline = createAsteroidOutline(random);
  return [
    drawRimLit(outline, '#5A449E', '#E0A8F5', 5, 6),
    applyClip(outline, [
      drawCraters('#5A449E', '#120E42'),
      drawPath(outline, createGradient(['#120E4200', '#120E42DD'], 'diagonal')),
    ]),
  ];
}

function drawGalaxy(random: Random): Markup {
  const stars = createRange(700).map(index => {
    const distance = random.float();
    const angle =
      distance * 6.5 + (index % 2) * Math.PI + random.float(-0.4, 0.4);
    return drawCircle(
      Math.cos(angle) * distance * 150,
      Math.sin(angle) * distance * 62,
      random.float(0.5, 1.6),
      '#F3E4FF',
      1 - distance * 0.75,
    );
  });
  return [
    drawGlow(0, 0, 200, '#A78BFA', 0.8, 86),
    stars,
    drawGlow(0, 0, 56, '#FFF3D0', 1, 28),
  ];
}

export const drawSpace: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, ['#0B0B33', '#1E1A62', '#34186E']),
    drawAt(280, 720, 1.4, drawNebula(random, '#E040B0'), -28),
    drawAt(1260, 220, 1.4, drawNebula(random, '#2E9CF5'), -22),
    drawAt(780, 480, 1.2, drawGlow(0, 0, 700, '#7C3AED', 0.45, 240), -26),
    drawStars(random, FRAME, 800, 0),
    drawAt(1010, 200, 0.9, drawGalaxy(random), -22),
    drawAt(520, 230, 1, drawComet('#9BF0FF'), -24),
  ],
  land: [
    drawAt(
      220,
      270,
      0.56,
      drawSphere('#3B9CF8', '#141460', drawSurface(4, ['#9BE88A', '#2CA070'])),
    ),
    drawAt(
      470,
      790,
      0.4,
      drawRingedPlanet('#FFB877', '#EC5C99', '#FFE3B0'),
      16,
    ),
    drawAt(
      1400,
      850,
      3.5,
      drawSphere(
        '#5B48DC',
        '#1B1060',
        drawSurface(11, [
          '#E070E8',
          '#D868E4',
          '#2CD8B0',
          '#FF8FB0',
          '#FF9450',
          '#FF9450',
        ]),
      ),
    ),
    drawAt(1400, 390, 0.42, drawMoon('#FFE0EE', '#6A35A8')),
    drawAt(1270, 440, 0.18, drawMoon('#A8ECFF', '#4A45B8')),
  ],
  foreground: [
    [90, 880, 1.3],
    [270, 960, 0.55],
    [140, 690, 0.32],
    [1540, 110, 0.8],
    [1420, 170, 0.26],
  ].map(([x, y, scale]) =>
    drawAt(x, y, scale, drawAsteroid(random), random.float(-25, 25)),
  ),
});
