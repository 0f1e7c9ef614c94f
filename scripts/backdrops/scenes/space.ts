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
import {lightenColor} from '../svg/colors';
import {applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createSmoothPath, type Vertex} from '../svg/paths';
import {FRAME, type DrawScene} from './scene';

/** A closed outline whose radius varies around 100 by the ratio `roughness`. */
function createBlobPath(
  random: Random,
  vertexCount: number,
  roughness: number,
): string {
  const vertices = createRange(vertexCount).map((index): Vertex => {
    const angle = (index / vertexCount) * Math.PI * 2;
    const radius = 100 * (1 + random.float(-roughness, roughness));
    return [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.8];
  });
  const [lastX, lastY] = vertices[vertexCount - 1];
  const seam: Vertex = [
    (vertices[0][0] + lastX) / 2,
    (vertices[0][1] + lastY) / 2,
  ];
  return `${createSmoothPath([seam, ...vertices, seam])}Z`;
}

function drawSurface(random: Random, continentColors: string[]): Markup {
  const centers = [
    [-58, -42],
    [-4, -70],
    [-6, -16],
    [-62, 22],
    [46, -34],
    [26, 48],
  ];
  const clouds = createRange(16).map(
    () =>
      `M${random.float(-110, 60)} ${random.float(-90, 80)}q14-6 ${random.float(20, 40)}-5m5 0h4`,
  );
  return [
    centers.map(([x, y], index) => {
      const outline = createBlobPath(random, 20, 0.36);
      const color = continentColors[index % continentColors.length];
      return drawAt(
        x,
        y,
        0.27,
        [
          drawStroke(outline, '#BFE6FF', 22, 0.2),
          drawRimLit(outline, color, lightenColor(color, 0.6), 2, 4),
          drawAt(
            0,
            0,
            0.55,
            drawPath(createBlobPath(random, 14, 0.4), lightenColor(color, 0.3)),
          ),
        ],
        -25,
      );
    }),
    drawAt(0, 0, 1, drawStroke(clouds.join(''), '#FFFFFF', 3.2, 0.5), -18),
  ];
}

function drawAsteroid(random: Random): Markup {
  const outline = createBlobPath(random, 11, 0.2);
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
      drawSphere('#3B9CF8', '#141460', drawSurface(random, ['#5FD08A'])),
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
        '#7C5CF0',
        '#1B1060',
        drawSurface(random, [
          '#C765DC',
          '#2CC7A8',
          '#FF8FB0',
          '#6BC4FA',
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
