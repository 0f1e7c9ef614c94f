import type {Random} from 'random';
import type {Rectangle} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {chooseItem} from '../../../src/utils/random';
import {darkenColor, lightenColor, mixColors} from '../svg/colors';
import {applyClip, applyNoise, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {
  createGradient,
  createRadialGradient,
  type Direction,
  type Stop,
} from '../svg/gradients';
import {createCirclePath} from '../svg/paths';

const STAR_COLORS = ['#FFFFFF', '#FFE9B8', '#BFE6FF', '#F6CCFF'];
const SPHERE = createCirclePath(0, 0, 100);
// prettier-ignore
const CRATERS = [[-38, -34, 21], [26, -56, 11], [38, 14, 27], [-22, 42, 14], [-70, 14, 9], [2, -12, 7], [22, 70, 10], [70, -36, 9]];

export function drawGradientBand(
  {x, y, width, height}: Rectangle,
  stops: Stop[],
  direction?: Direction,
): Markup {
  return drawPath(
    `M${x},${y}h${width}v${height}h${-width}Z`,
    createGradient(stops, direction),
  );
}

export function drawSparkle(color: string): Markup {
  return [
    drawGlow(0, 0, 16, color, 0.6),
    drawPath(
      'M0-13Q1.5-1.5 11 0Q1.5 1.5 0 13Q-1.5 1.5-11 0Q-1.5-1.5 0-13Z',
      lightenColor(color, 0.6),
    ),
  ];
}

/** Stars dim towards the bottom of `area` by the ratio `fade`. */
export function drawStars(
  random: Random,
  area: Rectangle,
  count: number,
  fade = 0.9,
): Markup {
  return createRange(count).map(index => {
    const depth = random.float();
    const x = area.x + random.float(0, area.width);
    const y = area.y + depth * area.height;
    const color = chooseItem(random, STAR_COLORS);
    const brightness = 1 - depth * fade;
    return index % 20 === 0
      ? drawAt(x, y, random.float(0.5, 1.15) * brightness, drawSparkle(color))
      : drawCircle(
          x,
          y,
          0.9 + random.float() ** 3 * 1.7,
          color,
          random.float(0.4, 1) * brightness,
        );
  });
}

/** Fireflies, embers or pollen. */
export function drawMotes(
  random: Random,
  area: Rectangle,
  count: number,
  color: string,
): Markup {
  return createRange(count).map(() =>
    drawAt(
      area.x + random.float(0, area.width),
      area.y + random.float(0, area.height),
      random.float(0.4, 1.2),
      [
        drawGlow(0, 0, 18, color, 0.7),
        drawCircle(0, 0, 2.8, lightenColor(color, 0.7)),
      ],
    ),
  );
}

export function drawNebula(random: Random, color: string): Markup {
  return [
    drawGlow(0, 0, 560, color, 0.25, 270),
    applyNoise(
      {
        seed: random.int(1, 999),
        frequency: [0.005, 0.009],
        threshold: 0.33,
        contrast: 2.9,
      },
      [
        drawGlow(0, 0, 560, color, 1, 250),
        drawGlow(0, 0, 300, lightenColor(color, 0.55), 0.7, 90),
      ],
    ),
  ];
}

/** A sphere of radius 100, lit from the upper left. */
export function drawSphere(
  color: string,
  shadowColor: string,
  surface: Markup,
): Markup {
  const shading = createRadialGradient(
    [
      [0, '#FFFFFF55'],
      [0.4, '#FFFFFF00'],
      [0.5, `${shadowColor}00`],
      [1, `${shadowColor}E6`],
    ],
    {cx: 0.32, cy: 0.28, r: 0.8},
  );
  return [
    drawGlow(0, 0, 215, color, 0.85),
    applyClip(SPHERE, [
      drawPath(SPHERE, color),
      surface,
      drawPath(SPHERE, shading),
    ]),
    drawStroke(
      SPHERE,
      createGradient(['#FFFFFFEE', '#FFFFFF22', '#FFFFFF00'], 'diagonal'),
      1.5,
    ),
  ];
}

export function drawCraters(color: string, shadowColor: string): Markup {
  return CRATERS.map(([x, y, radius]) => [
    drawCircle(x + 1, y + 1.5, radius + 1.5, lightenColor(color, 0.4), 0.7),
    drawRimLit(
      createCirclePath(x, y, radius),
      mixColors(color, shadowColor, 0.22),
      mixColors(color, shadowColor, 0.45),
      radius / 6,
      radius / 5,
    ),
  ]);
}

export function drawMoon(color: string, shadowColor: string): Markup {
  return drawSphere(color, shadowColor, drawCraters(color, shadowColor));
}

export function drawRingedPlanet(
  color: string,
  bandColor: string,
  ringColor: string,
): Markup {
  const drawRings = (sweep: number) => [
    drawStroke(`M-158 0A158 36 0 0 ${sweep} 158 0`, ringColor, 13),
    drawStroke(
      `M-184 0A184 49 0 0 ${sweep} 184 0`,
      mixColors(ringColor, bandColor, 0.5),
      5,
    ),
  ];
  const bands = [-74, -44, -14, 22, 64].map((y, index) =>
    drawStroke(
      `M-110 ${y}q50 22 110 18t110-18`,
      index % 2 ? lightenColor(color, 0.5) : bandColor,
      index % 2 ? 8 : 17,
      0.7,
    ),
  );
  return [
    drawRings(1),
    drawSphere(color, darkenColor(bandColor, 0.65), bands),
    drawRings(0),
  ];
}

export function drawComet(color: string): Markup {
  return [
    drawPath('M0-4L220 0 0 4Z', createGradient([color, `${color}00`], 'right')),
    drawAt(0, 0, 1.2, drawSparkle(color)),
  ];
}

/** A cumulus about 440 wide whose base dissolves just below the origin. */
export function drawCloud(
  random: Random,
  lightColor: string,
  shadeColor: string,
): Markup {
  const drawRow = (height: number, topColor: string) => {
    const puffs = createRange(13, -6).map(index => {
      const fullness = 1 - Math.abs(index) / 6.5;
      const radius = 12 + fullness * random.float(16, 40);
      return createCirclePath(
        index * 32,
        -fullness * height * random.float(0.5, 1),
        radius * 1.15,
        radius,
      );
    });
    return drawPath(
      puffs.join('') + createCirclePath(0, 0, 225, 36),
      createGradient([topColor, [0.68, shadeColor], `${shadeColor}00`]),
    );
  };
  return [
    drawRow(66, lightColor),
    drawAt(14, 16, 0.9, drawRow(24, mixColors(lightColor, shadeColor, 0.15))),
  ];
}

/** Thin evening clouds, lit from below. */
export function drawCirrus(random: Random, color: string): Markup {
  return createRange(4).map(index => {
    const halfWidth = random.float(90, 200);
    const d = `M${random.float(-150, 150) - halfWidth} ${index * 14}q${halfWidth}-18 ${2 * halfWidth} 0q${-halfWidth} 8 ${-2 * halfWidth} 0Z`;
    return drawPath(d, createGradient([`${color}11`, color]), 0.6);
  });
}
