import {drawClockTower, drawCrystalCluster, drawTower} from '../props/city';
import {drawLanternTree} from '../props/forest';
import {drawIsland, drawWindmill} from '../props/islands';
import {drawVolcano} from '../props/mountain';
import {
  drawBulbPlant,
  drawFern,
  drawGrass,
  drawLeafFan,
  drawMushroom,
  drawSpiralPlant,
} from '../props/plants';
import {
  drawComet,
  drawGradientBand,
  drawMoon,
  drawMotes,
  drawNebula,
  drawRingedPlanet,
  drawStars,
} from '../props/sky';
import {
  drawGroundTexture,
  drawHills,
  drawRange,
  scatterItems,
} from '../props/terrain';
import {applyHaze, drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import {createBand, FRAME, GROUND, GROUND_EDGE, type DrawScene} from './scene';

/** Zephyra by night, with the landmarks of the journey on the horizon. */
export const drawMenu: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#131145',
      [0.25, '#2A2478'],
      [0.46, '#55269A'],
      [0.6, '#B04CB4'],
    ]),
    drawAt(260, 260, 1.15, drawNebula(random, '#D04CD8'), -26),
    drawAt(1330, 230, 1.1, drawNebula(random, '#3B9CF8'), 20),
    drawStars(random, createBand(0, 580), 480, 0.7),
    drawGlow(800, 610, 760, '#FF9AD0', 0.55, 150),
    drawAt(
      1330,
      222,
      0.74,
      drawRingedPlanet('#FFB877', '#EC5C99', '#FFE3B0'),
      -18,
    ),
    drawAt(190, 215, 0.5, drawMoon('#FFE0EE', '#7A3FB8')),
    drawAt(292, 160, 0.19, drawMoon('#A8ECFF', '#4A45B8')),
    drawAt(1080, 110, 0.7, drawComet('#BFE6FF'), -22),
  ],
  land: [
    drawRange(random, createBand(410, 615), '#4A2E9E', '#8A5CD0', '#9044B0'),
    applyHaze('#6A38A8', 0.36, [
      drawAt(1450, 616, 0.34, drawVolcano(random)),
      drawAt(1210, 480, 0.27, drawIsland(random, drawWindmill())),
      drawAt(1125, 520, 0.13, drawIsland(random)),
      drawAt(350, 616, 0.3, drawTower(260, '#A66BEA', 'dome')),
      drawAt(432, 616, 0.28, drawTower(190, '#F59A6B', 'dome')),
      drawAt(392, 618, 0.34, drawClockTower()),
    ]),
    drawHills(
      random,
      createBand(586, 626),
      ['#43288F', [0.15, '#6234A4']],
      '#C98AE8',
    ),
    drawHills(
      random,
      GROUND_EDGE,
      ['#3F2C96', '#2A2072', '#17144A'],
      '#A98AF5',
    ),
    drawGroundTexture(random, GROUND, '#30247E', '#A08AF5'),
    applyHaze('#312E81', 0.22, drawAt(120, 672, 0.52, drawLanternTree(random))),
    scatterItems(random, GROUND, 36, () =>
      drawGrass(random, '#281F70', '#7A66DC'),
    ),
    drawAt(240, 680, 0.3, drawMushroom('#D946A8', '#FDE68A')),
    drawAt(1500, 684, 0.46, drawCrystalCluster(random, '#5EC8F4')),
    drawMotes(random, createBand(580, 860), 22, '#C4B5FD'),
  ],
  foreground: [
    drawAt(0, 1010, 1.2, drawFern('#120E42', '#5B4AD0'), -6),
    drawAt(140, 975, 1.15, drawBulbPlant(random, '#17124E', '#5EEAD4')),
    drawAt(265, 1000, 0.46, drawMushroom('#D946A8', '#FBCFE8'), 8),
    drawAt(80, 1035, 1.5, drawLeafFan(random, '#100C3C', '#5B3FC0')),
    drawAt(1490, 975, -1.25, drawSpiralPlant('#1B1456', '#FF7AC8')),
    drawAt(1380, 1005, 0.66, drawCrystalCluster(random, '#9B6CF6'), -6),
    drawAt(1530, 1035, 1.7, drawLeafFan(random, '#100C3C', '#5B3FC0')),
  ],
});
