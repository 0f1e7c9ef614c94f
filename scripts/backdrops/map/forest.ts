import {createRange} from '../../../src/utils/numbers';
import {
  drawFoliage,
  drawLanternTree,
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
import {drawMotes, drawNebula} from '../props/sky';
import {drawGroundTexture, scatterItems} from '../props/terrain';
import {drawAt} from '../svg/elements';
import {createRegionBand, type DrawRegion} from './region';

const GROUND = createRegionBand('forest', 500, 1000);

export const drawForestRegion: DrawRegion = random => ({
  skyColors: ['#0A1A45', '#0B3A60', '#0F6E7E', '#38B09A', '#C4F5B0'],
  sky: drawAt(2450, 130, 1.1, drawNebula(random, '#2DD4BF'), -6),
  distance: createRange(9).map(index =>
    drawAt(
      1990 + index * 122,
      490,
      random.float(0.26, 0.42),
      drawTreeSilhouette(random, '#238F8A', '#6CD0A0'),
    ),
  ),
  land: {
    roadColor: '#3AA684',
    colors: ['#2BAA86', '#11736C', '#0C525C', '#072C48'],
    surface: [
      drawGroundTexture(random, GROUND, '#0F6466', '#8BF0B8'),
      scatterItems(random, GROUND, 70, () =>
        drawGrass(random, '#0C5A5E', '#5FD68E'),
      ),
      scatterItems(random, GROUND, 18, () =>
        drawAt(0, 0, 0.7, drawFlower('#1B9A7C', '#7DE9FF')),
      ),
    ],
  },
  scenery: [
    [1900, 2080, 2240, 2470, 2790, 3040, 3170].map(x =>
      drawAt(x, 470, 0.5, drawFoliage(random, '#0E7570', '#8BF0A8')),
    ),
    drawAt(1970, 510, 0.52, drawLanternTree(random, '#2F64A8')),
    drawAt(2310, 506, -0.56, drawLanternTree(random)),
    drawAt(2950, 510, 0.58, drawLanternTree(random, '#2E9460')),
    drawAt(2635, 630, 0.66, drawLanternTree(random)),
    drawAt(2490, 590, 0.42, drawMushroom('#7C5CF0', '#8CF5F0'), -6),
    drawAt(2780, 600, 0.4, drawMushroom('#D946A8', '#FDE68A'), 6),
    drawAt(2140, 900, 0.8, drawMushroom('#D946A8', '#FDE68A')),
    drawAt(2240, 910, 0.4, drawMushroom('#F97316', '#FEF08A'), 10),
    drawAt(2030, 900, 0.55, drawBulbPlant(random, '#05303F', '#BEF264')),
    drawAt(3040, 870, -0.6, drawMushroom('#7C5CF0', '#8CF5F0')),
    [1880, 2290, 2860].map(x =>
      [1, -1].map(side =>
        drawAt(x, 1030, side * 0.6, drawFern('#05263C', '#3CC88E'), side * 14),
      ),
    ),
    [2060, 2520, 2700, 3080].map(x =>
      drawAt(
        x,
        1030,
        random.float(0.9, 1.2),
        drawLeafFan(random, '#041E34', '#15937A'),
      ),
    ),
    drawMotes(random, createRegionBand('forest', 300, 960), 70, '#D9F96D'),
  ],
});
