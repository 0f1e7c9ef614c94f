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

// Not a plain value: Reanimated drops an animation that starts in the frame in which a plain value cancelled another.
const INSTANT_TIMING = {duration: 0};

interface DragSpriteProps {
  pieceIndex: number;
  size: Size;
  /** The position and scale at rest. A dragged piece has its full size. */
  center: Point;
  scale?: number;
  angleDegrees?: number;
  children: ReactNode;
}

/** The picture of a piece: it follows the finger, and springs to `center` otherwise. */
export function DragSprite({
  pieceIndex,
  size,
  center: {x, y},
  scale = 1,
  angleDegrees = 0,
  children,
}: DragSpriteProps) {
  const {drag, lastDraggedIndex} = useDragState();
  const isMotionEnabled = useIsMotionEnabled();

  // Stays null while another piece moves, so that this piece's style is not recomputed.
  const ownDrag = useDerivedValue(() =>
    drag.get()?.pieceIndex === pieceIndex ? drag.get() : null,
  );

  const transformStyle = useAnimatedStyle(() => {
    const phase = ownDrag.get()?.phase ?? 'idle';
    const center = ownDrag.get()?.center ?? {x, y};
    const scaleByPhase = {
      idle: scale,
      pressed: scale * LIFT_SCALE,
      moving: LIFT_SCALE,
      released: 1,
    };
    const timing = phase === 'pressed' ? INSTANT_TIMING : SETTLE_TIMING;
    function animateToValue<Value extends number | string>(
      value: Value,
    ): Value {
      return isMotionEnabled ? withTiming(value, timing) : value;
    }
    return {
      transform: [
        {translateX: phase === 'moving' ? center.x : animateToValue(center.x)},
        {translateY: phase === 'moving' ? center.y : animateToValue(center.y)},
        {scale: animateToValue(scaleByPhase[phase])},
        {rotate: animateToValue(`${angleDegrees}deg`)},
      ],
    };
  });

  return (
    <Animated.View
      testID="drag-sprite"
      style={[
        getFrameStyle(createCenteredFrame({x: 0, y: 0}, size)),
        lastDraggedIndex === pieceIndex && styles.topmost,
        transformStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  topmost: {zIndex: 1},
});
