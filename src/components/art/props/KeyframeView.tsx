import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';

interface KeyframeViewProps {
  animation?: CSSAnimationProperties;
  /** Alone, it must give the still form that reduce motion shows. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function KeyframeView({animation, style, children}: KeyframeViewProps) {
  return useIsMotionEnabled() ? (
    <Animated.View style={[style, animation]}>{children}</Animated.View>
  ) : (
    <View style={style}>{children}</View>
  );
}
