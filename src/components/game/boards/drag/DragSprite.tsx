import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {SPRING_CURVE, SPRING_DURATION_MS} from '../../../../config/motion';
import {useDragState} from '../../../../hooks/useDragState';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';
import type {Point, Size} from '../../../../types/geometry';
import {createCenteredFrame} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';

const LIFT_SCALE = 1.08;

const SETTLE_TIMING = {
  duration: SPRING_DURATION_MS,
  easing: Easing.bezier(...SPRING_CURVE),
};

interface DragSpriteProps {
  pieceIndex: number;
  size: Size;
  /** The position and scale at rest. A dragged piece has its full size. */
  center: Point;
  scale?: number;
  children: ReactNode;
}

/**
 * The picture of a piece: it follows the finger, and springs to `center` otherwise.
 * `children` show its rotation and selection, so that those run no animation worklet.
 */
export function DragSprite({
  pieceIndex,
  size,
  center: {x, y},
  scale = 1,
  children,
}: DragSpriteProps) {
  const {drag, lastDraggedIndex} = useDragState();
  const isMotionEnabled = useIsMotionEnabled();

  // Null unless this piece is dragged, because every run of `positionStyle` restarts its animations.
  const ownDrag = useDerivedValue(() => {
    const current = drag.get();
    return current?.pieceIndex === pieceIndex && current.phase !== 'pressed'
      ? current
      : null;
  });

  const positionStyle = useAnimatedStyle(() => {
    const current = ownDrag.get();
    const center = current?.center ?? {x, y};
    const isMoving = current?.phase === 'moving';
    const draggedScale = isMoving ? LIFT_SCALE : 1;
    function animateToValue(value: number) {
      return isMotionEnabled ? withTiming(value, SETTLE_TIMING) : value;
    }
    return {
      transform: [
        {translateX: isMoving ? center.x : animateToValue(center.x)},
        {translateY: isMoving ? center.y : animateToValue(center.y)},
        {scale: animateToValue(current ? draggedScale : scale)},
      ],
    };
  });

  return (
    <Animated.View
      testID="drag-sprite"
      style={[
        getFrameStyle(createCenteredFrame({x: 0, y: 0}, size)),
        lastDraggedIndex === pieceIndex && styles.topmost,
        positionStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  topmost: {zIndex: 1},
});
