import {memo} from 'react';
import Svg from 'react-native-svg';
import {getFootprint} from '../../../../engine/tiling/quarters';
import type {TileKind, TileShape} from '../../../../types/games/tiling';
import type {Size} from '../../../../types/geometry';
import {TileArt} from './TileArt';

/** Room for the outline, in cells. */
const MARGIN = 0.05;

export function getTilePictureSize(shape: TileShape, cellSize: number): Size {
  const {width, height} = getFootprint(shape, 0);
  return {
    width: (width + 2 * MARGIN) * cellSize,
    height: (height + 2 * MARGIN) * cellSize,
  };
}

interface TilePictureProps extends TileKind {
  cellSize: number;
}

export const TilePicture = memo(function LooseTile({
  shape,
  color,
  cellSize,
}: TilePictureProps) {
  const {width, height} = getTilePictureSize(shape, 1);
  return (
    <Svg
      {...getTilePictureSize(shape, cellSize)}
      viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}>
      <TileArt shape={shape} color={color} />
    </Svg>
  );
});
