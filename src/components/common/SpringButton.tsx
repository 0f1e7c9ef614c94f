import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {PRESS_SPRING, PRESSED_SCALE} from '../../config/motion';
import {MIN_TARGET_SIZE} from '../../config/tokens';
import {useIsMotionEnabled} from '../../hooks/useIsMotionEnabled';
import {useTapGuard} from '../../hooks/useTapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringButtonProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** Every tap counts, as on a digit key. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

export function SpringButton({
  isRepeatable = false,
  style,
  onPress,
  ...pressableProps
}: SpringButtonProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const acceptPress = useTapGuard();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function animateScale(target: number) {
    scale.set(isMotionEnabled ? withSpring(target, PRESS_SPRING) : target);
  }

  function handlePress(event: GestureResponderEvent) {
    if (isRepeatable || acceptPress(event)) {
      onPress();
    }
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      onPress={handlePress}
      style={[styles.target, style, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
