import {drawCrystalCluster} from '../props/city';
import {
  drawBasalt,
  drawFlameFlower,
  drawGeyser,
  drawGreatDoor,
  drawLavaCrack,
  drawVolcano,
} from '../props/mountain';
import {drawMoon, drawMotes, drawNebula} from '../props/sky';
import {
  drawGroundTexture,
  drawPeak,
  drawRock,
  scatterItems,
} from '../props/terrain';
import {drawPool} from '../props/valley';
import {drawAt} from '../svg/elements';
import {createRegionBand, type DrawRegion} from './region';

// Starts to the right of the cliff that faces the islands.
const GROUND = {x: 6420, y: 500, width: 1780, height: 500};

export const drawMountainRegion: DrawRegion = random => ({
  skyColors: ['#100F3D', '#272070', '#5E2A7C', '#C84C64', '#FFA84F'],
  sky: [
    drawAt(6650, 140, 0.9, drawNebula(random, '#7C5CF0'), 10),
    drawAt(7600, 170, 1, drawNebula(random, '#F2603C'), -10),
    drawAt(7560, 210, 0.48, drawMoon('#FFD2A8', '#7A2F7E')),
  ],
  distance: [
    [6480, 6680, 7480, 7660, 8120].map(x =>
      drawAt(
        x,
        490,
        random.float(0.75, 1.05),
        drawPeak(random, '#52266F', '#B04A78', '#A8446A'),
      ),
    ),
    drawAt(7090, 492, 0.72, drawVolcano(random)),
  ],
  land: {
    roadColor: '#94466E',
    colors: ['#7A3470', '#462464', '#2C1C58', '#171244'],
    surface: [
      drawGroundTexture(random, GROUND, '#3B2468', '#F08A7E'),
      scatterItems(random, GROUND, 22, () => drawLavaCrack(random)),
      drawAt(
        6980,
        840,
        0.76,
        drawPool(random, ['#FFF0A0', '#FFA02E', '#F2552B']),
      ),
    ],
  },
  scenery: [
    drawAt(6490, 600, 0.7, drawBasalt(random)),
    drawAt(7400, 600, 0.9, drawGeyser(random)),
    drawAt(7530, 570, 0.66, drawGeyser(random)),
    drawAt(7900, 490, 0.86, drawGreatDoor()),
    drawAt(8120, 800, -0.8, drawBasalt(random)),
    drawAt(7880, 880, 0.75, drawFlameFlower(random)),
    drawAt(6880, 800, 0.34, drawCrystalCluster(random, '#6BCBFF')),
    drawAt(6760, 1010, 0.8, drawFlameFlower(random)),
    drawAt(7200, 1015, 0.66, drawCrystalCluster(random, '#FF7A33')),
    [6620, 7060, 7680, 8080].map(x =>
      drawAt(
        x,
        1015,
        random.float(1.1, 1.6),
        drawRock(random, '#241858', '#F0785E'),
      ),
    ),
    drawMotes(random, createRegionBand('mountain', 240, 960), 70, '#FF9A3D'),
  ],
});
