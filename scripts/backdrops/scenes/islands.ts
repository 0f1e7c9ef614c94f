import {createRange} from '../../../src/utils/numbers';
import {chooseItem} from '../../../src/utils/random';
import {drawFoliage} from '../props/forest';
import {
  drawBalloon,
  drawBlossomTree,
  drawFishSchool,
  drawIsland,
  drawWaterfall,
  drawWindmill,
} from '../props/islands';
import {drawFlower, drawGrass, drawLeafFan} from '../props/plants';
import {
  drawCirrus,
  drawCloud,
  drawGradientBand,
  drawNebula,
  drawStars,
} from '../props/sky';
import {
  drawGroundTexture,
  drawHills,
  drawRock,
  scatterItems,
} from '../props/terrain';
import {applyHaze, drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import {createBand, FRAME, GROUND, GROUND_EDGE, type DrawScene} from './scene';

const PETAL_COLORS = ['#FFFFFF', '#FFB3D4', '#FFE08A'];

export const drawIslands: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#172670',
      [0.18, '#2450B0'],
      [0.36, '#4A9BE4'],
      [0.49, '#A8D8F5'],
      [0.58, '#FFDCC0'],
    ]),
    drawAt(620, 110, 1.1, drawNebula(random, '#7C9CFF'), -8),
    drawStars(random, createBand(0, 330), 220),
    drawGlow(760, 570, 620, '#FFF0C0', 1, 240),
    drawAt(980, 400, 1.2, drawCirrus(random, '#FFFFFF')),
    drawAt(110, 300, 0.9, drawCloud(random, '#C4DCFF', '#5A94E0')),
    drawAt(1490, 430, 1.1, drawCloud(random, '#E6ECFF', '#7FB4EC')),
  ],
  land: [
    applyHaze('#9CCBF2', 0.62, [
      drawAt(
        570,
        470,
        0.3,
        drawIsland(random, drawBlossomTree(random, '#F78FC0')),
      ),
      drawAt(1040, 480, 0.36, drawIsland(random, drawWindmill())),
      drawAt(900, 430, 0.14, drawIsland(random)),
      drawAt(60, 470, 0.45, drawIsland(random)),
    ]),
    createRange(7).map(index =>
      drawAt(
        index * 270,
        622,
        0.7 + Math.abs(index - 3) * 0.17,
        drawCloud(random, '#FFEBDD', '#C2BDF0'),
      ),
    ),
    createRange(8).map(index =>
      drawAt(
        index * 240 - 50,
        664,
        0.72 + Math.abs(index - 3.5) * 0.08,
        drawCloud(random, '#FFFFFF', '#9DB8F0'),
      ),
    ),
    drawAt(
      290,
      360,
      0.98,
      drawIsland(random, [
        drawAt(50, 4, 0.9, drawWaterfall()),
        drawAt(-56, 0, 0.85, drawBlossomTree(random, '#F472B6')),
        drawAt(112, 0, 0.4, drawBlossomTree(random, '#FBBF5C')),
      ]),
    ),
    drawAt(
      1340,
      370,
      0.92,
      drawIsland(random, [
        drawAt(-10, 2, 0.92, drawWindmill()),
        drawAt(100, -10, 0.3, drawFoliage(random, '#2C9C7C', '#D4F7A8')),
      ]),
    ),
    drawAt(1150, 300, 0.2, drawIsland(random)),
    drawAt(1040, 210, 0.56, drawBalloon('#F4628E'), 4),
    drawAt(680, 250, 0.72, drawFishSchool()),
    drawHills(
      random,
      GROUND_EDGE,
      ['#8EDB94', [0.35, '#3DAE8A'], '#17607A'],
      '#F4FFC8',
    ),
    drawGlow(780, 690, 640, '#FFF6B0', 0.4, 70),
    drawGroundTexture(random, GROUND, '#3A9E96', '#E4FFC0'),
    drawAt(90, 684, 1.05, drawBlossomTree(random, '#A78BFA')),
    drawAt(1500, 690, -1.1, drawBlossomTree(random, '#F472B6')),
    drawAt(1390, 684, 0.6, drawRock(random, '#8C90D0', '#FFE9D0')),
    drawAt(190, 686, 0.45, drawRock(random, '#8C90D0', '#FFE9D0')),
    scatterItems(random, GROUND, 70, () =>
      drawGrass(random, '#2A9480', '#A8EC9C'),
    ),
    scatterItems(random, GROUND, 30, () =>
      drawAt(
        0,
        0,
        0.62,
        drawFlower('#1F8A74', chooseItem(random, PETAL_COLORS)),
      ),
    ),
  ],
  foreground: [1, -1].map(side =>
    drawAt(800 - side * 800, 1000, side, [
      drawAt(50, 10, 2.3, drawLeafFan(random, '#0E4466', '#35B08E')),
      drawAt(
        150,
        -50,
        2.6,
        drawFlower('#17707A', side > 0 ? '#FF9EC8' : '#FFFFFF'),
        10,
      ),
      drawAt(250, 0, 1.9, drawFlower('#17707A', '#FFD36B'), 16),
      drawAt(130, 0, 1.1, drawFoliage(random, '#11566E', '#4FC79A')),
    ]),
  ),
});
