import {StyleSheet} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import type {Point} from '../../../types/geometry';
import {createRange} from '../../../utils/numbers';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {SNOW} from '../drawing/palette';
import {traceScallops} from '../drawing/paths';
import {drawSolid} from '../drawing/shapes';
import {KeyframeView} from './KeyframeView';

const PUFF = drawSolid(traceScallops(50, 50, 36, 30, 7), SNOW, 2);
const PUFF_COUNT = 3;
const PUFF_DURATION_MS = 1800;

interface SmokeProps {
  source: Point;
  /** The offset from `source` at which a puff has faded. */
  drift: Point;
  puffSize: number;
}

export function Smoke({source, drift, puffSize}: SmokeProps) {
  const position = {
    left: source.x - puffSize / 2,
    top: source.y - puffSize / 2,
  };

  function getPuffStyle(progress: number, opacity: number) {
    return {
      opacity,
      transform: [
        {translateX: drift.x * progress},
        {translateY: drift.y * progress},
        {scale: 0.3 + progress},
      ],
    };
  }

  function createDrift(index: number): CSSAnimationProperties {
    return {
      animationName: {
        from: getPuffStyle(0, 1),
        '60%': getPuffStyle(0.6, 0.9),
        to: getPuffStyle(1, 0),
      },
      animationDuration: PUFF_DURATION_MS,
      animationDelay: (-index * PUFF_DURATION_MS) / PUFF_COUNT,
      animationIterationCount: 'infinite',
      animationTimingFunction: 'linear',
    };
  }

  return createRange(PUFF_COUNT).map(index => (
    <KeyframeView
      key={index}
      animation={createDrift(index)}
      style={[
        styles.puff,
        position,
        getPuffStyle((index + 0.3) / PUFF_COUNT, 0.9),
      ]}>
      <DrawingSvg
        drawing={PUFF}
        viewBox="0 0 100 100"
        width={puffSize}
        height={puffSize}
      />
    </KeyframeView>
  ));
}

const styles = StyleSheet.create({
  puff: {position: 'absolute'},
});
