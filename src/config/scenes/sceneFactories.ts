import type {CharacterId} from '../../types/cast';
import type {Atmosphere, Line, Scene, Shot} from '../../types/story';
import type {RegionId, UnitId} from '../../types/unit';
import {getUnit} from '../units';

export const FULL_CAST: CharacterId[] = ['lumi', 'orestis', 'danae'];

/** Moves whoever presents the subject to the right end of the row, next to it. */
function orderCast(lines: Line[]): CharacterId[] {
  const presenter = lines.find(line => line.framing === 'subject')?.speaker;
  return presenter
    ? [...FULL_CAST.filter(id => id !== presenter), presenter]
    : FULL_CAST;
}

function createRegionScene(
  regionId: RegionId,
  shots: Omit<Shot, 'backdropId' | 'cast'>[],
): Scene {
  const cast = orderCast(shots.flatMap(shot => shot.lines));
  return {
    music: regionId,
    shots: shots.map(shot => ({...shot, backdropId: regionId, cast})),
  };
}

export function createBeforeScene(
  unitId: UnitId,
  lines: Line[],
  atmosphere?: Atmosphere,
): Scene {
  return createRegionScene(getUnit(unitId).regionId, [
    {
      subject: {kind: 'obstacle', unitId, isCleared: false},
      atmosphere,
      entering: FULL_CAST,
      lines,
    },
  ]);
}

export function createAfterScene(
  unitId: UnitId,
  lines: Line[],
  {isCrossed = false} = {},
): Scene {
  return createRegionScene(getUnit(unitId).regionId, [
    {subject: {kind: 'obstacle', unitId, isCleared: true, isCrossed}, lines},
  ]);
}

/** The scene after a region's last unit: the cleared obstacle, then the part is fitted to the ship. */
export function createRepairScene(
  unitId: UnitId,
  obstacleLines: Line[],
  repairLines: Line[],
): Scene {
  const {regionId} = getUnit(unitId);
  return createRegionScene(regionId, [
    ...createAfterScene(unitId, obstacleLines).shots,
    {subject: {kind: 'repair', regionId}, lines: repairLines},
  ]);
}

export function createEncouragingScene(
  regionId: RegionId,
  lines: Line[],
): Scene {
  return createRegionScene(regionId, [
    {subject: {kind: 'camp', regionId}, lines},
  ]);
}
