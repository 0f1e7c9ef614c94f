import {memo} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Point} from '../../../../types/geometry';
import type {MessageKey} from '../../../../types/message';
import {HighlightButton} from '../../../common/HighlightButton';

interface GridTargetProps extends Point {
  cellSize: number;
  /** Describes what the cell holds, for screen readers. */
  contentKey: MessageKey;
  /** Further sentences of the label. */
  detail?: string;
  /** Absent for a cell that can only be read. */
  onPress?(cell: Point, event: GestureResponderEvent): void;
}

/** The label and tap target of one cell. The SVG layers below it do the drawing. */
export const GridTarget = memo(function GridCellTarget({
  x,
  y,
  cellSize,
  contentKey,
  detail,
  onPress,
}: GridTargetProps) {
  const {translate} = useMessages();
  const testID = `cell-${x}-${y}`;
  const label = translate('mirror.cell', {
    row: y + 1,
    column: x + 1,
    content: [translate(contentKey), detail].filter(Boolean).join('. '),
  });
  const frameStyle = [
    styles.target,
    {left: x * cellSize, top: y * cellSize, width: cellSize, height: cellSize},
  ];
  return onPress ? (
    <HighlightButton
      testID={testID}
      aria-label={label}
      onPress={event => onPress({x, y}, event)}
      style={frameStyle}
      pressedStyle={styles.pressed}
    />
  ) : (
    <View
      accessible
      role="img"
      testID={testID}
      aria-label={label}
      style={frameStyle}
    />
  );
});

const styles = StyleSheet.create({
  target: {position: 'absolute'},
  // An outline, because a fill would change the colour of the paint under it.
  pressed: {
    borderColor: COLORS.primary,
    borderWidth: 3,
    borderRadius: RADII.small,
  },
});
