import {useMemo} from 'react';
import {View} from 'react-native';
import {listPlacedTiles, type Mosaic} from '../../../../engine/tiling/mosaic';
import {
  listCellQuarters,
  listCells,
  listTileQuarters,
} from '../../../../engine/tiling/quarters';
import {useMessages} from '../../../../hooks/useMessages';
import type {TilingDraft} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';
import {getFrameStyle} from '../../../common/frameStyle';
import {TapArea} from '../drag/TapArea';
import {describeCell} from './describeTiles';
import {getCellFrame, type TilingLayout} from './tilingLayout';

interface FloorCellsProps {
  mosaic: Mosaic;
  layout: TilingLayout;
  draft: TilingDraft;
  onPressCell(cell: Point): void;
}

/** A button on each cell of the floor and a label on each fixed cell, in reading order. */
export function FloorCells({
  mosaic,
  layout,
  draft,
  onPressCell,
}: FloorCellsProps) {
  const {translate} = useMessages();
  const cells = useMemo(() => {
    const {floor, fixedTiles} = mosaic;
    return listCells([...floor, ...fixedTiles.flatMap(listTileQuarters)]).map(
      cell => ({
        cell,
        quarters: listCellQuarters(cell),
        initialLabel: describeCell(cell, floor, fixedTiles, translate),
      }),
    );
  }, [mosaic, translate]);
  const tiles = listPlacedTiles(mosaic, draft);
  const covered = new Set(tiles.flatMap(listTileQuarters));

  return cells.map(({cell, quarters, initialLabel}, index) => {
    const frame = getCellFrame(layout, cell);
    if (!quarters.some(quarter => mosaic.floor.includes(quarter))) {
      return (
        <View
          key={index}
          accessible
          role="img"
          testID="cell-fixed"
          aria-label={initialLabel}
          style={getFrameStyle(frame)}
        />
      );
    }
    const label = quarters.some(quarter => covered.has(quarter))
      ? describeCell(cell, mosaic.floor, tiles, translate)
      : initialLabel;
    return (
      <TapArea
        key={index}
        testID="cell-floor"
        frame={frame}
        label={label}
        onPress={() => onPressCell(cell)}
      />
    );
  });
}
