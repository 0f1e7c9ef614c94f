import {
  drawBulbPlant,
  drawGrass,
  drawLeafFan,
  drawSpiralPlant,
} from '../props/plants';
import {
  drawCirrus,
  drawComet,
  drawGradientBand,
  drawMoon,
  drawMotes,
  drawNebula,
  drawStars,
} from '../props/sky';
import {
  drawGroundTexture,
  drawHills,
  drawRange,
  drawRock,
  scatterItems,
} from '../props/terrain';
import {
  drawHoodoo,
  drawJellyPool,
  drawMesa,
  drawRockArch,
} from '../props/valley';
import {applyHaze, drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import {createBand, FRAME, GROUND, GROUND_EDGE, type DrawScene} from './scene';

export const drawValley: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#1B1555',
      [0.2, '#3B1F86'],
      [0.38, '#8636AC'],
      [0.5, '#E266AE'],
      [0.58, '#FFB596'],
    ]),
    drawAt(380, 190, 1.1, drawNebula(random, '#C45CF0'), -16),
    drawAt(1300, 120, 0.8, drawNebula(random, '#5B8CFF'), 12),
    drawStars(random, createBand(0, 480), 340),
    drawGlow(800, 570, 720, '#FFD9A0', 0.8, 190),
    drawAt(1230, 250, 1.02, drawMoon('#FFE0EE', '#8A45B8')),
    drawAt(1040, 190, 0.36, drawMoon('#A8ECFF', '#4A45B8')),
    drawAt(520, 190, 0.8, drawComet('#FFD9F5'), -24),
    drawAt(1200, 335, 1.2, drawCirrus(random, '#FFB0D0')),
    drawAt(480, 390, 1.1, drawCirrus(random, '#FFC2C2')),
  ],
  land: [
    drawRange(random, createBand(360, 590), '#9A4DB8', '#E08AC8', '#EE92B4'),
    applyHaze('#CB6CB8', 0.55, [
      drawAt(540, 596, 0.55, drawMesa(random)),
      drawAt(1130, 598, -0.7, drawMesa(random)),
      drawAt(950, 590, -0.24, drawHoodoo(random)),
    ]),
    drawHills(
      random,
      createBand(540, 610),
      ['#A552B4', [0.2, '#C46CB8']],
      '#FFC0B8',
    ),
    drawHills(
      random,
      createBand(574, 616),
      ['#7E3CA6', [0.2, '#9A4EB0']],
      '#F09AC4',
    ),
    drawAt(820, 634, 0.62, drawJellyPool(random)),
    applyHaze('#9A4EB0', 0.3, drawAt(1270, 648, -0.56, drawHoodoo(random))),
    drawHills(
      random,
      GROUND_EDGE,
      ['#7A3FB0', '#4E2891', '#2A1866'],
      '#F5A0D0',
    ),
    drawGlow(800, 690, 700, '#F58AD0', 0.35, 70),
    drawGroundTexture(random, GROUND, '#5A2E9A', '#F0A0E0'),
    drawAt(220, 664, 1, drawRockArch(random)),
    drawAt(1570, 660, -0.8, drawHoodoo(random)),
    drawAt(1430, 672, -1.05, drawHoodoo(random)),
    scatterItems(random, GROUND, 26, () =>
      drawGrass(random, '#4A2590', '#C77DE8'),
    ),
    drawAt(450, 676, 0.5, drawBulbPlant(random, '#35207A', '#5EEAD4')),
    drawAt(110, 700, 0.62, drawSpiralPlant('#4A2590', '#FF8AD0')),
    drawAt(1330, 690, 0.6, drawRock(random, '#7A3FB0', '#FFB8C8')),
    drawAt(1240, 676, 0.42, drawBulbPlant(random, '#35207A', '#FCD34D')),
    drawMotes(random, createBand(560, 760), 18, '#FFB3EC'),
  ],
  foreground: [
    drawAt(140, 940, 1.3, drawBulbPlant(random, '#1E1358', '#5EEAD4')),
    drawAt(40, 1000, 2.3, drawRock(random, '#33207A', '#C77DE8')),
    drawAt(250, 1020, 1.5, drawLeafFan(random, '#170F4A', '#8A45D0')),
    drawAt(1470, 960, -1.35, drawSpiralPlant('#241560', '#FF7AC8')),
    drawAt(1560, 1010, 2.1, drawRock(random, '#33207A', '#C77DE8')),
    drawAt(1350, 1010, 0.85, drawBulbPlant(random, '#1E1358', '#FCD34D')),
    drawAt(1450, 1030, 1.5, drawLeafFan(random, '#170F4A', '#8A45D0')),
  ],
});
