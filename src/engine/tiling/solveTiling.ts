import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import type {PlacedTile, Quarter, TileKind} from '../../types/games/tiling';
import {createRange} from '../../utils/numbers';
import type {Mosaic} from './mosaic';
import {getFootprint, getQuarterCell, listTileQuarters} from './quarters';

/** Lists the turns of a tile that lie within `gap` and cover its first quarter. */
function listFittingTiles(
  {shape, color}: TileKind,
  gap: Quarter[],
): PlacedTile[] {
  const gapCell = getQuarterCell(gap[0]);
  return createRange(TILE_SHAPES[shape].turnPeriod)
    .map(turns => {
      const firstCell = getQuarterCell(getFootprint(shape, turns).quarters[0]);
      return {
        shape,
        color,
        turns,
        x: gapCell.x - firstCell.x,
        y: gapCell.y - firstCell.y,
      };
    })
    .filter(tile => {
      const quarters = listTileQuarters(tile);
      return (
        quarters[0] === gap[0] &&
        quarters.every(quarter => gap.includes(quarter))
      );
    });
}

/** Backtracking search for an exact cover of `gap`, which is in reading order. */
function coverGap(gap: Quarter[], tiles: Mosaic['tiles']): PlacedTile[] | null {
  if (gap.length === 0) {
    return [];
  }
  const topTiles = tiles.filter(
    (tile, index) => tile.stackIndex !== tiles[index - 1]?.stackIndex,
  );
  for (const tile of topTiles) {
    for (const placedTile of listFittingTiles(tile, gap)) {
      const quarters = listTileQuarters(placedTile);
      const rest = coverGap(
        gap.filter(quarter => !quarters.includes(quarter)),
        tiles.filter(other => other !== tile),
      );
      if (rest) {
        return [placedTile, ...rest];
      }
    }
  }
  return null;
}

/** Returns one right answer, in the order of the worked answer: on a plain floor, the largest tile first. */
export function solveTiling({
  puzzle,
  floor,
  tiles,
  period,
  missingTiles,
}: Mosaic): PlacedTile[] {
  if (period) {
    return missingTiles;
  }
  const solution = coverGap(floor, tiles);
  if (!solution) {
    throw new Error(`Tiling puzzle "${puzzle.key}" has no solution.`);
  }
  return solution.sort(
    (first, second) =>
      listTileQuarters(second).length - listTileQuarters(first).length,
  );
}
