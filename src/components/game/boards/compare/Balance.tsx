import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';
import type {Relation} from '../../../../types/games/compare';
import {SPRING_TRANSITION} from '../../../common/springTransition';

// The beam turns about the centre of the view box.
const VIEW_BOX = '-66 -24 132 48';
const ASPECT_RATIO = 132 / 48;
const TILT_DEGREES: Record<Relation, number> = {'<': 10, '=': 0, '>': -10};
const OUTLINE = {
  stroke: COLORS.ink,
  strokeWidth: 1.5,
  strokeLinejoin: 'round',
} as const;

interface BalanceProps {
  /** The sign that the child chose. The balance never shows the right one by itself. */
  relation: Relation | null;
  height: number;
}

export const Balance = memo(function FruitBalance({
  relation,
  height,
}: BalanceProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const angle = `${TILT_DEGREES[relation ?? '=']}deg`;
  const size = {width: height * ASPECT_RATIO, height};
  return (
    <View aria-hidden style={size}>
      <Animated.View
        style={[
          {transform: [{rotate: angle}]},
          isMotionEnabled && SPRING_TRANSITION,
        ]}>
        <Svg {...size} viewBox={VIEW_BOX}>
          <Path d="M-48-2h96v4h-96z" fill={COLORS.gold} {...OUTLINE} />
          <Path
            d="M-48-16q-11-5-11 6q1 10 11 9q10 1 11-9q0-11-11-6q0-4 3-6"
            fill={COLORS.teal}
            {...OUTLINE}
          />
          <Path
            d="M48-16q-11-5-11 6q1 10 11 9q10 1 11-9q0-11-11-6q0-4 3-6"
            fill={COLORS.pink}
            {...OUTLINE}
          />
          <Path
            d="M-64-3h32q-3 9-16 9t-16-9zM32-3h32q-3 9-16 9t-16-9z"
            fill={COLORS.goldLight}
            {...OUTLINE}
          />
        </Svg>
      </Animated.View>
      <Svg {...size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d="M-3 0h6l2 16q10 1 11 6h-32q1-5 11-6z"
          fill={COLORS.gold}
          {...OUTLINE}
        />
        <Path
          d="M-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z"
          fill={COLORS.goldLight}
          {...OUTLINE}
        />
      </Svg>
    </View>
  );
});
