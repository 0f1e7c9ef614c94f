import type {StyleProp, ViewProps, ViewStyle} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';

interface KeyframeViewProps extends ViewProps {
  animation?: CSSAnimationProperties;
  /** Alone, it must give the still form that reduce motion shows. */
  style?: StyleProp<ViewStyle>;
}

export function KeyframeView({
  animation,
  style,
  ...viewProps
}: KeyframeViewProps) {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Animated.View
      {...viewProps}
      style={[style, isMotionEnabled && animation]}
    />
  );
}
