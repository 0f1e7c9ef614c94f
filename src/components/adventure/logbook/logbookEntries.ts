import {getUnit} from '../../../config/units';
import {hasCreature, REGION_IDS} from '../../../engine/progress/rewards';
import type {Profile, UnitProgress} from '../../../types/save';
import type {SceneId} from '../../../types/story';
import type {RegionId, UnitId} from '../../../types/unit';

export type TitledSceneId = Exclude<SceneId, `encourage${number}`>;

export function listRegionUnits(
  units: UnitProgress[],
  regionId: RegionId,
): UnitProgress[] {
  return units.filter(unit => getUnit(unit.unitId).regionId === regionId);
}

/** Returns the last of `units` whose creature is earned, or else the first of them. */
export function findFeaturedUnitId(units: UnitProgress[]): UnitId {
  return (units.filter(hasCreature).pop() ?? units[0]).unitId;
}

function hasAnyAttempt(unit: UnitProgress): boolean {
  return unit.attempts + unit.abandonedCount > 0;
}

export function findFurthestRegionId(units: UnitProgress[]): RegionId {
  const {unitId} = units.filter(hasAnyAttempt).pop() ?? units[0];
  return getUnit(unitId).regionId;
}

/** Lists a region's seen scenes in story order. The intro belongs to the first region and the finale to the last. */
export function listSeenScenes(
  regionId: RegionId,
  units: UnitProgress[],
  profile: Pick<Profile, 'introSeen' | 'finaleSeen'>,
): TitledSceneId[] {
  const sceneIds: TitledSceneId[] = [];
  if (profile.introSeen && regionId === REGION_IDS[0]) {
    sceneIds.push('intro');
  }
  for (const unit of listRegionUnits(units, regionId)) {
    if (hasAnyAttempt(unit)) {
      sceneIds.push(`before${unit.unitId}`);
    }
    if (unit.state === 'completed') {
      sceneIds.push(`after${unit.unitId}`);
    }
  }
  if (profile.finaleSeen && regionId === REGION_IDS[REGION_IDS.length - 1]) {
    sceneIds.push('finale');
  }
  return sceneIds;
}
