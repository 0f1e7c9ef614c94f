import {memo, useState} from 'react';
import Animated from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';
import type {TileKind} from '../../../../types/games/tiling';
import type {Point} from '../../../../types/geometry';
import {SPRING_TRANSITION} from '../../../common/springTransition';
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
  const isMotionEnabled = useIsMotionEnabled();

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
      scale={scale}>
      <Animated.View
        style={[
          {transform: [{rotate: `${90 * nearestTurns}deg`}]},
          isMotionEnabled && SPRING_TRANSITION,
        ]}>
        <TilePicture shape={shape} color={color} cellSize={cellSize} />
      </Animated.View>
    </DragSprite>
  );
});
