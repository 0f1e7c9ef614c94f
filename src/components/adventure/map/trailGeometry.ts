// Coordinates are in art units. scripts/backdrops paints the trail from them,
// so run `npm run backdrops -- map` after a change.
import {UNITS} from '../../../config/units';
import {REGION_IDS} from '../../../engine/progress/rewards';
import type {Point, Size} from '../../../types/geometry';
import type {RegionId, UnitId} from '../../../types/unit';

/** A region's own stop follows its units and holds its ship part. */
export type StopId = UnitId | RegionId | 'finale';

export const MAP_TILE_WIDTH = 1024;

export const MAP_SIZE: Size = {width: 8 * MAP_TILE_WIDTH, height: 1000};

export const STOP_SPACING = 268;

const FIRST_STOP_X = 380;
const TRAIL_CENTER_Y = 660;
const TRAIL_AMPLITUDE = 105;
const TRAIL_PERIOD = 3.6 * STOP_SPACING;
const FIRST_TROUGH_X = FIRST_STOP_X + 1.2 * STOP_SPACING;

export const TRAIL_BOTTOM_Y = TRAIL_CENTER_Y + TRAIL_AMPLITUDE;

export function listRegionUnitIds(regionId: RegionId): UnitId[] {
  return UNITS.filter(unit => unit.regionId === regionId).map(unit => unit.id);
}

export const STOP_IDS: StopId[] = [
  ...REGION_IDS.flatMap(regionId => [...listRegionUnitIds(regionId), regionId]),
  'finale',
];

export function getTrailY(x: number): number {
  'worklet';
  const phase = (2 * Math.PI * (x - FIRST_TROUGH_X)) / TRAIL_PERIOD;
  return TRAIL_CENTER_Y + TRAIL_AMPLITUDE * Math.cos(phase);
}

export function getStopPosition(stopId: StopId): Point {
  const x = FIRST_STOP_X + STOP_IDS.indexOf(stopId) * STOP_SPACING;
  return {x, y: getTrailY(x)};
}

/** A region's name stands over the trough nearest its middle, where a low screen has room. */
export function getRegionNameX(regionId: RegionId): number {
  const unitIds = listRegionUnitIds(regionId);
  const middleX =
    getStopPosition(unitIds[0]).x + ((unitIds.length - 1) * STOP_SPACING) / 2;
  return (
    FIRST_TROUGH_X +
    Math.round((middleX - FIRST_TROUGH_X) / TRAIL_PERIOD) * TRAIL_PERIOD
  );
}
