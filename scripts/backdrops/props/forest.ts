import type {Random} from 'random';
import {createRange} from '../../../src/utils/numbers';
import {darkenColor, lightenColor, mixColors} from '../svg/colors';
import {applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createCirclePath} from '../svg/paths';
import {drawLeaf} from './plants';
import {drawMotes} from './sky';
import {drawShadow} from './terrain';

const TRUNK =
  'M-130 6C-70-14-44-60-42-140C-40-210-56-260-84-300C-110-336-150-350-180-400L-160-410C-130-372-80-356-40-310C-30-350-36-400-40-450H6C14-400 14-360 22-322C60-360 110-370 146-424L166-410C130-350 70-330 48-260C32-200 36-130 52-80C64-36 96-10 140 6Q80 12 40-14Q34 8 14 14Q-14 4-26-16Q-70 12-130 6Z';
// prettier-ignore
const CROWN_CLUMPS = [[-80, -520, 1.05], [90, -530, 1], [0, -575, 0.9], [-175, -430, 0.95], [170, -440, 0.95], [0, -462, 1.05]];

/** A scalloped clump of leaves about 260 wide. */
export function drawFoliage(
  random: Random,
  color: string,
  rimColor: string,
): Markup {
  const lobes = createRange(15).map(index => {
    const angle = (index / 15) * Math.PI * 2;
    return createCirclePath(
      Math.cos(angle) * 100,
      Math.sin(angle) * (index < 8 ? 22 : 48),
      random.float(22, 36),
    );
  });
  const litColor = mixColors(color, rimColor, 0.3);
  const leaves = createRange(16).map(() =>
    drawAt(
      random.float(-100, 100),
      random.float(-50, 10),
      random.float(0.7, 1.2),
      drawPath('M0 0Q-9 9 0 20Q9 9 0 0Z', rimColor, 0.24),
      random.float(-50, 50),
    ),
  );
  return [
    drawRimLit(
      lobes.join('') + createCirclePath(0, -10, 100, 42),
      createGradient([litColor, color, darkenColor(color, 0.4)]),
      rimColor,
      0,
      3,
    ),
    leaves,
  ];
}

/** A glowing bell on a vine that hangs `length` below the origin. */
export function drawLanternVine(length: number, color: string): Markup {
  const leaves = createRange(Math.floor(length / 28), 1).map(index =>
    drawAt(
      0,
      index * 28 - 20,
      0.24,
      drawLeaf('#0F766E', '#7BE495'),
      index % 2 ? 125 : -125,
    ),
  );
  return [
    drawStroke(
      `M0 0q7 ${length / 4} 0 ${length / 2}t0 ${length / 2}`,
      '#1B9A7C',
      3,
    ),
    leaves,
    drawAt(0, length, 1, [
      drawGlow(0, 22, 84, color, 0.75),
      drawCircle(0, 40, 6, '#FFFFFF'),
      drawPath(
        'M0 0C-20 2-16 24-24 38Q-14 40-9 33Q0 44 9 33Q14 40 24 38C16 24 20 2 0 0Z',
        createGradient([color, lightenColor(color, 0.85)]),
      ),
      drawPath('M0-4Q-14-2-15 12L-5 7 0 14 5 7 15 12Q14-2 0-4Z', '#15937A'),
    ]),
  ];
}

/** A tree 640 high with glowing sap and hanging lanterns. */
export function drawLanternTree(random: Random, leafColor = '#0E8074'): Markup {
  const bark = [-34, -16, 4, 22].map(
    x =>
      `M${x * 2.4} 0C${x}-70 ${x - 8}-150 ${x}-220S${x * 1.6}-300 ${x * 2.6}-350`,
  );
  return [
    drawShadow(220),
    drawRimLit(
      TRUNK,
      createGradient(['#0A2A44', '#155468', '#0D3850']),
      '#5EEAC4',
      -5,
      2,
    ),
    applyClip(TRUNK, [
      drawStroke(bark.join(''), '#061E36', 4, 0.45),
      drawGlow(0, -150, 70, '#5EEAD4', 0.45, 120),
      drawStroke(
        'M10-50C-4-90-24-120-18-156C-12-186 20-180 18-156C16-140-2-142 0-154M-4-204Q-8-236 2-266',
        '#9DFFE0',
        3,
        0.9,
      ),
    ]),
    [-215, -120, 110, 205].map((x, index) =>
      drawAt(
        x,
        -410,
        0.72,
        drawLanternVine(
          random.float(70, 180),
          index % 2 ? '#FDE047' : '#BEF264',
        ),
      ),
    ),
    CROWN_CLUMPS.map(([x, y, scale], index) =>
      drawAt(
        x,
        y,
        scale,
        drawFoliage(
          random,
          index < 3 ? darkenColor(leafColor, 0.15) : leafColor,
          '#8BF0A8',
        ),
      ),
    ),
    drawMotes(
      random,
      {x: -220, y: -570, width: 440, height: 170},
      14,
      '#D9F99D',
    ),
  ];
}

/** A distant tree in one colour that fades into the mist at its foot. */
export function drawTreeSilhouette(
  random: Random,
  color: string,
  mistColor: string,
): Markup {
  const lobes = CROWN_CLUMPS.flatMap(([x, y]) =>
    createRange(9).map(() =>
      createCirclePath(
        x + random.float(-85, 85),
        y + random.float(-25, 30),
        random.float(32, 52),
      ),
    ),
  );
  return drawPath(
    TRUNK + lobes.join(''),
    createGradient([color, [0.45, color], mistColor]),
  );
}

export function drawLightShaft(color: string): Markup {
  return drawPath(
    'M-18 0H18L80 720H-80Z',
    createGradient([`${color}00`, [0.25, `${color}30`], `${color}00`]),
  );
}
