import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import type {Coordinates} from '../../../types/drawing';
import type {JointMotion} from './puppetMotion';

const LOOP_SETTINGS = {
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface PuppetJointProps {
  /** Without one, the children are rendered with no animated view around them. */
  motion?: JointMotion;
  pivot: Coordinates;
  /** Points per canvas unit. */
  scale: number;
  phaseOffsetMs: number;
  children: ReactNode;
}

export function PuppetJoint({
  motion,
  pivot,
  scale,
  phaseOffsetMs,
  children,
}: PuppetJointProps) {
  const isMotionEnabled = useIsMotionEnabled();
  if (!motion) {
    return children;
  }
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          transformOrigin: [pivot[0] * scale, pivot[1] * scale, 0],
          transform: motion.stillTransform,
        },
        isMotionEnabled && {
          animationName: motion.keyframes,
          animationDuration: motion.durationMs,
          animationDelay: -phaseOffsetMs,
          ...LOOP_SETTINGS,
        },
      ]}>
      {children}
    </Animated.View>
  );
}
