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
import {createGradient, createRadialGradient} from '../svg/gradients';
import {
  createTaperedPath,
  getCurveAngle,
  getCurveVertex,
  type Curve,
} from '../svg/paths';
import {drawShadow} from './terrain';

// prettier-ignore
const MUSHROOM_SPOTS = [[-62, -178, 15], [-14, -208, 17], [42, -190, 20], [-16, -170, 8], [86, -164, 9], [-96, -158, 7], [22, -224, 7]];

/** A leaf 100 long that points up. */
export function drawLeaf(color: string, tipColor: string): Markup {
  return [
    drawPath(
      'M0 0C-26-26-22-70 10-100C24-66 26-26 0 0Z',
      createGradient([tipColor, color]),
    ),
    drawPath(
      'M0 0Q-2-56 10-100C24-66 26-26 0 0Z',
      darkenColor(color, 0.4),
      0.3,
    ),
    drawStroke('M0-4Q-2-56 9-95', tipColor, 1.2, 0.7),
  ];
}

export function drawLeafFan(
  random: Random,
  color: string,
  tipColor: string,
): Markup {
  return [-8, 16, -32, 40, -58, 66].map(degrees => {
    const scale =
      Math.sign(degrees) *
      (1.1 - Math.abs(degrees) / 190) *
      random.float(0.85, 1.1);
    return drawAt(
      0,
      0,
      scale,
      drawLeaf(color, tipColor),
      degrees + random.float(-5, 5),
    );
  });
}

export function drawGrass(
  random: Random,
  color: string,
  tipColor: string,
): Markup {
  const blades = createRange(6, -3).map(index => {
    const height = random.float(26, 48) - Math.abs(index) * 4;
    return `M${index * 4} 0Q${index * 5} ${-height * 0.6} ${index * 11 + 5} ${-height}Q${index * 5 + 5} ${-height * 0.5} ${index * 4 + 6} 0Z`;
  });
  return drawPath(blades.join(''), createGradient([tipColor, color]));
}

/** A frond that arches to the right. */
export function drawFern(color: string, tipColor: string): Markup {
  const stem: Curve = [0, 0, 0, -130, 60, -230, 180, -220];
  const leaflets = createRange(13, 2).map(index => {
    const t = index / 14;
    const [x, y] = getCurveVertex(stem, t);
    const degrees = (getCurveAngle(stem, t) * 180) / Math.PI + 90;
    const leaf = drawLeaf(color, mixColors(color, tipColor, 0.3 + t * 0.7));
    return [-1, 1].map(side =>
      drawAt(x, y, -side * (0.72 - t * 0.5), leaf, degrees + side * 58),
    );
  });
  return [
    leaflets,
    drawPath(createTaperedPath(stem, 7, 2), createGradient([tipColor, color])),
  ];
}

export function drawLightOrb(color: string): Markup {
  const fill = createRadialGradient(
    ['#FFFFFF', lightenColor(color, 0.45), color],
    {cx: 0.4, cy: 0.35, r: 0.65},
  );
  return [drawGlow(0, 0, 62, color, 0.75), drawCircle(0, 0, 15, fill)];
}

/** Stalks that end in glowing berries, about 200 high. */
export function drawBulbPlant(
  random: Random,
  color: string,
  bulbColor: string,
): Markup {
  const tipColor = mixColors('#2F8FC0', bulbColor, 0.25);
  const stalks = [-62, 54, -14, 22].map((endX, index) => {
    const endY = -[125, 150, 205, 105][index] * random.float(0.9, 1.1);
    const curve: Curve = [
      0,
      0,
      endX * 0.6,
      endY * 0.4,
      -endX * 0.1,
      endY * 0.8,
      endX,
      endY,
    ];
    return [
      drawPath(
        createTaperedPath(curve, 8, 3),
        createGradient([tipColor, color]),
      ),
      drawAt(endX, endY, random.float(0.7, 1.05), drawLightOrb(bulbColor)),
    ];
  });
  return [
    drawShadow(80),
    stalks,
    drawAt(0, 2, 0.72, drawLeafFan(random, color, tipColor)),
  ];
}

export function drawSpiralPlant(color: string, tipColor: string): Markup {
  const d =
    'M0 0C-8-60-34-100-26-150C-18-196 46-196 48-154C50-124 8-118 6-146C6-160 24-162 26-150';
  const frond = [
    drawStroke(d, createGradient([tipColor, color]), 11),
    drawAt(26, -150, 0.45, drawLightOrb(tipColor)),
  ];
  return [
    drawAt(-8, 0, -0.68, frond, -22),
    frond,
    drawAt(12, 0, 0.52, frond, 28),
  ];
}

/** A mushroom 230 high with glowing gills. */
export function drawMushroom(capColor: string, glowColor: string): Markup {
  const cap = 'M-116-142C-112-200-56-232 0-232S112-200 116-142Q0-172-116-142Z';
  const gills = createRange(13, -6).map(
    index => `M0-150L${index * 17} ${-124 - index * index * 0.36}`,
  );
  const stemFill = createGradient([
    lightenColor(glowColor, 0.6),
    darkenColor(mixColors(glowColor, capColor, 0.5), 0.5),
  ]);
  return [
    drawShadow(90),
    drawGlow(0, -140, 230, glowColor, 0.5, 190),
    drawEllipse(0, -143, 115, 22, createRadialGradient(['#FFFFFF', glowColor])),
    drawStroke(gills.join(''), capColor, 1.6, 0.45),
    drawRimLit(
      'M-15-152C-10-100-36-50-32-6Q0 8 30-6C16-50 22-100 15-152Z',
      stemFill,
      mixColors(glowColor, capColor, 0.6),
      -7,
      0,
    ),
    drawPath(
      'M-17-112Q0-106 19-112L27-94Q16-86 8-93Q-2-84-11-93Q-22-88-28-95Z',
      lightenColor(glowColor, 0.65),
    ),
    drawRimLit(
      cap,
      createGradient([
        lightenColor(capColor, 0.12),
        darkenColor(capColor, 0.35),
      ]),
      lightenColor(capColor, 0.6),
      3,
      4,
    ),
    applyClip(
      cap,
      MUSHROOM_SPOTS.map(([x, y, radius]) => [
        drawGlow(x, y, radius * 2, glowColor, 0.6),
        drawEllipse(x, y, radius, radius * 0.68, lightenColor(glowColor, 0.7)),
      ]),
    ),
  ];
}

export function drawFlower(stemColor: string, petalColor: string): Markup {
  const petal = drawEllipse(
    0,
    -9,
    5.5,
    8,
    createGradient([lightenColor(petalColor, 0.5), petalColor]),
  );
  return [
    drawStroke('M0 0Q-6-20 2-42', stemColor, 3),
    drawAt(-1, -3, 0.25, drawLeaf(stemColor, lightenColor(stemColor, 0.3)), 48),
    drawGlow(2, -44, 38, petalColor, 0.4),
    createRange(5).map(index => drawAt(2, -44, 1, petal, index * 72 + 10)),
    drawCircle(2, -44, 4.5, '#FFD84D'),
  ];
}
