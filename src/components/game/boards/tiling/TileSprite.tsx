import {memo, useState} from 'react';
import type {TileKind} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';
import {DragSprite} from '../drag/DragSprite';
import {getTilePictureSize, TilePicture} from './TilePicture';

interface TileSpriteProps extends TileKind, Point {
  tileIndex: number;
  turns: number;
  scale: number;
  cellSize: number;
}

export const TileSprite = memo(function DraggableTile({
  tileIndex,
  shape,
  color,
  x,
  y,
  turns,
  scale,
  cellSize,
}: TileSpriteProps) {
  // The nearest equivalent angle, so that the fourth turn does not spin back through the other three.
  const [previousTurns, setPreviousTurns] = useState(turns);
  const nearestTurns = turns + 4 * Math.round((previousTurns - turns) / 4);
  if (nearestTurns !== previousTurns) {
    setPreviousTurns(nearestTurns);
  }

  return (
    <DragSprite
      pieceIndex={tileIndex}
      size={getTilePictureSize(shape, cellSize)}
      center={{x, y}}
      scale={scale}
      angleDegrees={90 * nearestTurns}>
      <TilePicture shape={shape} color={color} cellSize={cellSize} />
    </DragSprite>
  );
});
