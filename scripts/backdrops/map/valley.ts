import {drawPlume} from '../props/mountain';
import {
  drawBulbPlant,
  drawGrass,
  drawLeafFan,
  drawSpiralPlant,
} from '../props/plants';
import {
  drawCirrus,
  drawComet,
  drawMoon,
  drawMotes,
  drawNebula,
} from '../props/sky';
import {
  drawGroundTexture,
  drawPeak,
  drawRock,
  scatterItems,
} from '../props/terrain';
import {
  drawHoodoo,
  drawJellyPool,
  drawMesa,
  drawRockArch,
} from '../props/valley';
import {applyHaze, drawRimLit} from '../svg/effects';
import {drawAt, drawEllipse} from '../svg/elements';
import {createCirclePath} from '../svg/paths';
import {createRegionBand, type DrawRegion} from './region';

const GROUND = createRegionBand('valley', 500, 1000);

export const drawValleyRegion: DrawRegion = random => ({
  skyColors: ['#1B1555', '#3B1F86', '#7A32A8', '#D85EAE', '#FFC0A0'],
  sky: [
    drawAt(480, 160, 1, drawNebula(random, '#C45CF0'), -12),
    drawAt(1130, 235, 0.86, drawMoon('#FFE0EE', '#8A45B8')),
    drawAt(1300, 170, 0.32, drawMoon('#A8ECFF', '#4A45B8')),
    drawAt(1520, 160, 0.7, drawComet('#FFD9F5'), -24),
    drawAt(1180, 300, 1, drawCirrus(random, '#FFC2D0')),
  ],
  distance: [
    [60, 300, 560, 800, 1060, 1330, 1600, 1790].map(x =>
      drawAt(
        x,
        490,
        random.float(0.55, 0.95),
        drawPeak(random, '#9A4DB8', '#E08AC8', '#E488B4'),
      ),
    ),
    applyHaze('#B65CB4', 0.45, [
      drawAt(250, 490, 0.62, drawMesa(random)),
      drawAt(1010, 490, -0.56, drawMesa(random)),
      drawAt(1420, 490, 0.75, drawMesa(random)),
    ]),
  ],
  land: {
    roadColor: '#A85CCB',
    colors: ['#9650BC', '#5E2FA0', '#432488', '#261662'],
    surface: [
      drawGroundTexture(random, GROUND, '#5A2E9A', '#F0A0E0'),
      scatterItems(random, GROUND, 50, () =>
        drawGrass(random, '#4A2590', '#C77DE8'),
      ),
      drawEllipse(400, 492, 126, 22, '#C072CC'),
      drawRimLit(
        createCirclePath(400, 490, 110, 15),
        '#7A3FB0',
        '#4A2590',
        0,
        12,
      ),
      drawAt(1184, 830, 0.8, drawJellyPool(random)),
    ],
  },
  scenery: [
    drawAt(335, 420, 0.6, drawPlume(random, '#FFE9F2', '#A850B8', '#FFFFFF')),
    drawAt(90, 540, -0.72, drawHoodoo(random)),
    drawAt(720, 585, 0.74, drawRockArch(random)),
    drawAt(1590, 560, 0.56, drawHoodoo(random)),
    drawAt(1700, 596, 0.84, drawHoodoo(random)),
    drawAt(1780, 590, 0.46, drawSpiralPlant('#4A2590', '#FF8AD0')),
    drawAt(890, 580, 0.44, drawBulbPlant(random, '#35207A', '#5EEAD4')),
    drawAt(50, 600, 0.7, drawRock(random, '#7A3FB0', '#FFB8C8')),
    drawAt(130, 800, 0.85, drawBulbPlant(random, '#2A1866', '#5EEAD4')),
    drawAt(1290, 790, -0.5, drawSpiralPlant('#4A2590', '#FF8AD0')),
    drawAt(1120, 842, 0.42, drawRock(random, '#7A3FB0', '#FFB8C8')),
    drawAt(1230, 836, 0.3, drawRock(random, '#7A3FB0', '#FFB8C8')),
    drawAt(300, 1000, 0.95, drawSpiralPlant('#241560', '#FF7AC8')),
    drawAt(1010, 1010, 0.75, drawBulbPlant(random, '#1E1358', '#FF9AD8')),
    drawAt(1440, 1020, 0.7, drawBulbPlant(random, '#1E1358', '#5EEAD4')),
    [60, 860, 1300].map(x =>
      drawAt(x, 1015, 1.5, drawRock(random, '#33207A', '#C77DE8')),
    ),
    [200, 450, 1130, 1700].map(x =>
      drawAt(
        x,
        1030,
        random.float(0.9, 1.3),
        drawLeafFan(random, '#170F4A', '#8A45D0'),
      ),
    ),
    drawMotes(random, GROUND, 30, '#FFB3EC'),
  ],
});
