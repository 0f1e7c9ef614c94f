import {memo} from 'react';
import Svg from 'react-native-svg';
import {getFootprint} from '../../../../engine/tiling/quarters';
import type {TileKind, TileShape} from '../../../../types/games/tiling';
import type {Size} from '../../../../types/geometry';
import {TileArt} from './TileArt';

/** Room for the outline, in cells. */
const MIN_MARGIN = 0.05;

/** In whole points, because the native Svg truncates its width and height. */
export function getTilePictureSize(shape: TileShape, cellSize: number): Size {
  const {width, height} = getFootprint(shape, 0);
  return {
    width: Math.ceil((width + 2 * MIN_MARGIN) * cellSize),
    height: Math.ceil((height + 2 * MIN_MARGIN) * cellSize),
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
  const footprint = getFootprint(shape, 0);
  const size = getTilePictureSize(shape, cellSize);
  const width = size.width / cellSize;
  const height = size.height / cellSize;
  const left = (footprint.width - width) / 2;
  const top = (footprint.height - height) / 2;
  return (
    <Svg {...size} viewBox={`${left} ${top} ${width} ${height}`}>
      <TileArt shape={shape} color={color} />
    </Svg>
  );
});
