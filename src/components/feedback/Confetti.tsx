import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Random} from 'random';
import {COLORS} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {createRange} from '../../utils/numbers';
import {KeyframeView} from '../art/props/KeyframeView';

// Two layers only: Android allocates a screen-sized bitmap for each Svg.
const COLORS_BY_LAYER = [
  [COLORS.goldLight, COLORS.blue],
  [COLORS.pink, COLORS.green],
];
const PIECES_PER_COLOR = 24;
const FALL_DURATION_MS = 3200;
const LAYER_LAG_MS = 1100;

function createPiecesPath(
  seed: string,
  width: number,
  height: number,
  length: number,
) {
  const random = new Random(seed);
  return createRange(PIECES_PER_COLOR)
    .map(() => {
      const angle = random.float(0, Math.PI);
      return `M${random.float(0, width)} ${random.float(0, height)}l${length * Math.cos(angle)} ${length * Math.sin(angle)}`;
    })
    .join('');
}

/** Without motion the pieces stay scattered. */
export const Confetti = memo(function ConfettiLayers() {
  const {width, height, scaleSize} = useMetrics();
  return (
    <View
      aria-hidden
      testID="confetti"
      style={[StyleSheet.absoluteFill, styles.container]}>
      {COLORS_BY_LAYER.map((colors, index) => {
        const drift = (index === 0 ? 1 : -1) * scaleSize(20, 50);
        return (
          <KeyframeView
            key={index}
            style={StyleSheet.absoluteFill}
            animation={{
              animationName: {
                from: {
                  transform: [{translateX: -drift}, {translateY: -height}],
                },
                to: {transform: [{translateX: drift}, {translateY: height}]},
              },
              animationDuration: FALL_DURATION_MS + index * LAYER_LAG_MS,
              animationTimingFunction: 'linear',
              animationFillMode: 'both',
            }}>
            <Svg width={width} height={height}>
              {colors.map(color => (
                <Path
                  key={color}
                  d={createPiecesPath(color, width, height, scaleSize(10, 18))}
                  stroke={color}
                  strokeWidth={scaleSize(6, 10)}
                />
              ))}
            </Svg>
          </KeyframeView>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});
