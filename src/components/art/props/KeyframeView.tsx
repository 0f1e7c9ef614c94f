import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';

interface KeyframeViewProps {
  animation?: CSSAnimationProperties;
  /** Alone, it must give the still form that reduce motion shows. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function KeyframeView({animation, style, children}: KeyframeViewProps) {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Animated.View style={[style, isMotionEnabled && animation]}>
      {children}
    </Animated.View>
  );
}
