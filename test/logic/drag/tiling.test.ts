import * as v from 'valibot';
import {TILE_SHAPES} from '../../../src/config/puzzles/tileShapes';
import {TILING_FLOORS} from '../../../src/config/puzzles/tilingFloors';
import {TILING_PATTERNS} from '../../../src/config/puzzles/tilingPatterns';
import {
  findHintedTileIndex,
  listHintQuarters,
} from '../../../src/engine/tiling/defects';
import {
  createEmptyDraft,
  getMosaic,
  listPlacedTiles,
  TILING_PUZZLES,
} from '../../../src/engine/tiling/mosaic';
import {
  findPlacementAtCell,
  listPlacements,
  placeTiles,
} from '../../../src/engine/tiling/placements';
import {
  getFootprint,
  listCells,
  listTileQuarters,
  parseFootprint,
} from '../../../src/engine/tiling/quarters';
import {createTilingQuestion} from '../../../src/engine/tiling/tilingGenerators';
import {tilingRules} from '../../../src/engine/tiling/tilingRules';
import {listTilingSteps} from '../../../src/engine/tiling/tilingSteps';
import {
  tilingDraftSchema,
  tilingQuestionSchema,
} from '../../../src/storage/games/tilingSchema';
import type {
  TilingDraft,
  TilingPuzzleKey,
} from '../../../src/types/games/tiling';
import {listMistakeIds} from '../support/markings';

const KEYS = TILING_PUZZLES.map(({key}) => key);

function markDraft(key: TilingPuzzleKey, draft: TilingDraft) {
  return tilingRules.markDraft(
    createTilingQuestion(getMosaic(key).puzzle),
    draft,
  );
}

/** Each placement is [x, y, turns], by tile index. */
function createDraft(
  key: TilingPuzzleKey,
  placements: Record<number, [number, number, number]>,
): TilingDraft {
  return Object.entries(placements).reduce(
    (draft, [tileIndex, [x, y, turns]]) =>
      placeTiles(draft, [Number(tileIndex)], {x, y, turns}),
    createEmptyDraft(getMosaic(key)),
  );
}

function getSolvedDraft(key: TilingPuzzleKey): TilingDraft {
  const steps = listTilingSteps(getMosaic(key));
  return steps[steps.length - 1].draft;
}

describe('puzzle tables', () => {
  test('rounds draw on at least 24 puzzles', () => {
    expect(
      new Set([...TILING_FLOORS, ...TILING_PATTERNS].map(({key}) => key)).size,
    ).toBeGreaterThanOrEqual(24);
  });

  test('floors and patterns both span the five levels', () => {
    const levelCounts = [TILING_FLOORS, TILING_PATTERNS].map(
      puzzles => new Set(puzzles.map(({level}) => level)).size,
    );
    expect(levelCounts).toEqual([5, 5]);
  });

  test('every grid fits 6 × 4 or 5 × 5 cells', () => {
    const oversized = KEYS.map(getMosaic).filter(
      ({width, height}) => width > 6 || height > 5 || width + height > 10,
    );
    expect(oversized).toEqual([]);
  });

  test('every shape is used', () => {
    const shapes = TILING_PUZZLES.flatMap(({stacks}) =>
      stacks.map(([shape]) => shape),
    );
    expect(new Set(shapes)).toEqual(new Set(Object.keys(TILE_SHAPES)));
  });

  test.each(TILING_PATTERNS)(
    '$key shows a copy of every missing tile',
    ({key}) => {
      const regionCounts = listTilingSteps(getMosaic(key))
        .slice(1)
        .map(({regions}) => regions.length);
      expect(new Set(regionCounts)).toEqual(new Set([2]));
    },
  );
});

describe.each(KEYS)('puzzle %s', key => {
  const mosaic = getMosaic(key);

  test('taps solve it in at most eight moves', () => {
    let draft = createEmptyDraft(mosaic);
    getSolvedDraft(key).placements.forEach((placement, tileIndex) => {
      if (placement) {
        const [firstCell] = listCells(
          listTileQuarters({...mosaic.tiles[tileIndex], ...placement}),
        );
        const tap = {...firstCell, turns: placement.turns};
        draft = placeTiles(
          draft,
          [tileIndex],
          findPlacementAtCell(mosaic, draft, tileIndex, tap) ?? null,
        );
      }
    });
    expect(markDraft(key, draft).verdict).toBe('right');
    expect(listPlacedTiles(mosaic, draft).length).toBeLessThanOrEqual(8);
  });

  test('every step before the last is unfinished', () => {
    const verdicts = listTilingSteps(mosaic)
      .slice(0, -1)
      .map(({draft}) => markDraft(key, draft).verdict);
    expect(new Set(verdicts)).toEqual(new Set(['unfinished']));
  });

  test('its question and answer survive storage', () => {
    const record = [createTilingQuestion(mosaic.puzzle), getSolvedDraft(key)];
    expect(
      v.parse(
        v.tuple([tilingQuestionSchema, tilingDraftSchema]),
        JSON.parse(JSON.stringify(record)),
      ),
    ).toEqual(record);
  });
});

describe('placing', () => {
  test('a turn is a clockwise quarter turn', () => {
    expect(getFootprint('largeTriangle', 1)).toEqual(
      parseFootprint(['■◤', '◤·']),
    );
  });

  test('a tile cannot lie on another', () => {
    const draft = createDraft('gem', {0: [1, 0, 0]});
    expect(listPlacements(getMosaic('gem'), draft, 1, 0)).not.toContainEqual({
      x: 1,
      y: 0,
      turns: 0,
    });
  });

  test('a tap on a covered half cell lays nothing outside the floor', () => {
    const draft = createDraft('gem', {6: [0, 0, 3]});
    expect(
      findPlacementAtCell(getMosaic('gem'), draft, 7, {x: 0, y: 0, turns: 1}),
    ).toBeUndefined();
  });

  test('a tile cannot lie on the fixed part of a pattern', () => {
    const placements = listPlacements(
      getMosaic('meander'),
      createDraft('meander', {}),
      0,
      0,
    );
    expect(placements.map(({x}) => x)).toEqual([4, 4, 4]);
  });
});

describe('marking', () => {
  test('both tilings of the arrow are right', () => {
    const drafts = [
      createDraft('arrow', {
        0: [0, 1, 0],
        1: [1, 1, 2],
        2: [3, 0, 0],
        3: [3, 2, 1],
      }),
      createDraft('arrow', {
        0: [0, 1, 1],
        1: [1, 1, 3],
        2: [3, 2, 1],
        3: [3, 0, 0],
      }),
    ];
    expect(drafts.map(draft => markDraft('arrow', draft).verdict)).toEqual([
      'right',
      'right',
    ]);
  });

  test('a plain square continues a pattern at any turn', () => {
    const draft = createDraft('meander', {
      0: [4, 0, 0],
      1: [4, 2, 0],
      2: [4, 1, 3],
    });
    expect(markDraft('meander', draft).verdict).toBe('right');
  });

  test('a tile across the edge is wrong once the tray is empty', () => {
    const draft = createDraft('house', {
      0: [0, 0, 2],
      1: [2, 0, 0],
      2: [1, 2, 0],
    });
    expect(markDraft('house', draft)).toMatchObject({
      hintKey: 'hints.tiling.overhang',
      mistakeIds: [],
    });
  });

  test('a gap that no remaining tile can enter is wrong', () => {
    const draft = createDraft('courtyard', {
      0: [0, 0, 0],
      1: [0, 2, 2],
      2: [2, 0, 1],
    });
    expect(markDraft('courtyard', draft)).toMatchObject({
      hintKey: 'hints.tiling.gap',
    });
  });

  test('a covered floor with a wrong colour breaks the pattern', () => {
    const draft = createDraft('meander', {
      0: [4, 0, 0],
      1: [4, 2, 0],
      3: [4, 1, 0],
    });
    expect(markDraft('meander', draft)).toMatchObject({
      hintKey: 'hints.tiling.pattern',
      mistakeIds: [],
    });
  });
});

describe('the hint for an overhang', () => {
  const mosaic = getMosaic('house');
  const solvedDraft = getSolvedDraft('house');
  const draft = placeTiles(solvedDraft, [0], {x: 0, y: 0, turns: 2});
  const marking = markDraft('house', draft);

  test('refers to the tile across the edge', () => {
    expect(findHintedTileIndex(mosaic, draft, marking)).toBe(0);
  });

  test('refers to no tile once that tile is corrected', () => {
    expect(findHintedTileIndex(mosaic, solvedDraft, marking)).toBeUndefined();
  });

  test('highlights nothing once that tile is lifted', () => {
    expect(listHintQuarters(mosaic, draft, marking)).not.toEqual([]);
    expect(
      listHintQuarters(mosaic, placeTiles(draft, [0], null), marking),
    ).toEqual([]);
  });
});

test.each([
  ['house', true],
  ['star', false],
] as const)(
  'the worked answer of %s mentions tile size: %s',
  (key, expected) => {
    const [{caption}] = listTilingSteps(getMosaic(key));
    expect(caption.key === 'tiling.steps.first').toBe(expected);
  },
);

describe('diagnosis', () => {
  test.each([
    [
      'gem',
      createDraft('gem', {
        0: [0, 0, 0],
        1: [1, 0, 0],
        2: [2, 0, 0],
        3: [0, 1, 0],
        4: [1, 1, 0],
        5: [2, 1, 0],
      }),
    ],
    [
      'mushroom',
      createDraft('mushroom', {4: [0, 0, 0], 5: [2, 0, 0], 6: [1, 2, 0]}),
    ],
  ] as const)(
    'whole squares on the half cells of the %s are tile-half-as-whole',
    (key, draft) => {
      expect(listMistakeIds(markDraft(key, draft))).toEqual([
        'tile-half-as-whole',
      ]);
    },
  );

  test.each(['rings', 'garland', 'flowers', 'frieze'] as const)(
    'unturned tiles in %s are tile-not-turned',
    key => {
      const placements = getSolvedDraft(key).placements.map(
        placement => placement && {...placement, turns: 0},
      );
      expect(listMistakeIds(markDraft(key, {placements}))).toEqual([
        'tile-not-turned',
      ]);
    },
  );
});
