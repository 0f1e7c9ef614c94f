import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point, Size} from '../../../../types/geometry';
import {CardFace, type CardState} from './CardFace';
import {DragSprite} from './DragSprite';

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
    <DragSprite pieceIndex={cardIndex} size={size} center={center}>
      <View collapsable={false} style={state === 'selected' && styles.selected}>
        <CardFace size={size} state={state}>
          {renderCard(cardIndex, size)}
        </CardFace>
      </View>
    </DragSprite>
  );
});

const styles = StyleSheet.create({
  selected: {transform: [{scale: 1.07}]},
});
