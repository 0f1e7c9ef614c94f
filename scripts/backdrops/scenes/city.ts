import type {Random} from 'random';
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
  drawCloud,
  drawGradientBand,
  drawMotes,
  drawNebula,
  drawRingedPlanet,
  drawStars,
} from '../props/sky';
import {applyHaze, drawGlow} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createPolygon, type Vertex} from '../svg/paths';
import {createBand, FRAME, type DrawScene} from './scene';

const SQUARE_TOP = 644;
const TILE_COLORS = ['#FFC9A8', '#FF9EC4', '#6B2A8E', '#B87AF0'];

function projectFloorVertex(column: number, row: number): Vertex {
  const scale = 1.2 ** row;
  return [800 + column * 56 * scale, SQUARE_TOP + 110 * (scale - 1)];
}

function drawMosaicFloor(random: Random): Markup {
  return createRange(8).map(row =>
    createRange(30, -15).map(column => {
      const tile = createPolygon([
        projectFloorVertex(column, row),
        projectFloorVertex(column + 1, row),
        projectFloorVertex(column + 1, row + 1),
        projectFloorVertex(column, row + 1),
      ]);
      return [
        drawPath(
          tile,
          chooseItem(random, TILE_COLORS),
          (row + column) % 2 ? 0.2 : 0.05,
        ),
        drawStroke(tile, '#FFD59A', 1 + row * 0.2, 0.16),
      ];
    }),
  );
}

export const drawCity: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#35176B',
      [0.18, '#74248A'],
      [0.35, '#D2509A'],
      [0.48, '#FF9A9A'],
      [0.6, '#FFDC96'],
    ]),
    drawAt(1080, 150, 1.1, drawNebula(random, '#FF7AB8'), 10),
    drawStars(random, createBand(0, 380), 240),
    drawAt(
      560,
      200,
      0.36,
      drawRingedPlanet('#FFD6A0', '#F0709F', '#FFF0D0'),
      -18,
    ),
    drawGlow(800, 520, 520, '#FFE9A8', 0.9, 330),
    drawCircle(800, 530, 104, createGradient(['#FFFDF0', '#FFE08A'])),
    drawAt(1050, 370, 1.2, drawCirrus(random, '#FFE0C0')),
    drawAt(500, 440, 0.8, drawCloud(random, '#FFD0C4', '#F58AA4')),
  ],
  land: [
    drawSkyline(random, createBand(230, 620), '#E274AE', '#FFC6A0'),
    drawSkyline(random, createBand(350, 650), '#BC4FA4', '#F59AA4'),
    applyHaze('#F59AA8', 0.35, [
      drawAt(422, 648, 0.6, drawArcade(14, '#C2559E')),
      drawAt(470, 648, 0.55, drawTower(260, '#B87AF0', 'dome')),
      drawAt(1130, 648, 0.52, drawTower(250, '#F0709F', 'spire')),
      drawAt(190, 648, 0.75, drawTower(420, '#B87AF0', 'spire')),
      drawAt(1440, 648, 0.72, drawTower(400, '#F0709F', 'dome')),
    ]),
    drawGradientBand(createBand(SQUARE_TOP, 1000), [
      '#E681A4',
      [0.35, '#A8458F'],
      '#4E1E72',
    ]),
    drawMosaicFloor(random),
    drawStroke(`M0 ${SQUARE_TOP}H1600`, '#FFE0A8', 4),
    drawGlow(800, 690, 380, '#FFE9A8', 0.55, 110),
    [110, 270, 370, 1230, 1350, 1510].map(x =>
      drawGlow(x, 680, 80, '#4A1580', 0.45, 50),
    ),
    drawAt(130, 330, 1, drawBunting(140, 110)),
    drawAt(1360, 400, 1, drawBunting(150, 20)),
    drawAt(372, 660, 0.7, drawTower(180, '#F59A6B', 'spire')),
    drawAt(105, 670, 1.05, drawTower(340, '#E85C9E', 'dome')),
    drawAt(268, 668, 0.9, drawTower(260, '#A66BEA', 'dome')),
    drawAt(1228, 660, 0.74, drawTower(190, '#A66BEA', 'dome')),
    drawAt(1350, 670, 1.02, drawClockTower()),
    drawAt(1515, 670, 1, drawTower(260, '#F59A6B', 'spire')),
    drawAt(480, 676, 0.62, drawStreetLamp()),
    drawAt(1120, 676, 0.62, drawStreetLamp()),
    drawAt(190, 684, 0.42, drawCrystalCluster(random, '#5EDDE4')),
    drawAt(1432, 686, 0.4, drawCrystalCluster(random, '#FBBF3C')),
    drawMotes(random, createBand(380, 760), 24, '#FFE08A'),
  ],
  foreground: [
    drawAt(80, 1000, 1.45, drawCrystalCluster(random, '#D946B8'), 8),
    drawAt(240, 1015, 0.75, drawCrystalCluster(random, '#8B5CF6'), 10),
    drawAt(1530, 1005, 1.4, drawCrystalCluster(random, '#9B5CF6'), -8),
    drawAt(1375, 1015, 0.7, drawCrystalCluster(random, '#F5A02B'), -10),
  ],
});
