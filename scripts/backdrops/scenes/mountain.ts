import {drawCrystalCluster} from '../props/city';
import {
  drawBasalt,
  drawFlameFlower,
  drawGeyser,
  drawLavaCrack,
  drawVolcano,
} from '../props/mountain';
import {
  drawCirrus,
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
import {drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import {createBand, FRAME, GROUND, GROUND_EDGE, type DrawScene} from './scene';

export const drawMountain: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#100F3D',
      [0.22, '#272070'],
      [0.39, '#6E2C7E'],
      [0.51, '#DA5560'],
      [0.6, '#FFA84F'],
    ]),
    drawAt(480, 200, 1.1, drawNebula(random, '#7C5CF0'), 14),
    drawAt(1250, 260, 0.9, drawNebula(random, '#F2603C'), -14),
    drawStars(random, createBand(0, 440), 300),
    drawAt(380, 220, 0.56, drawMoon('#FFD2A8', '#7A2F7E')),
    drawGlow(720, 590, 640, '#FFC15E', 0.7, 170),
    drawAt(620, 400, 1.3, drawCirrus(random, '#FF9E7A')),
  ],
  land: [
    drawRange(random, createBand(300, 600), '#6A2E7A', '#C2527A', '#E8705E'),
    drawRange(random, createBand(420, 620), '#41226C', '#8E3C74', '#A8446A'),
    drawAt(1260, 626, 0.92, drawVolcano(random)),
    drawHills(
      random,
      createBand(590, 618),
      ['#3A1E62', [0.12, '#7A2F62']],
      '#FF9E5E',
    ),
    drawHills(
      random,
      createBand(620, 634),
      ['#FFE07A', [0.07, '#FF6A2B']],
      '#FFF6C2',
    ),
    drawGlow(860, 630, 820, '#FF8A3D', 0.6, 70),
    scatterItems(random, createBand(626, 654), 22, () =>
      drawAt(0, 0, 0.6, drawRock(random, '#4A2264', '#FFB46B')),
    ),
    drawHills(
      random,
      GROUND_EDGE,
      ['#5E2C6E', [0.4, '#33205F'], '#171244'],
      '#FFB46B',
    ),
    drawGlow(960, 690, 700, '#FF7A45', 0.3, 70),
    drawGroundTexture(random, GROUND, '#3B2468', '#F08A7E'),
    scatterItems(random, GROUND, 13, () => drawLavaCrack(random)),
    drawAt(440, 668, 0.85, drawGeyser(random)),
    drawAt(150, 680, 1.25, drawBasalt(random)),
    drawAt(1540, 684, -0.72, drawBasalt(random)),
    drawAt(1390, 692, 0.5, drawFlameFlower(random)),
    drawAt(330, 700, 0.32, drawCrystalCluster(random, '#6BCBFF')),
    drawMotes(random, createBand(300, 800), 44, '#FF9A3D'),
  ],
  foreground: [
    drawAt(150, 950, 1.2, drawFlameFlower(random)),
    drawAt(40, 1005, 2.3, drawRock(random, '#241858', '#F0785E')),
    drawAt(220, 1015, 1.3, drawRock(random, '#241858', '#F0785E')),
    drawAt(1490, 970, 1.05, drawCrystalCluster(random, '#FF7A33'), -8),
    drawAt(1570, 1020, 2, drawRock(random, '#241858', '#F0785E')),
    drawAt(1400, 1015, 1.2, drawRock(random, '#241858', '#F0785E')),
  ],
});
