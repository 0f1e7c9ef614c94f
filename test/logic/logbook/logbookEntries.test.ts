import {
  findFeaturedUnitId,
  findFurthestRegionId,
  listSeenScenes,
} from '../../../src/components/adventure/logbook/logbookEntries';
import {REGION_IDS} from '../../../src/engine/progress/rewards';
import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import type {UnitProgress} from '../../../src/types/save';

const NO_CUTSCENES = {introSeen: false, finaleSeen: false};
const BOTH_CUTSCENES = {introSeen: true, finaleSeen: true};
const COMPLETED = {state: 'completed', attempts: 1} as const;

function createUnits(
  overridesByUnitId: Record<number, Partial<UnitProgress>> = {},
): UnitProgress[] {
  return EMPTY_RECORDS.progress.units.map(unit => ({
    ...unit,
    ...overridesByUnitId[unit.unitId],
  }));
}

describe('listSeenScenes', () => {
  test('lists nothing for a new profile', () => {
    const sceneIds = REGION_IDS.flatMap(regionId =>
      listSeenScenes(regionId, createUnits(), NO_CUTSCENES),
    );
    expect(sceneIds).toEqual([]);
  });

  test('puts the intro in the first region and the finale in the last', () => {
    const sceneIds = REGION_IDS.map(regionId =>
      listSeenScenes(regionId, createUnits(), BOTH_CUTSCENES),
    );
    expect(sceneIds).toEqual([['intro'], [], [], [], ['finale']]);
  });

  test.each([{attempts: 1}, {abandonedCount: 1}])(
    'lists only the opening scene of an uncompleted unit with %j',
    progress => {
      expect(
        listSeenScenes('valley', createUnits({1: progress}), NO_CUTSCENES),
      ).toEqual(['before1']);
    },
  );

  test('lists the scenes of one region in story order', () => {
    const units = createUnits({5: COMPLETED, 6: COMPLETED, 7: {attempts: 2}});
    expect(listSeenScenes('forest', units, BOTH_CUTSCENES)).toEqual([
      'before6',
      'after6',
      'before7',
    ]);
  });
});

describe('findFeaturedUnitId', () => {
  test('returns the first unit when no creature is earned', () => {
    expect(findFeaturedUnitId(createUnits({2: {stars: 2}}))).toBe(1);
  });

  test('returns the last unit with three stars', () => {
    expect(
      findFeaturedUnitId(
        createUnits({2: {stars: 3}, 7: {stars: 3}, 8: {stars: 2}}),
      ),
    ).toBe(7);
  });
});

describe('findFurthestRegionId', () => {
  test('returns the first region before any attempt', () => {
    expect(findFurthestRegionId(createUnits())).toBe('valley');
  });

  test('ignores a region that is open but not attempted', () => {
    expect(
      findFurthestRegionId(
        createUnits({9: COMPLETED, 10: {state: 'available'}}),
      ),
    ).toBe('forest');
  });
});
