import {StyleSheet} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {KeyframeView} from './KeyframeView';
import {OutlinedSvg} from './OutlinedSvg';
import {PALETTE} from './palette';

const BOUNDS = {x: 0, y: 0, width: 100, height: 100};

const FLICKER: CSSAnimationProperties = {
  animationName: {
    from: {transform: [{scaleX: 1.03}, {scaleY: 0.88}]},
    to: {transform: [{scaleX: 0.95}, {scaleY: 1.1}]},
  },
  animationDuration: 260,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface FlameProps {
  size: number;
}

/** A flame that rises from the bottom edge of a square. */
export function Flame({size}: FlameProps) {
  return (
    <KeyframeView animation={FLICKER} style={styles.flame}>
      <OutlinedSvg bounds={BOUNDS} width={size}>
        <Path
          d="M30 98C10 82 16 56 24 36L33 48Q36 22 51 3Q62 22 66 44L75 32C86 58 90 82 70 98Z"
          fill={PALETTE.orange}
          stroke={PALETTE.orangeShade}
        />
        <Path
          d="M36 98C22 82 36 56 50 32C64 56 78 82 64 98Z"
          fill={PALETTE.gold}
          stroke="none"
        />
        <Path
          d="M43 98C36 88 44 76 50 64C56 76 64 88 57 98Z"
          fill={PALETTE.white}
          stroke="none"
        />
      </OutlinedSvg>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  flame: {transformOrigin: '50% 100%'},
});
