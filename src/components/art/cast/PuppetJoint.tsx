import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import type {Coordinates} from '../../../types/drawing';
import {JOINT_SIZE, type JointMotion} from './puppetMotion';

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

/** A small view centred on `pivot`, so that its layer is no larger than the parts that overflow it. */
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
  const radius = Math.ceil((JOINT_SIZE / 2) * scale);
  const left = Math.round(pivot[0] * scale) - radius;
  const top = Math.round(pivot[1] * scale) - radius;
  return (
    <Animated.View
      style={[
        styles.absolute,
        {
          left,
          top,
          width: 2 * radius,
          height: 2 * radius,
          transform: motion.stillTransform,
        },
        isMotionEnabled && {
          animationName: motion.keyframes,
          animationDuration: motion.durationMs,
          animationDelay: -phaseOffsetMs,
          ...LOOP_SETTINGS,
        },
      ]}>
      <View style={[styles.absolute, {left: -left, top: -top}]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  absolute: {position: 'absolute'},
});
