import type {Mosaic} from '../../../../engine/tiling/mosaic';
import {listTrayTileIndices} from '../../../../engine/tiling/placements';
import {
  getFootprint,
  listTileQuarters,
} from '../../../../engine/tiling/quarters';
import type {DragPiece, Zone} from '../../../../types/drag';
import type {
  Placement,
  Quarter,
  TileKind,
  TileShape,
  TilingDraft,
} from '../../../../types/games/tiling';
import type {Size} from '../../../../types/geometry';
import {createZone, getFrameCenter} from '../../../../utils/zones';
import {listQuarterVertices} from './regionPaths';
import {toBoardPoint, type TilingLayout} from './tilingLayout';

// Lengths in cells.
const DROP_ZONE_SIZE = 1.6;
const GRIP_ZONE_SIZE = 1;
const TRAY_MARGIN = 0.45;

interface TilePiece extends DragPiece, TileKind {
  turns: number;
  scale: number;
}

function getPlacementCenter(
  layout: TilingLayout,
  shape: TileShape,
  {x, y, turns}: Placement,
) {
  const {width, height} = getFootprint(shape, turns);
  return toBoardPoint(layout, {x: x + width / 2, y: y + height / 2});
}

export function createDropZone(
  layout: TilingLayout,
  shape: TileShape,
  placement: Placement,
): Zone {
  const side = DROP_ZONE_SIZE * layout.cellSize;
  return createZone(getPlacementCenter(layout, shape, placement), {
    width: side,
    height: side,
  });
}

/** Centered on the centroid, so that of two triangles in one cell the touched one is nearer. */
function createGripZone(layout: TilingLayout, quarter: Quarter): Zone {
  const [a, b, c] = listQuarterVertices(quarter);
  const centroid = {x: (a.x + b.x + c.x) / 3, y: (a.y + b.y + c.y) / 3};
  const side = GRIP_ZONE_SIZE * layout.cellSize;
  return createZone(toBoardPoint(layout, centroid), {
    width: side,
    height: side,
  });
}

function getLongSide({shape}: TileKind): number {
  const {width, height} = getFootprint(shape, 0);
  return Math.max(width, height);
}

/** The cell size at which a tile fits its stack at every turn. Beside larger tiles, a one-cell tile looks small. */
function getTrayCellSize(
  tile: TileKind,
  trayTiles: TileKind[],
  frame: Size,
): number {
  const minSide = trayTiles.some(other => getLongSide(other) > 1) ? 2 : 1;
  return (
    Math.min(frame.width, frame.height) /
    (Math.max(getLongSide(tile), minSide) + TRAY_MARGIN)
  );
}

export function listTilePieces(
  mosaic: Mosaic,
  layout: TilingLayout,
  draft: TilingDraft,
  stackTurns: number[],
): TilePiece[] {
  return mosaic.tiles.map(({shape, color, stackIndex}, tileIndex) => {
    const placement = draft.placements[tileIndex];
    const turns = placement?.turns ?? stackTurns[stackIndex];
    const piece = {shape, color, turns};

    if (placement) {
      return {
        ...piece,
        center: getPlacementCenter(layout, shape, placement),
        scale: 1,
        gripZones: listTileQuarters({shape, ...placement}).map(quarter =>
          createGripZone(layout, quarter),
        ),
      };
    }
    const isTopOfStack =
      listTrayTileIndices(mosaic, draft, stackIndex)[0] === tileIndex;
    const frame = layout.stacks[stackIndex];
    const center = getFrameCenter(frame);
    return {
      ...piece,
      center,
      scale: Math.min(
        1,
        getTrayCellSize(piece, mosaic.tiles, frame) / layout.cellSize,
      ),
      gripZones: isTopOfStack ? [{frame, center}] : [],
    };
  });
}
