import {useId} from 'react';
import {StyleSheet} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import type {Point} from '../../../types/geometry';
import {KeyframeView} from './KeyframeView';

const PULSE: CSSAnimationProperties = {
  animationName: {from: {opacity: 0.45}, to: {opacity: 1}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface GlowProps {
  center: Point;
  size: number;
  color: string;
}

export function Glow({center, size, color}: GlowProps) {
  const gradientId = useId();
  const position = {left: center.x - size / 2, top: center.y - size / 2};
  return (
    <KeyframeView animation={PULSE} style={[styles.glow, position]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.1} stopColor={color} stopOpacity={0.85} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  glow: {position: 'absolute'},
});
