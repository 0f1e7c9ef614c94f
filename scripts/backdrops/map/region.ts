import type {Random} from 'random';
import {
  getStopPosition,
  listRegionUnitIds,
  MAP_SIZE,
  STOP_SPACING,
} from '../../../src/components/adventure/map/trailGeometry';
import {REGION_IDS} from '../../../src/engine/progress/rewards';
import type {Rectangle} from '../../../src/types/geometry';
import type {RegionId} from '../../../src/types/unit';
import type {Markup} from '../svg/elements';

export const HORIZON_Y = 470;

interface Land {
  /** From the horizon to the bottom edge. */
  colors: string[];
  roadColor: string;
  /** What lies flat, under the trail. */
  surface: Markup;
}

/** One region's share of each layer of the map, back to front. */
interface RegionArt {
  /** From the zenith to the horizon. */
  skyColors: string[];
  sky: Markup;
  distance: Markup;
  land?: Land;
  scenery: Markup;
}

export type DrawRegion = (random: Random) => RegionArt;

/** The full width of a region between two heights. */
export function createRegionBand(
  regionId: RegionId,
  top: number,
  bottom: number,
): Rectangle {
  const firstStopX = getStopPosition(listRegionUnitIds(regionId)[0]).x;
  const left = regionId === REGION_IDS[0] ? 0 : firstStopX - STOP_SPACING / 2;
  const right =
    regionId === REGION_IDS.at(-1)
      ? MAP_SIZE.width
      : getStopPosition(regionId).x + STOP_SPACING / 2;
  return {x: left, y: top, width: right - left, height: bottom - top};
}
