import type {PlacedTile, Quarter, TilingDraft} from '../../types/games/tiling';
import type {Message, MessageKey} from '../../types/message';
import {listGridPoints} from '../../utils/vectors';
import {createEmptyDraft, getTileKey, type Mosaic} from './mosaic';
import {placeTiles} from './placements';
import {listCellQuarters, listCells, listTileQuarters} from './quarters';
import {solveTiling} from './solveTiling';

interface TilingStep {
  caption: Message;
  /** The tiles laid so far. */
  draft: TilingDraft;
  /** The regions that the caption refers to. */
  regions: Quarter[][];
}

function getFloorCaptionKey(solution: PlacedTile[], index: number): MessageKey {
  const [firstArea, ...otherAreas] = solution.map(
    tile => listTileQuarters(tile).length,
  );
  if (index === 0 && otherAreas.some(area => area < firstArea)) {
    return 'tiling.steps.first';
  }
  if (index === solution.length - 1) {
    return 'tiling.steps.last';
  }
  const quarters = listTileQuarters(solution[index]);
  const hasDiagonal = quarters.length < 4 * listCells(quarters).length;
  const action = solution[index].turns > 0 ? 'turn' : 'keep';
  return `tiling.steps.${action}.${hasDiagonal ? 'diagonal' : 'square'}`;
}

/** Lists the fixed tile that `tile` repeats, if the mosaic is a pattern. */
function listRepeatedTiles(
  {period, fixedTiles}: Mosaic,
  tile: PlacedTile,
): PlacedTile[] {
  if (!period) {
    return [];
  }
  const getBlockKey = (other: PlacedTile) =>
    getTileKey({
      ...other,
      x: other.x % period.width,
      y: other.y % period.height,
    });
  return fixedTiles
    .filter(other => getBlockKey(other) === getBlockKey(tile))
    .slice(0, 1);
}

export function listTilingSteps(mosaic: Mosaic): TilingStep[] {
  const {tiles, period} = mosaic;
  const solution = solveTiling(mosaic);
  let draft = createEmptyDraft(mosaic);
  const steps: TilingStep[] = period
    ? [
        {
          caption: {key: 'tiling.steps.block'},
          draft,
          regions: [listGridPoints(period).flatMap(listCellQuarters)],
        },
      ]
    : [];

  solution.forEach((tile, index) => {
    const {shape, color, ...placement} = tile;
    const tileIndex = tiles.findIndex(
      (other, otherIndex) =>
        other.shape === shape &&
        other.color === color &&
        !draft.placements[otherIndex],
    );
    draft = placeTiles(draft, [tileIndex], placement);
    steps.push({
      caption: {
        key: period
          ? 'tiling.steps.repeat'
          : getFloorCaptionKey(solution, index),
        values: {color},
      },
      draft,
      regions: [tile, ...listRepeatedTiles(mosaic, tile)].map(listTileQuarters),
    });
  });
  return steps;
}
