import {StyleSheet} from 'react-native';
import Animated, {css} from 'react-native-reanimated';
import {COLORS} from '../../../config/tokens';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';

const PULSE_DURATION_MS = 800;

const PULSE_ANIMATION = {
  animationName: css.keyframes({
    from: {opacity: 0.9, transform: [{scale: 1.08}]},
    to: {opacity: 0.35, transform: [{scale: 1.42}]},
  }),
  animationDuration: PULSE_DURATION_MS,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface NodePulseProps {
  size: number;
}

/** The halo behind the current node. Only the halo moves, so the tap target stays still. */
export function NodePulse({size}: NodePulseProps) {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Animated.View
      testID="map-current"
      style={[
        styles.halo,
        {width: size, height: size, borderRadius: size / 2},
        isMotionEnabled && PULSE_ANIMATION,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: 0,
    backgroundColor: COLORS.goldTint,
    opacity: 0.55,
    transform: [{scale: 1.28}],
    pointerEvents: 'none',
  },
});
