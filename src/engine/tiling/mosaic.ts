import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import {EXAMPLE_FLOOR, TILING_FLOORS} from '../../config/puzzles/tilingFloors';
import {TILING_PATTERNS} from '../../config/puzzles/tilingPatterns';
import type {
  PlacedTile,
  Quarter,
  TileKind,
  TilingDraft,
  TilingPuzzle,
  TilingPuzzleKey,
} from '../../types/games/tiling';
import type {Size} from '../../types/geometry';
import {createRange} from '../../utils/numbers';
import {listGridPoints} from '../../utils/vectors';
import {listTileQuarters, parseFootprint} from './quarters';

const STACK_LETTERS = 'abcd';

export const TILING_PUZZLES = [
  EXAMPLE_FLOOR,
  ...TILING_FLOORS,
  ...TILING_PATTERNS,
];

/** A parsed puzzle. Its size is that of the grid, in cells. */
export interface Mosaic extends Size {
  puzzle: TilingPuzzle;
  floor: Quarter[];
  /** The tiles of the tray, in the order of `TilingDraft.placements`. */
  tiles: (TileKind & {stackIndex: number})[];
  /** The size of the repeating block, or null for a plain floor. */
  period: Size | null;
  /** The tiles of the pattern that are shown, and those that fall on the floor. */
  fixedTiles: PlacedTile[];
  missingTiles: PlacedTile[];
}

function repeatPattern(
  {stacks}: TilingPuzzle,
  tokenRows: string[][],
  gridSize: Size,
): PlacedTile[] {
  return listGridPoints(gridSize).flatMap(({x, y}) => {
    const tokens = tokenRows[y % tokenRows.length];
    const entries = tokens[x % tokens.length].match(/[a-d]\d/g) ?? [];
    return entries.map(([letter, turns]) => {
      const [shape, color] = stacks[STACK_LETTERS.indexOf(letter)];
      return {shape, color, x, y, turns: Number(turns)};
    });
  });
}

function parsePuzzle(puzzle: TilingPuzzle): Mosaic {
  const {quarters: floor, ...size} = parseFootprint(puzzle.floor);
  const tokenRows = puzzle.pattern?.map(row => row.split(/ +/));
  const patternTiles = tokenRows ? repeatPattern(puzzle, tokenRows, size) : [];
  const isMissing = (tile: PlacedTile) =>
    floor.includes(listTileQuarters(tile)[0]);
  return {
    ...size,
    puzzle,
    floor,
    tiles: puzzle.stacks.flatMap(([shape, color, count], stackIndex) =>
      createRange(count).map(() => ({shape, color, stackIndex})),
    ),
    period: tokenRows
      ? {width: tokenRows[0].length, height: tokenRows.length}
      : null,
    fixedTiles: patternTiles.filter(tile => !isMissing(tile)),
    missingTiles: patternTiles.filter(isMissing),
  };
}

const mosaicCache = new Map<TilingPuzzleKey, Mosaic>();

export function getMosaic(key: TilingPuzzleKey): Mosaic {
  const puzzle = TILING_PUZZLES.find(candidate => candidate.key === key);
  if (!puzzle) {
    throw new Error(`No tiling puzzle has the key "${key}".`);
  }
  const mosaic = mosaicCache.get(key) ?? parsePuzzle(puzzle);
  mosaicCache.set(key, mosaic);
  return mosaic;
}

export function createEmptyDraft({tiles}: Mosaic): TilingDraft {
  return {placements: tiles.map(() => null)};
}

export function listPlacedTiles(
  {tiles}: Mosaic,
  {placements}: TilingDraft,
): PlacedTile[] {
  return tiles.flatMap(({shape, color}, tileIndex) => {
    const placement = placements[tileIndex];
    return placement ? {shape, color, ...placement} : [];
  });
}

/** Equal for tiles that look the same in the same position. */
export function getTileKey({shape, color, x, y, turns}: PlacedTile): string {
  return [shape, color, x, y, turns % TILE_SHAPES[shape].turnPeriod].join();
}
