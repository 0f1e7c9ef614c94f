import {MAX_STARS} from '../../config/limits';
import {getUnit, UNITS} from '../../config/units';
import type {UnitProgress} from '../../types/save';
import type {RegionId} from '../../types/unit';
import {sumNumbers} from '../../utils/numbers';

export const REGION_IDS = [...new Set(UNITS.map(unit => unit.regionId))];

export function sumStars(units: UnitProgress[]): number {
  return sumNumbers(units.map(unit => unit.stars));
}

export function countCompleted(units: UnitProgress[]): number {
  return units.filter(unit => unit.state === 'completed').length;
}

/** Each completed region returns one part of the ship. */
export function listCompletedRegions(units: UnitProgress[]): RegionId[] {
  return REGION_IDS.filter(regionId =>
    units.every(
      unit =>
        getUnit(unit.unitId).regionId !== regionId ||
        unit.state === 'completed',
    ),
  );
}

export function hasCreature(unit: UnitProgress): boolean {
  return unit.stars === MAX_STARS;
}
