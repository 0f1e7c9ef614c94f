import {memo} from 'react';
import {Path, Rect} from 'react-native-svg';
import type {Mosaic} from '../../../../engine/tiling/mosaic';
import {listCellQuarters, listCells} from '../../../../engine/tiling/quarters';
import {createRange} from '../../../../utils/numbers';
import {PanelLayer} from './PanelLayer';
import {createRegionPath} from './regionPaths';
import {PlacedTilesArt} from './TileArt';
import type {TilingLayout} from './tilingLayout';

const PALETTE = {
  paving: '#3A2C78',
  pavingJoint: '#4C3D94',
  sparkle: '#8E7AD6',
  floor: '#FFF4E4',
  floorJoint: '#D2B48F',
  rim: '#F9A8D4',
};

/** How far the paving extends from the grid's origin, in cells. The panel clips it. */
const PAVING_RADIUS = 9;
const PAVING_OFFSETS = createRange(2 * PAVING_RADIUS, -PAVING_RADIUS);
const PAVING_PATH = PAVING_OFFSETS.map(
  offset =>
    `M${offset} ${-PAVING_RADIUS}V${PAVING_RADIUS}M${-PAVING_RADIUS} ${offset}H${PAVING_RADIUS}`,
).join('');
const SPARKLES_PATH = PAVING_OFFSETS.flatMap(y =>
  PAVING_OFFSETS.filter(x => (x + y) % 2 === 0).map(
    x =>
      `M${x} ${y - 0.14}q0 .14 .14 .14-.14 0-.14 .14 0-.14-.14-.14 .14 0 .14-.14z`,
  ),
).join('');

interface FloorPictureProps {
  mosaic: Mosaic;
  layout: TilingLayout;
}

/** The paving, the area to cover and the tiles that are already set. */
export const FloorPicture = memo(function MosaicFloor({
  mosaic: {floor, fixedTiles},
  layout,
}: FloorPictureProps) {
  const outlinePath = createRegionPath(floor);
  const cellsPath = listCells(floor)
    .map(cell =>
      createRegionPath(
        listCellQuarters(cell).filter(quarter => floor.includes(quarter)),
      ),
    )
    .join('');
  return (
    <PanelLayer layout={layout}>
      <Rect
        x={-PAVING_RADIUS}
        y={-PAVING_RADIUS}
        width={2 * PAVING_RADIUS}
        height={2 * PAVING_RADIUS}
        fill={PALETTE.paving}
      />
      <Path d={PAVING_PATH} stroke={PALETTE.pavingJoint} strokeWidth={0.025} />
      <Path d={SPARKLES_PATH} fill={PALETTE.sparkle} />
      <Path
        testID="floor-outline"
        d={outlinePath}
        fill={PALETTE.floor}
        stroke={PALETTE.rim}
        strokeWidth={0.16}
        strokeLinejoin="round"
      />
      <Path
        d={cellsPath}
        fill={PALETTE.floor}
        stroke={PALETTE.floorJoint}
        strokeWidth={0.02}
        strokeLinejoin="round"
      />
      <PlacedTilesArt tiles={fixedTiles} />
    </PanelLayer>
  );
});
