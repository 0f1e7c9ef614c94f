import {TILE_SHAPES} from '../../../../config/puzzles/tileShapes';
import {
  getQuarterSide,
  listCellQuarters,
} from '../../../../engine/tiling/quarters';
import type {
  PlacedTile,
  Quarter,
  TileKind,
} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';
import type {MessageKey, Translate} from '../../../../types/message';

const HALF_KEY_BY_SIDES: Record<string, MessageKey | undefined> = {
  '0,1': 'tiling.halves.topRight',
  '1,2': 'tiling.halves.bottomRight',
  '2,3': 'tiling.halves.bottomLeft',
  '0,3': 'tiling.halves.topLeft',
};

export function describeTile(
  {shape, color, turns}: TileKind & {turns: number},
  translate: Translate,
): string {
  return translate('tiling.labels.tile', {
    shape: translate(`tiling.shapes.${shape}`),
    color: translate(`tiling.colors.${color}`),
    count: turns % TILE_SHAPES[shape].turnPeriod,
  });
}

/** Names a cell, which half of it is floor, and `tiles`, which lie on it. */
export function describeCell(
  cell: Point,
  floor: Quarter[],
  tiles: PlacedTile[],
  translate: Translate,
): string {
  const floorSides = listCellQuarters(cell)
    .filter(quarter => floor.includes(quarter))
    .map(getQuarterSide);
  const contents = tiles.map(tile => describeTile(tile, translate));
  return translate('tiling.labels.cell', {
    row: cell.y + 1,
    column: cell.x + 1,
    part: translate(
      HALF_KEY_BY_SIDES[floorSides.join()] ?? 'tiling.labels.wholeCell',
    ),
    contents: contents.join(' + ') || translate('common.empty'),
  });
}
