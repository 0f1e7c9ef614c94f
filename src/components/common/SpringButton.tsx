import {useState, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {PRESSED_SCALE} from '../../config/motion';
import {MIN_TARGET_SIZE} from '../../config/tokens';
import {useIsMotionReduced} from '../../hooks/useIsMotionReduced';
import {useTapGuard} from '../../hooks/useTapGuard';
import {createKeyHandlers} from './keyHandlers';
import {SPRING_TRANSITION} from './springTransition';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** An untouched button registers no transition, which shortens the mount of a screen. */
type PressState = 'untouched' | 'pressed' | 'released';

export interface SpringButtonProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /**
   * When `onPress` runs: on the release of a tap unless it is the second of a
   * double tap (the default), on every release, or as soon as a finger lands.
   */
  activation?: 'singleTap' | 'everyTap' | 'touchStart';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

export function SpringButton({
  activation = 'singleTap',
  style,
  onPress,
  ...pressableProps
}: SpringButtonProps) {
  const isMotionReduced = useIsMotionReduced();
  const acceptPress = useTapGuard(pressableProps.testID);
  const [pressState, setPressState] = useState<PressState>('untouched');

  function handlePress(event: GestureResponderEvent) {
    if (activation === 'everyTap' || acceptPress(event)) {
      onPress();
    }
  }

  // A disabled Pressable still reports touches.
  const isKey = activation === 'touchStart' && !pressableProps.disabled;
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      {...(isKey ? createKeyHandlers(onPress) : {onPress: handlePress})}
      onPressIn={() => setPressState('pressed')}
      onPressOut={() => setPressState('released')}
      style={[
        styles.target,
        style,
        pressState === 'pressed' && styles.pressed,
        !isMotionReduced && pressState !== 'untouched' && SPRING_TRANSITION,
      ]}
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
  pressed: {transform: [{scale: PRESSED_SCALE}]},
});
