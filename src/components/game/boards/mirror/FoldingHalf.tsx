import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {getGridSize} from '../../../../engine/mirror/reflection';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';
import type {MirrorAxis, MirrorPicture} from '../../../../types/games/mirror';
import {formatPolygon} from '../../../../utils/pathData';
import {GridLayer} from '../drawing/GridLayer';
import {listGivenHalfPoints} from './axisGeometry';
import {HalfPicture} from './HalfPicture';

const FOLD_DELAY_MS = 200;
const FOLD_DURATION_MS = 1100;

/** The clockwise rotation that takes a vertical line onto the axis. */
const AXIS_DEGREES: Record<MirrorAxis, number> = {
  vertical: 0,
  horizontal: 90,
  diagonal: -45,
  antidiagonal: 45,
};

interface FoldingHalfProps {
  question: MirrorPicture;
  paperColor: string;
}

/** A tracing-paper copy of the given half, which folds over the axis when mounted. */
export function FoldingHalf({question, paperColor}: FoldingHalfProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const scale = useSharedValue(isMotionEnabled ? 1 : -1);
  const degrees = AXIS_DEGREES[question.axis];

  useEffect(() => {
    scale.set(
      withDelay(FOLD_DELAY_MS, withTiming(-1, {duration: FOLD_DURATION_MS})),
    );
  }, [scale]);

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees}deg`}, {scaleX: scale.get()}],
  }));

  // Two views: a scale along a diagonal is a skew, which one Android view cannot hold.
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.paper, scaleStyle]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          {transform: [{rotate: `${-degrees}deg`}]},
        ]}>
        <GridLayer gridSize={getGridSize(question)}>
          <Path
            d={formatPolygon(listGivenHalfPoints(question))}
            fill={paperColor}
            opacity={0.22}
          />
        </GridLayer>
        <HalfPicture question={question} opacity={0.65} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: {pointerEvents: 'none'},
});
