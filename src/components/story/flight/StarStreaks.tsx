import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {KeyframeView} from '../../art/props/KeyframeView';

/** Start positions as fractions of the screen. A faster streak is nearer, so it is longer. */
const STREAKS = [
  {x: 0.2, y: 0.08, durationMs: 1700},
  {x: 0.7, y: 0.19, durationMs: 1100},
  {x: 0.1, y: 0.33, durationMs: 1400},
  {x: 0.85, y: 0.45, durationMs: 2100},
  {x: 0.05, y: 0.58, durationMs: 1000},
  {x: 0.3, y: 0.67, durationMs: 1600},
  {x: 0.55, y: 0.76, durationMs: 1200},
];

/** The streak's length is the distance that it travels in this time. */
const EXPOSURE_MS = 130;

/** Stars rushing past the ship. */
export const StarStreaks = memo(function StarStreaksView({
  width,
  height,
}: Size) {
  return STREAKS.map(({x, y, durationMs}) => {
    const length = (width * EXPOSURE_MS) / durationMs;
    return (
      <KeyframeView
        key={y}
        style={[
          styles.streak,
          {
            top: y * height,
            width: length,
            transform: [{translateX: x * width}],
          },
        ]}
        animation={{
          animationName: {
            from: {transform: [{translateX: width}]},
            to: {transform: [{translateX: -length}]},
          },
          animationDuration: durationMs,
          animationDelay: (x - 1) * durationMs,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'linear',
        }}
      />
    );
  });
});

const styles = StyleSheet.create({
  streak: {
    position: 'absolute',
    left: 0,
    height: 3,
    borderRadius: 2,
    opacity: 0.55,
    backgroundColor: COLORS.blueTint,
  },
});
