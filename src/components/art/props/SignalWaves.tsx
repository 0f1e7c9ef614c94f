import type {CSSAnimationProperties} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {KeyframeView} from './KeyframeView';
import {OutlinedSvg} from './OutlinedSvg';
import {PALETTE} from './palette';

const BOUNDS = {x: -90, y: -50, width: 180, height: 100};

const PULSE: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 1, transform: [{scale: 0.8}]},
    to: {opacity: 0.3, transform: [{scale: 1.08}]},
  },
  animationDuration: 900,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

interface SignalWavesProps {
  width: number;
}

export function SignalWaves({width}: SignalWavesProps) {
  return (
    <KeyframeView animation={PULSE}>
      <OutlinedSvg bounds={BOUNDS} width={width}>
        <Path
          d="M-56-24Q-66 0-56 24M-68-34Q-84 0-68 34M56-24Q66 0 56 24M68-34Q84 0 68 34"
          stroke={PALETTE.teal}
          strokeWidth={6}
        />
      </OutlinedSvg>
    </KeyframeView>
  );
}
