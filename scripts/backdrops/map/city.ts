import {createRange} from '../../../src/utils/numbers';
import {chooseItem} from '../../../src/utils/random';
import {
  drawArcade,
  drawBunting,
  drawClockTower,
  drawCrystalCluster,
  drawSkyline,
  drawStreetLamp,
  drawTower,
} from '../props/city';
import {
  drawCirrus,
  drawMotes,
  drawNebula,
  drawRingedPlanet,
} from '../props/sky';
import {applyHaze, drawGlow} from '../svg/effects';
import {drawAt, drawCircle, drawPath} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createRegionBand, type DrawRegion} from './region';

const GROUND = createRegionBand('city', 480, 1000);
const TILE_COLORS = ['#FFD9A8', '#FFB0D0', '#D0A0FF'];
const TILE_COLUMN_COUNT = 14;

export const drawCityRegion: DrawRegion = random => ({
  skyColors: ['#35176B', '#74248A', '#C84A98', '#FF949A', '#FFDC96'],
  sky: [
    drawAt(3950, 130, 1, drawNebula(random, '#FF7AB8'), 8),
    drawAt(
      4230,
      190,
      0.36,
      drawRingedPlanet('#FFD6A0', '#F0709F', '#FFF0D0'),
      -18,
    ),
    drawGlow(4020, 370, 380, '#FFE9A8', 0.9, 260),
    drawCircle(4020, 370, 84, createGradient(['#FFFDF0', '#FFE08A'])),
    drawAt(4130, 290, 0.9, drawCirrus(random, '#FFE0C0')),
  ],
  distance: [
    drawSkyline(
      random,
      {x: 3330, y: 220, width: 1060, height: 250},
      '#D468AC',
      '#FAB0A0',
    ),
    applyHaze(
      '#F59AA8',
      0.25,
      drawAt(3780, 486, 0.62, drawArcade(10, '#C2559E')),
    ),
  ],
  land: {
    roadColor: '#E8946E',
    colors: ['#EE8CA8', '#BC4F96', '#8A3686', '#4E1E72'],
    // The paving thins out towards the forest.
    surface: createRange(13).map(row =>
      createRange(TILE_COLUMN_COUNT).map(column =>
        drawPath(
          `M${GROUND.x + column * 100} ${GROUND.y + row * 44}l50-22 50 22-50 22Z`,
          chooseItem(random, TILE_COLORS),
          Math.min(0.2, column * 0.06),
        ),
      ),
    ),
  },
  scenery: [
    drawAt(3290, 520, 0.5, drawCrystalCluster(random, '#5EDDE4')),
    drawAt(3490, 385, 1, drawBunting(220, 10)),
    drawAt(3410, 540, 0.56, drawTower(190, '#F59A6B', 'spire')),
    drawAt(3790, 540, 0.56, drawTower(190, '#F0709F', 'spire')),
    drawAt(3492, 578, 0.72, drawTower(270, '#A66BEA', 'dome')),
    drawAt(3708, 578, 0.72, drawTower(260, '#E85C9E', 'dome')),
    drawAt(3600, 618, 0.78, drawClockTower()),
    drawAt(4290, 520, 0.62, drawTower(260, '#A66BEA', 'spire')),
    drawAt(4380, 560, 0.66, drawTower(190, '#F59A6B', 'dome')),
    drawAt(4460, 620, 0.4, drawCrystalCluster(random, '#FBBF3C')),
    [4020, 4150].map(x => drawAt(x, 850, 0.58, drawStreetLamp())),
    drawAt(3210, 900, 0.7, drawCrystalCluster(random, '#5EDDE4')),
    drawAt(3360, 1015, 0.72, drawCrystalCluster(random, '#D946B8')),
    drawAt(3640, 1025, 0.5, drawCrystalCluster(random, '#F5A02B')),
    drawAt(3900, 1015, 0.8, drawCrystalCluster(random, '#9B5CF6')),
    drawMotes(random, createRegionBand('city', 300, 960), 36, '#FFE08A'),
  ],
});
