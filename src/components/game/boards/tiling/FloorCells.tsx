import isEqual from 'fast-deep-equal';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {listPlacedTiles, type Mosaic} from '../../../../engine/tiling/mosaic';
import {
  listCellQuarters,
  listCells,
  listTileQuarters,
} from '../../../../engine/tiling/quarters';
import {useMessages} from '../../../../hooks/useMessages';
import type {PlacedTile, TilingDraft} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';
import {isSamePoint} from '../../../../utils/vectors';
import {getFrameStyle} from '../../../common/frameStyle';
import {TapArea} from '../drag/TapArea';
import {describeCell} from './describeTiles';
import {getCellFrame, type TilingLayout} from './tilingLayout';

interface FloorCellsProps {
  mosaic: Mosaic;
  layout: TilingLayout;
  draft: TilingDraft;
  /** Must keep its identity between renders, or every cell re-renders. */
  onPressCell(cell: Point): void;
}

interface FloorCellProps extends Omit<FloorCellsProps, 'draft'> {
  cell: Point;
  /** The tiles that cover any part of the cell. */
  tiles: PlacedTile[];
}

const FloorCell = memo(function LabelledCell({
  mosaic: {floor},
  layout,
  cell,
  tiles,
  onPressCell,
}: FloorCellProps) {
  const {translate} = useMessages();
  const frame = getCellFrame(layout, cell);
  const label = describeCell(cell, floor, tiles, translate);
  return listCellQuarters(cell).some(quarter => floor.includes(quarter)) ? (
    <TapArea
      testID="cell-floor"
      frame={frame}
      label={label}
      actsOnTouchStart={tiles.length === 0}
      onPress={() => onPressCell(cell)}
    />
  ) : (
    <View
      accessible
      role="img"
      testID="cell-fixed"
      aria-label={label}
      style={getFrameStyle(frame)}
    />
  );
}, isEqual);

/** A button on each cell of the floor and a label on each fixed cell, in reading order. */
export const FloorCells = memo(function LabelledCells({
  draft,
  ...cellProps
}: FloorCellsProps) {
  const {mosaic} = cellProps;
  const cells = useMemo(
    () =>
      listCells([
        ...mosaic.floor,
        ...mosaic.fixedTiles.flatMap(listTileQuarters),
      ]),
    [mosaic],
  );
  const footprints = [
    ...mosaic.fixedTiles,
    ...listPlacedTiles(mosaic, draft),
  ].map(tile => ({tile, tileCells: listCells(listTileQuarters(tile))}));

  return cells.map((cell, index) => (
    <FloorCell
      key={index}
      {...cellProps}
      cell={cell}
      tiles={footprints
        .filter(({tileCells}) =>
          tileCells.some(tileCell => isSamePoint(tileCell, cell)),
        )
        .map(({tile}) => tile)}
    />
  ));
});
