import type {Random} from 'random';
import {createRange} from '../../../src/utils/numbers';
import {mixColors} from '../svg/colors';
import {applyBlur, applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawEllipse,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createCirclePath, createTaperedPath, type Curve} from '../svg/paths';
import {drawLeafFan} from './plants';
import {drawMotes} from './sky';
import {drawShadow} from './terrain';

const LAVA = createGradient(['#FFF3A6', '#FFB02E', '#FF6A2B']);
const LAVA_FLOWS: Curve[] = [
  [-36, -404, -30, -290, -150, -260, -150, -150],
  [4, -400, 40, -270, -70, -190, 10, -10],
  [42, -404, 60, -310, 130, -290, 150, -190],
  [-4, -240, 10, -170, 130, -150, 170, -20],
  [-136, -200, -160, -130, -230, -110, -270, -20],
];

/** A column of billows, about 330 high, that drifts to the left. */
export function drawPlume(
  random: Random,
  baseColor: string,
  topColor: string,
  rimColor: string,
): Markup {
  return createRange(8)
    .reverse()
    .map(index => {
      const rise = index / 7;
      const radius = 26 + rise * 40;
      const puffs = createRange(5, -2).map(offset =>
        createCirclePath(
          -rise * rise * 150 + offset * radius * 0.56,
          -rise * 270 + random.float(-0.35, 0.35) * radius,
          radius * random.float(0.55, 0.9),
        ),
      );
      const color = mixColors(baseColor, topColor, rise ** 0.7);
      return drawRimLit(
        puffs.join(''),
        createGradient([mixColors(color, topColor, 0.4), color]),
        mixColors(rimColor, color, 0.2 + rise * 0.55),
        0,
        -4,
      );
    });
}

/** A volcano 420 high and 1000 wide, with its smoke above. */
export function drawVolcano(random: Random): Markup {
  const cone =
    'M-500 0L-380-70-320-96-240-180-196-214-130-310-98-350-74-420-40-408 0-414 44-406 76-422 104-344 150-290 196-206 262-160 330-88 400-58 500 0Z';
  const gullies =
    'M76-422L70-320 116-230 110-150 220 0H500V-422ZM-60-400L-84-280-160-170-170-90-260 0H-150L-104-110-110-190-56-290ZM20-300L44-190 20-110 70 0H110L64-110 70-200Z';
  const flows = LAVA_FLOWS.map((curve, index) =>
    createTaperedPath(curve, index < 3 ? 26 : 11, 3),
  ).join('');
  return [
    drawGlow(0, -420, 400, '#FF7A33', 0.7),
    drawAt(0, -436, 1, drawPlume(random, '#FF9440', '#43286E', '#FFD27A')),
    drawRimLit(
      cone,
      createGradient(['#7A2F62', '#45205F', '#5E2860']),
      '#FF9E5E',
      4,
      3,
    ),
    applyClip(cone, [
      drawPath(gullies, createGradient(['#1A124899', '#1A124822'])),
      drawGlow(0, -410, 210, '#FF6A2B', 0.8),
      applyBlur(12, drawStroke(flows, '#FF5A1F', 16, 0.8)),
      drawPath(flows, LAVA),
      drawEllipse(0, -412, 74, 17, '#FFEE9C'),
    ]),
    drawGlow(0, -420, 120, '#FFE58A', 0.9, 70),
    drawMotes(
      random,
      {x: -150, y: -600, width: 300, height: 190},
      24,
      '#FFB02E',
    ),
  ];
}

/** Hexagonal columns, up to 300 high, that step down to the right. */
export function drawBasalt(random: Random): Markup {
  const drawColumn = (height: number) => [
    drawPath(
      `M-28 0V${-height}H28V0L10 9H-12Z`,
      createGradient(['#3B2A75', '#1C1548']),
    ),
    drawPath(`M10 9V${-height}H28V0Z`, createGradient(['#C9566A', '#4A2260'])),
    drawPath(`M-28 0V${-height}H-12V9Z`, '#120D38', 0.5),
    drawPath(
      `M-28 ${-height}l18-9h22l16 9-18 9h-22Z`,
      createGradient(['#7A4E9E', '#F08A6E'], 'right'),
    ),
    drawStroke(
      `M-27 ${-height * random.float(0.25, 0.7)}l15 8h22l17-8`,
      '#120D38',
      2,
      0.5,
    ),
  ];
  return [
    drawShadow(240),
    createRange(5).map(index =>
      drawAt(
        index * 54 - 120,
        -14,
        1,
        drawColumn(300 - index * 46 - random.float(0, 44)),
      ),
    ),
    createRange(6).map(index =>
      drawAt(
        index * 54 - 146,
        4,
        1,
        drawColumn(150 - index * 21 - random.float(0, 30)),
      ),
    ),
  ];
}

function drawFlame(): Markup {
  const outline =
    'M0 0C-24-4-22-30-12-42Q-10-32-5-30Q-8-52 6-66Q6-48 16-36C26-20 20-2 0 0Z';
  return [
    drawGlow(0, -24, 76, '#FF8A2B', 0.7),
    drawPath(outline, createGradient(['#FFC53D', '#FF6A2B'])),
    drawAt(0, -2, 0.55, drawPath(outline, '#FFF6C2')),
  ];
}

export function drawFlameFlower(random: Random): Markup {
  const heads = [
    [-50, -92, 0.62],
    [4, -146, 0.85],
    [54, -104, 0.55],
  ];
  return [
    heads.map(([x, y, scale]) => [
      drawStroke(`M0 0Q${x} ${y / 3} ${x} ${y}`, '#7A2F62', 5),
      drawAt(x, y + 3, scale, drawFlame()),
    ]),
    drawAt(0, 2, 0.75, drawLeafFan(random, '#241552', '#C9486A')),
  ];
}

export function drawLavaCrack(random: Random): Markup {
  const steps = createRange(5).map(
    index =>
      `l${random.float(14, 40)} ${(index % 2 ? 1 : -1) * random.float(2, 10)}`,
  );
  const d = `M-70 0${steps.join('')}M-70 0${steps[0]}${steps[1]}l16 13 30 3`;
  return [
    drawGlow(0, 0, 120, '#FF5A1F', 0.35, 30),
    drawStroke(d, '#FF6A2B', 5, 0.7),
    drawStroke(d, '#FFD56B', 1.8),
  ];
}

export function drawGeyser(random: Random): Markup {
  return [
    drawAt(0, -44, 0.42, drawPlume(random, '#FFE2CF', '#9A5C9E', '#FFFFFF')),
    drawShadow(100),
    drawRimLit(
      'M-72 2Q-34-12-24-42H24Q34-12 72 2Q0 12-72 2Z',
      createGradient(['#6A3274', '#2A1A58']),
      '#FF9E6E',
      3,
      2,
    ),
    drawEllipse(0, -42, 24, 6, LAVA),
  ];
}

/** The carved door in the crag at the end of the journey, 400 high. */
export function drawGreatDoor(): Markup {
  const crag =
    'M-250 4L-206-110-190-220-134-290-104-370-40-410 20-380 70-396 130-310 176-250 196-130 256 4Z';
  const studs = createRange(7, -3).map(index =>
    drawAt(0, -160, 1, drawPath('M0-106l7 9-7 9-7-9Z', '#FFD56B'), index * 28),
  );
  return [
    drawShadow(340),
    drawRimLit(crag, createGradient(['#55307E', '#241858']), '#FF9E6E', -4, 4),
    applyClip(
      crag,
      drawPath(
        'M-40-410L-70-310-140-220-150-100-190 10H-260V-410ZM70-396L60-320 130-230 140-110 180 10H130L20-380Z',
        '#150E44',
        0.35,
      ),
    ),
    drawRimLit(
      'M-112-20V-160a112 112 0 0 1 224 0V-20Z',
      createGradient(['#8A559E', '#43286E']),
      '#F5A08A',
      0,
      4,
    ),
    drawPath(
      'M-82-20V-160a82 82 0 0 1 164 0V-20Z',
      createGradient(['#1C1548', '#5A2660']),
    ),
    studs,
    drawGlow(0, -130, 120, '#FF9A3D', 0.7),
    drawStroke(
      `M0-240V-170M0-90V-22${createCirclePath(0, -130, 40)}M0-154L21-118H-21Z`,
      '#FFE08A',
      4,
    ),
    [0, 1, 2].map(step =>
      drawRimLit(
        `M${-120 - step * 16} ${-24 + step * 12}h${240 + step * 32}v13H${-120 - step * 16}Z`,
        '#43286E',
        '#E58A7A',
        0,
        3,
      ),
    ),
    [-152, 152].map(x =>
      drawAt(x, 0, 1, [
        drawAt(0, -92, 0.85, drawFlame()),
        drawPath('M-12 0L-6-72-24-94H24L6-72 12 0Z', '#191244'),
      ]),
    ),
  ];
}
