import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {Random} from 'random';
import {COLORS} from '../../config/tokens';
import {useIsMotionEnabled} from '../../hooks/useIsMotionEnabled';
import {useMetrics} from '../../hooks/useMetrics';
import {createRange} from '../../utils/numbers';

const LAYER_COLORS = [COLORS.goldLight, COLORS.pink, COLORS.green, COLORS.blue];
const PIECES_PER_LAYER = 22;
const FALL_DURATION_MS = 3200;
const LAYER_LAG_MS = 450;

function createLayerPath(
  seed: string,
  width: number,
  height: number,
  length: number,
) {
  const random = new Random(seed);
  return createRange(PIECES_PER_LAYER)
    .map(() => {
      const angle = random.float(0, Math.PI);
      return `M${random.int(0, Math.floor(width))} ${random.int(0, Math.floor(height))}l${length * Math.cos(angle)} ${length * Math.sin(angle)}`;
    })
    .join('');
}

/** Each colour falls as one layer. Without motion the pieces stay scattered. */
export const Confetti = memo(function ConfettiLayers() {
  const isMotionEnabled = useIsMotionEnabled();
  const {width, height, scaleSize} = useMetrics();
  return (
    <View
      aria-hidden
      testID="confetti"
      style={[StyleSheet.absoluteFill, styles.container]}>
      {LAYER_COLORS.map((color, index) => {
        const drift = (index % 2 === 0 ? 1 : -1) * scaleSize(20, 50);
        const fallStyle = {
          animationName: {
            from: {transform: [{translateX: -drift}, {translateY: -height}]},
            to: {transform: [{translateX: drift}, {translateY: height}]},
          },
          animationDuration: FALL_DURATION_MS + index * LAYER_LAG_MS,
          animationTimingFunction: 'linear' as const,
          animationFillMode: 'both' as const,
        };
        return (
          <Animated.View
            key={color}
            style={[StyleSheet.absoluteFill, isMotionEnabled && fallStyle]}>
            <Svg width={width} height={height}>
              <Path
                d={createLayerPath(color, width, height, scaleSize(10, 18))}
                stroke={color}
                strokeWidth={scaleSize(6, 10)}
              />
            </Svg>
          </Animated.View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});
