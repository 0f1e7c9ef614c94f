import {StyleSheet} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import type {Point} from '../../../types/geometry';
import {KeyframeView} from './KeyframeView';
import {OutlinedSvg} from './OutlinedSvg';
import {PALETTE} from './palette';

const BOUNDS = {x: 0, y: 0, width: 200, height: 200};

// prettier-ignore
const STARS = [[34, 44, 15], [104, 16, 10], [168, 46, 17], [186, 116, 9], [152, 172, 12], [48, 168, 9], [14, 108, 11]]
  .map(([x, y, radius]) => `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`)
  .join('');

const BURST: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0, transform: [{scale: 0.3}]},
    '50%': {opacity: 1, transform: [{scale: 1.2}]},
    to: {opacity: 1, transform: [{scale: 1}]},
  },
  animationDuration: 600,
  animationFillMode: 'backwards',
};

interface SparklesProps {
  center: Point;
  size: number;
  delayMs: number;
}

/** A ring of stars that bursts out of `center` and stays. */
export function Sparkles({center, size, delayMs}: SparklesProps) {
  const position = {left: center.x - size / 2, top: center.y - size / 2};
  return (
    <KeyframeView
      animation={{...BURST, animationDelay: delayMs}}
      style={[styles.ring, position]}>
      <OutlinedSvg bounds={BOUNDS} width={size}>
        <Path d={STARS} fill={PALETTE.white} stroke={PALETTE.gold} />
      </OutlinedSvg>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute'},
});
