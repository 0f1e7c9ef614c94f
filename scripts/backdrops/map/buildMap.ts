import {Random} from 'random';
import sharp from 'sharp';
import {
  MAP_SIZE,
  MAP_TILE_WIDTH,
} from '../../../src/components/adventure/map/trailGeometry';
import {REGION_IDS} from '../../../src/engine/progress/rewards';
import type {RegionId} from '../../../src/types/unit';
import {createRange} from '../../../src/utils/numbers';
import {rasterizeMarkup, writeWebp} from '../output';
import {drawGradientBand, drawStars} from '../props/sky';
import {darkenColor, mixColors} from '../svg/colors';
import {applyClip, applyMask} from '../svg/effects';
import {drawAt, drawPath, drawStroke, type Markup} from '../svg/elements';
import {drawCityRegion} from './city';
import {drawForestRegion} from './forest';
import {drawIslandsRegion} from './islands';
import {drawMountainRegion} from './mountain';
import {createRegionBand, HORIZON_Y, type DrawRegion} from './region';
import {drawRoad, drawTrail} from './trail';
import {drawValleyRegion} from './valley';

/** The eight tiles of 1152 × 1125 decode to 41 MB together. */
const PIXELS_PER_UNIT = 1.125;
const FRAME = {x: 0, y: 0, ...MAP_SIZE};

const DRAW_BY_REGION: Record<RegionId, DrawRegion> = {
  valley: drawValleyRegion,
  forest: drawForestRegion,
  city: drawCityRegion,
  islands: drawIslandsRegion,
  mountain: drawMountainRegion,
};

/** The two land masses, west and east of the floating islands. */
const LAND_OUTLINE = [
  'M-20 468Q300 452 620 470T1300 468T2000 470T2700 468T3400 470T4100 474L4380 478Q4450 486 4440 520Q4520 560 4500 610Q4540 660 4506 710Q4530 790 4450 820Q4420 870 4330 876Q4290 930 4200 940L4120 1010H-20Z',
  'M8220 470Q7700 458 7200 476T6290 478Q6210 490 6214 530Q6150 560 6166 620Q6130 690 6180 740Q6170 820 6270 850Q6300 910 6400 930L6480 1010H8220Z',
].join('');

interface RegionGradient {
  regionId: RegionId;
  colors: string[];
}

/** Paints each region's gradient between two heights, cross-fading over `fadeWidth`. */
function drawBlendedBands(
  gradients: RegionGradient[],
  top: number,
  bottom: number,
  fadeWidth: number,
): Markup {
  return gradients.map(({regionId, colors}, index) => {
    const region = createRegionBand(regionId, top, bottom);
    const area = {
      ...region,
      x: region.x - fadeWidth / 2,
      width: region.width + fadeWidth,
    };
    const band = drawGradientBand(area, colors);
    const fadeIn = drawGradientBand(
      area,
      ['#FFFFFF00', [fadeWidth / area.width, '#FFFFFF']],
      'right',
    );
    const hasWestNeighbour =
      index > 0 &&
      gradients[index - 1].regionId ===
        REGION_IDS[REGION_IDS.indexOf(regionId) - 1];
    return hasWestNeighbour ? applyMask(fadeIn, band) : band;
  });
}

function drawGroundBands(gradients: RegionGradient[]): Markup {
  return drawBlendedBands(gradients, HORIZON_Y - 30, FRAME.height, 300);
}

function drawCliffs(): Markup {
  return createRange(8, 1)
    .reverse()
    .map(stratum =>
      drawAt(
        0,
        stratum * 18,
        1,
        drawPath(
          LAND_OUTLINE,
          mixColors(
            stratum % 2 ? '#3A1C66' : '#4C2678',
            '#5C66C0',
            stratum / 12,
          ),
        ),
      ),
    );
}

function drawMap(): Markup {
  const regions = REGION_IDS.map(regionId => ({
    regionId,
    ...DRAW_BY_REGION[regionId](new Random(`map-${regionId}`)),
  }));
  const skies = regions.map(({regionId, skyColors}) => ({
    regionId,
    colors: skyColors,
  }));
  const lands = regions.flatMap(({regionId, land}) =>
    land ? [{regionId, ...land}] : [],
  );
  const roads = lands.map(({regionId, roadColor}) => ({
    regionId,
    colors: [roadColor, darkenColor(roadColor, 0.3)],
  }));
  return [
    drawGradientBand(
      {...FRAME, y: HORIZON_Y, height: FRAME.height - HORIZON_Y},
      ['#FFE2C8', [0.1, '#C4C4F2'], '#6C98E6', '#3558B8'],
    ),
    drawBlendedBands(skies, 0, HORIZON_Y + 16, 560),
    drawStars(new Random('map-stars'), {...FRAME, height: 360}, 1300),
    regions.map(region => region.sky),
    regions.map(region => region.distance),
    drawCliffs(),
    applyClip(LAND_OUTLINE, [
      drawGroundBands(lands),
      drawStroke(LAND_OUTLINE, '#FFD0B8', 5, 0.4),
      lands.map(land => land.surface),
      drawRoad(new Random('map-road'), drawGroundBands(roads)),
    ]),
    regions.map(region => region.scenery),
    drawTrail(),
  ];
}

/** Writes the map as tiles, cut from one picture so that they join exactly. */
export async function buildMap() {
  const picture = await rasterizeMarkup(FRAME, PIXELS_PER_UNIT, drawMap());
  const width = MAP_TILE_WIDTH * PIXELS_PER_UNIT;
  const height = FRAME.height * PIXELS_PER_UNIT;
  for (const index of createRange(FRAME.width / MAP_TILE_WIDTH)) {
    await writeWebp(
      sharp(picture).extract({left: index * width, top: 0, width, height}),
      `map_${index + 1}`,
    );
  }
}
