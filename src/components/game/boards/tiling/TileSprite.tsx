import {useState} from 'react';
import {DragSprite} from '../drag/DragSprite';
import {getTilePictureSize, TilePicture} from './TilePicture';
import type {TilePiece} from './tilePieces';

interface TileSpriteProps {
  tileIndex: number;
  piece: TilePiece;
  cellSize: number;
}

export function TileSprite({
  tileIndex,
  piece: {shape, color, center, scale, turns},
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
      center={center}
      scale={scale}
      angleDegrees={90 * nearestTurns}>
      <TilePicture shape={shape} color={color} cellSize={cellSize} />
    </DragSprite>
  );
}
