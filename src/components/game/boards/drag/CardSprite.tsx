import {memo, type ReactNode} from 'react';
import type {Point, Size} from '../../../../types/geometry';
import {CardFace, type CardState} from './CardFace';
import {DragSprite} from './DragSprite';

const SELECTED_SCALE = 1.07;

interface CardSpriteProps {
  cardIndex: number;
  size: Size;
  center: Point;
  state: CardState;
  renderCard(cardIndex: number, size: Size): ReactNode;
}

export const CardSprite = memo(function DraggableCard({
  cardIndex,
  size,
  center,
  state,
  renderCard,
}: CardSpriteProps) {
  return (
    <DragSprite
      pieceIndex={cardIndex}
      size={size}
      center={center}
      scale={state === 'selected' ? SELECTED_SCALE : 1}>
      <CardFace size={size} state={state}>
        {renderCard(cardIndex, size)}
      </CardFace>
    </DragSprite>
  );
});
