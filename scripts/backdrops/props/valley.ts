import type {Random} from 'random';
import {createRange} from '../../../src/utils/numbers';
import {darkenColor} from '../svg/colors';
import {applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient, createRadialGradient} from '../svg/gradients';
import {drawGrass} from './plants';
import {drawRock, drawShadow} from './terrain';

const SANDSTONE = createGradient(['#E8749E', '#9C3F9E', '#4E2384']);

function drawSandstone(
  random: Random,
  outline: string,
  shadowOutline: string,
): Markup {
  const strata = createRange(15).map(index =>
    drawStroke(
      `M-300 ${-index * 27 - random.float(0, 12)}q150 ${random.float(-16, 20)} 300 6t300-10`,
      index % 2 ? '#FF9EC0' : '#2D1566',
      random.float(3, 13),
      0.17,
    ),
  );
  const cracks = createRange(36).map(
    () =>
      `M${random.float(-260, 260)} ${random.float(-380, -20)}l3 ${random.float(8, 18)}l-3 9`,
  );
  return [
    drawRimLit(outline, SANDSTONE, '#FFB8A8', -5, 5),
    applyClip(outline, [
      strata,
      drawStroke(cracks.join(''), '#2D1566', 2, 0.25),
      drawPath(shadowOutline, '#241259', 0.36),
    ]),
  ];
}

/** Boulders and grass that bed a rock formation into the ground. */
function drawRubble(random: Random): Markup {
  return [
    [
      [-72, 0.6],
      [66, 0.46],
      [-18, 0.32],
    ].map(([x, scale]) =>
      drawAt(x, 12, scale, drawRock(random, '#7A3FB0', '#F5A0C8')),
    ),
    [-106, 22, 98].map(x =>
      drawAt(x, 14, 0.8, drawGrass(random, '#3F2A9A', '#5EDDD4')),
    ),
  ];
}

export function drawRockArch(random: Random): Markup {
  return [
    [-185, 185].map(x => drawAt(x, 6, 1, drawShadow(170))),
    drawSandstone(
      random,
      'M-270 4L-236-52-228-140-206-168-204-250Q-190-306-140-322L-116-350-20-362 40-346 112-340Q176-318 192-262L190-214 212-180 214-84 236-56 262 4H112L126-58 114-120Q118-196 62-240Q0-272-62-240Q-112-204-108-130L-122-70-100 4Z',
      'M-280 10V-370H-110L-150-290-162-200-186-150-176-70-200 10ZM100 10L90-200 0-240-110-190Q-80-282 10-284Q120-270 146-170L142-110 160-60 150 10Z',
    ),
    [-180, 190].map(x => drawAt(x, 0, 1, drawRubble(random))),
  ];
}

export function drawHoodoo(random: Random): Markup {
  return [
    drawShadow(140),
    drawSandstone(
      random,
      'M-92 4Q-54-30-50-84Q-64-110-44-138Q-24-170-40-200Q-44-226-24-244L-16-304H20L26-250Q48-226 38-196Q28-166 48-136Q64-110 54-80Q60-30 98 4Z',
      'M-100 10V-310H30V-278L-2-270Q-20-220-10-190Q-4-160-18-120Q-10-60-36 10Z',
    ),
    drawSandstone(
      random,
      'M-82-312Q-80-346-40-362L24-370Q74-356 88-322Q84-300 40-296L-44-294Q-76-296-82-312Z',
      'M-90-380H-30Q-60-320 90-316V-280H-90Z',
    ),
    drawRubble(random),
  ];
}

export function drawMesa(random: Random): Markup {
  return drawSandstone(
    random,
    'M-250 4L-160-70-144-196-120-212H-10L6-160H34L44-186 104-184 122-168 138-70 250 4Z',
    'M-260 10V-220H-104L-112-70-150 10ZM-10-212L-22-70-50 10H-10L20-80 34-160Z',
  );
}

/** A glowing, bubbling pool about 600 wide. `colors` runs from its far edge to its near one. */
export function drawPool(
  random: Random,
  colors: [string, string, string],
): Markup {
  const [farColor, middleColor] = colors;
  const outline =
    'M-300 0C-296-30-220-22-170-30C-130-54-20-58 40-42C110-30 150-50 220-36S320 0 270 16C230 28 190 20 150 34C90 58-30 56-90 38C-150 24-304 40-300 0Z';
  const bubbleFill = createRadialGradient([
    [0.5, `${farColor}22`],
    `${farColor}DD`,
  ]);
  const ripples = createRange(14).map(
    () =>
      `M${random.float(-230, 170)} ${random.float(-20, 22)}h${random.float(14, 60)}`,
  );
  return [
    drawGlow(0, -10, 440, middleColor, 0.6, 130),
    drawStroke(outline, middleColor, 16, 0.3),
    drawRimLit(
      outline,
      createGradient(colors),
      darkenColor(middleColor, 0.6),
      0,
      7,
    ),
    drawStroke(ripples.join(''), '#FFF6F0', 2.5, 0.6),
    createRange(7).map(() =>
      drawCircle(
        random.float(-220, 220),
        random.float(-70, 4),
        random.float(4, 12),
        bubbleFill,
      ),
    ),
  ];
}

export function drawJellyPool(random: Random): Markup {
  return drawPool(random, ['#FFB3EC', '#E060E8', '#9B3BE0']);
}
