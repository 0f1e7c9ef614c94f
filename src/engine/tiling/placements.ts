import type {Placement, Quarter, TilingDraft} from '../../types/games/tiling';
import {createRange} from '../../utils/numbers';
import {listGridPoints} from '../../utils/vectors';
import {listPlacedTiles, type Mosaic} from './mosaic';
import {getFootprint, listCellQuarters, listTileQuarters} from './quarters';

/** Gives each tile of `tileIndices` the placement; null returns them to the tray. */
export function placeTiles(
  {placements}: TilingDraft,
  tileIndices: number[],
  placement: Placement | null,
): TilingDraft {
  return {
    placements: placements.map((current, tileIndex) =>
      tileIndices.includes(tileIndex) ? placement : current,
    ),
  };
}

/** Lists the tiles of a stack that are still in the tray. The first is the top one. */
export function listTrayTileIndices(
  {tiles}: Mosaic,
  {placements}: TilingDraft,
  stackIndex: number,
): number[] {
  return createRange(tiles.length).filter(
    tileIndex =>
      tiles[tileIndex].stackIndex === stackIndex && !placements[tileIndex],
  );
}

export function listTileIndicesInQuarters(
  {tiles}: Mosaic,
  {placements}: TilingDraft,
  quarters: Quarter[],
): number[] {
  return createRange(tiles.length).filter(tileIndex => {
    const placement = placements[tileIndex];
    return (
      placement &&
      listTileQuarters({...tiles[tileIndex], ...placement}).some(quarter =>
        quarters.includes(quarter),
      )
    );
  });
}

/**
 * Lists where a tile can lie: on the grid, on no other tile, and at least
 * partly on the floor. It may cross the floor's edge, since a board that
 * refused that would do the fitting for the child.
 */
export function listPlacements(
  mosaic: Mosaic,
  draft: TilingDraft,
  tileIndex: number,
  turns: number,
): Placement[] {
  const {shape} = mosaic.tiles[tileIndex];
  const {width, height} = getFootprint(shape, turns);
  const otherTiles = listPlacedTiles(
    mosaic,
    placeTiles(draft, [tileIndex], null),
  );
  const occupied = new Set(
    [...mosaic.fixedTiles, ...otherTiles].flatMap(listTileQuarters),
  );
  const floor = new Set(mosaic.floor);
  return listGridPoints({
    width: mosaic.width - width + 1,
    height: mosaic.height - height + 1,
  })
    .map(({x, y}) => ({x, y, turns}))
    .filter(placement => {
      const quarters = listTileQuarters({shape, ...placement});
      return (
        quarters.some(quarter => floor.has(quarter)) &&
        !quarters.some(quarter => occupied.has(quarter))
      );
    });
}

/**
 * Finds the placement that a tap on `cell` means, preferring one within the
 * floor. Of several it takes the last, which starts nearest to `cell`, so a tap
 * on a tile's first cell reaches every placement within the floor.
 */
export function findPlacementAtCell(
  mosaic: Mosaic,
  draft: TilingDraft,
  tileIndex: number,
  {turns, ...cell}: Placement,
): Placement | undefined {
  const cellQuarters = listCellQuarters(cell);
  const listQuarters = (placement: Placement) =>
    listTileQuarters({...mosaic.tiles[tileIndex], ...placement});
  const candidates = listPlacements(mosaic, draft, tileIndex, turns)
    .filter(placement =>
      listQuarters(placement).some(quarter => cellQuarters.includes(quarter)),
    )
    .reverse();
  // A tap on a covered cell is more likely meant to remove its tile than to cross the edge.
  const isCellEmpty =
    listTileIndicesInQuarters(mosaic, draft, cellQuarters).length === 0;
  return (
    candidates.find(placement =>
      listQuarters(placement).every(quarter => mosaic.floor.includes(quarter)),
    ) ?? (isCellEmpty ? candidates[0] : undefined)
  );
}
