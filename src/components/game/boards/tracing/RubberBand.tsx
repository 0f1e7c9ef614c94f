import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';

const THICKNESS_RATIO = 0.16;

interface RubberBandProps {
  /** Both ends are in grid coordinates. */
  origin: Point;
  fingerPosition: SharedValue<Point>;
  cellSize: number;
}

/** The side being drawn: a bar one cell long, stretched to the finger on the UI thread. */
export function RubberBand({
  origin: {x, y},
  fingerPosition,
  cellSize,
}: RubberBandProps) {
  const thickness = cellSize * THICKNESS_RATIO;
  const stretchStyle = useAnimatedStyle(() => {
    const deltaX = fingerPosition.get().x - x;
    const deltaY = fingerPosition.get().y - y;
    return {
      transform: [
        {translateX: (x + deltaX / 2) * cellSize},
        {translateY: (y + deltaY / 2) * cellSize},
        {rotate: `${Math.atan2(deltaY, deltaX)}rad`},
        {scaleX: Math.hypot(deltaX, deltaY)},
      ],
    };
  });
  const barStyle = {
    top: (cellSize - thickness) / 2,
    width: cellSize,
    height: thickness,
    borderTopWidth: thickness / 5,
    borderBottomWidth: thickness / 5,
  };
  return (
    <View testID="rubber-band" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.bar, barStyle, stretchStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none', overflow: 'hidden'},
  bar: {
    position: 'absolute',
    left: 0,
    backgroundColor: COLORS.primaryLight,
    borderColor: COLORS.night,
  },
});
