import {
  getStopPosition,
  listRegionUnitIds,
} from '../../../src/components/adventure/map/trailGeometry';
import {createRange} from '../../../src/utils/numbers';
import {
  drawBalloon,
  drawBlossomTree,
  drawFishSchool,
  drawIsland,
  drawWaterfall,
  drawWindmill,
} from '../props/islands';
import {drawFlower} from '../props/plants';
import {drawCloud, drawNebula} from '../props/sky';
import {applyHaze, drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import type {DrawRegion} from './region';

const ISLAND_POSITIONS = [
  ...listRegionUnitIds('islands'),
  'islands' as const,
].map(getStopPosition);

/** The land ends on both sides of this region, so its sky continues to the bottom edge. */
export const drawIslandsRegion: DrawRegion = random => ({
  skyColors: ['#172670', '#2450B0', '#3F8CDC', '#92CCF4', '#FFE2C8'],
  sky: [
    drawAt(5300, 100, 1.1, drawNebula(random, '#7C9CFF'), -4),
    drawGlow(5300, 450, 600, '#FFF0C0', 0.9, 200),
  ],
  distance: [
    [
      ['#FFEBDD', '#D0C8F2'],
      ['#F2ECFF', '#A4BAF2'],
      ['#C8DAFC', '#7CA2EA'],
      ['#A4C2F8', '#5C86DC'],
    ].map(([lightColor, shadeColor], row) =>
      createRange(8 - row).map(index =>
        drawAt(
          4400 + index * (270 + row * 60) + random.float(-50, 50),
          500 + row * 125 + random.float(-18, 18),
          0.8 + row * 0.12,
          drawCloud(random, lightColor, shadeColor),
        ),
      ),
    ),
    applyHaze('#8CC0F0', 0.55, [
      drawAt(
        5240,
        370,
        0.26,
        drawIsland(random, drawBlossomTree(random, '#F78FC0')),
      ),
      drawAt(5830, 330, 0.34, drawIsland(random, drawWindmill())),
    ]),
  ],
  scenery: [
    ISLAND_POSITIONS.map(({x, y}) =>
      drawAt(
        x,
        y + 30,
        0.76,
        drawIsland(
          random,
          [-128, 124].map(flowerX =>
            drawAt(flowerX, 6, 0.6, drawFlower('#1F8A74', '#FFB3D4')),
          ),
        ),
      ),
    ),
    drawAt(
      4720,
      400,
      0.7,
      drawIsland(random, [
        drawAt(40, 4, 0.8, drawWaterfall()),
        drawAt(-56, 0, 0.9, drawBlossomTree(random, '#F472B6')),
      ]),
    ),
    drawAt(
      5530,
      450,
      0.8,
      drawIsland(random, [
        drawAt(-30, 2, 1, drawWindmill()),
        drawAt(108, 0, 0.46, drawBlossomTree(random, '#FBBF5C')),
      ]),
    ),
    drawAt(5060, 230, 0.78, drawBalloon('#F4628E'), 4),
    drawAt(5960, 220, 0.4, drawBalloon('#F5A02B'), -4),
    drawAt(5140, 810, 0.9, drawFishSchool()),
    drawAt(5900, 830, -0.7, drawFishSchool()),
    createRange(7).map(index =>
      drawAt(
        4310 + index * 345,
        1020,
        random.float(1.05, 1.3),
        drawCloud(random, '#FFFFFF', '#9DB8F0'),
      ),
    ),
  ],
});
