import {
  drawFoliage,
  drawLanternTree,
  drawLanternVine,
  drawLightShaft,
  drawTreeSilhouette,
} from '../props/forest';
import {
  drawBulbPlant,
  drawFern,
  drawFlower,
  drawGrass,
  drawLeafFan,
  drawMushroom,
} from '../props/plants';
import {
  drawGradientBand,
  drawMoon,
  drawMotes,
  drawNebula,
  drawStars,
} from '../props/sky';
import {drawGroundTexture, drawHills, scatterItems} from '../props/terrain';
import {applyBlur, applyHaze, drawGlow} from '../svg/effects';
import {drawAt} from '../svg/elements';
import {createBand, FRAME, GROUND, GROUND_EDGE, type DrawScene} from './scene';

export const drawForest: DrawScene = random => ({
  sky: [
    drawGradientBand(FRAME, [
      '#0A1A45',
      [0.2, '#0B3F62'],
      [0.4, '#12888A'],
      [0.57, '#9BEBA8'],
    ]),
    drawAt(820, 190, 1.15, drawNebula(random, '#2DD4BF'), -12),
    drawStars(random, createBand(0, 460), 300),
    drawAt(960, 210, 0.42, drawMoon('#E4FFD6', '#1A8A8A')),
    drawGlow(800, 560, 560, '#E9FFB0', 0.75, 230),
  ],
  land: [
    [40, 200, 370, 520, 650, 760, 880, 990, 1110, 1260, 1420, 1570].map(x =>
      drawAt(
        x,
        610,
        (0.2 + Math.abs(x - 810) / 2100) * random.float(0.85, 1.1),
        drawTreeSilhouette(random, '#45B79C', '#92E4AA'),
      ),
    ),
    drawHills(
      random,
      createBand(578, 610),
      ['#4FC09A', [0.15, '#7AD9A4']],
      '#D0FAB8',
    ),
    [90, 300, 500, 1130, 1320, 1520].map(x =>
      drawAt(
        x,
        630,
        0.28 + Math.abs(x - 810) / 1500,
        drawTreeSilhouette(random, '#157A7C', '#36A890'),
      ),
    ),
    drawHills(
      random,
      createBand(606, 634),
      ['#1F9484', [0.15, '#35AC8E']],
      '#A5F0B0',
    ),
    applyBlur(
      6,
      [640, 830, 1040].map(x => drawAt(x, 0, 1, drawLightShaft('#E4FFC0'), 12)),
    ),
    applyHaze('#2FA58E', 0.35, [
      drawAt(570, 644, 0.36, drawMushroom('#8B5CF6', '#A5F3FC')),
      drawAt(1060, 644, -0.44, drawMushroom('#EC4899', '#FEF08A')),
      [30, 230, 420, 1200, 1390, 1580].map(x =>
        drawAt(x, 630, 0.75, drawFoliage(random, '#0C6468', '#7BE4A0')),
      ),
    ]),
    drawHills(
      random,
      GROUND_EDGE,
      ['#1A937C', '#0E5F62', '#08304A'],
      '#B5F58A',
    ),
    drawGlow(800, 710, 620, '#BEF264', 0.35, 85),
    drawGroundTexture(random, GROUND, '#0F6466', '#8BF0B8'),
    drawAt(130, 690, 1.2, drawLanternTree(random)),
    drawAt(1490, 686, -1.14, drawLanternTree(random)),
    scatterItems(random, GROUND, 60, () =>
      drawGrass(random, '#0C5A5E', '#5FD68E'),
    ),
    scatterItems(random, GROUND, 12, () =>
      drawAt(0, 0, 0.7, drawFlower('#1B9A7C', '#7DE9FF')),
    ),
    drawAt(1310, 684, -0.82, drawMushroom('#D946A8', '#FDE68A')),
    drawAt(1215, 690, 0.36, drawMushroom('#F97316', '#FEF08A'), -8),
    drawAt(300, 690, 0.55, drawMushroom('#7C5CF0', '#8CF5F0'), 6),
    drawAt(372, 694, 0.27, drawMushroom('#7C5CF0', '#8CF5F0'), 12),
    drawMotes(random, createBand(330, 780), 50, '#D9F96D'),
  ],
  foreground: [
    drawAt(250, 20, 1.1, drawLanternVine(150, '#FDE047')),
    drawAt(1380, 20, 1.1, drawLanternVine(180, '#FDE047')),
    [
      [20, 40],
      [230, -10],
      [1380, -14],
      [1590, 40],
    ].map(([x, y]) =>
      drawAt(x, y, 1.4, drawFoliage(random, '#073B4C', '#1FA58A'), 180),
    ),
    drawAt(10, 1010, 1.35, drawFern('#05263C', '#22B58E'), -6),
    drawAt(150, 985, 0.72, drawMushroom('#D946A8', '#FBCFE8'), 8),
    drawAt(90, 1030, 1.6, drawLeafFan(random, '#041E34', '#15937A')),
    drawAt(200, 1040, 0.8, drawFern('#05263C', '#4FD08A'), 24),
    drawAt(1600, 1010, -1.3, drawFern('#05263C', '#22B58E'), 4),
    drawAt(1450, 990, 1.1, drawBulbPlant(random, '#05303F', '#BEF264')),
    drawAt(1530, 1040, 1.7, drawLeafFan(random, '#041E34', '#15937A')),
  ],
});
