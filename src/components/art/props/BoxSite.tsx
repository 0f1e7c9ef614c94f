import {StyleSheet, View} from 'react-native';
import Animated, {type CSSTransitionProperties} from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {LockedBox} from './LockedBox';
import {drawRocks} from './rocks';
import {Sparkles} from './Sparkles';

const HEAP_HALVES = [
  {
    direction: -1,
    drawing: drawRocks(
      [160, 140, 1],
      [104, 168, 0.9],
      [82, 216, 0.85],
      [162, 206, 1.1],
    ),
  },
  {
    direction: 1,
    drawing: drawRocks(
      [240, 136, -1.05],
      [298, 172, 0.9],
      [322, 218, -0.8],
      [246, 208, 1.05],
    ),
  },
];
const PEDESTAL = drawRocks(
  [110, 220, 0.75],
  [290, 220, -0.75],
  [168, 221, -0.75],
  [234, 222, 0.72],
  [56, 236, 0.36],
  [346, 237, 0.32],
);

const UNEARTHING: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: 1100,
  transitionTimingFunction: 'ease-in-out',
};

interface BoxSiteProps {
  /** The width of the layout box, whose height is 0.625 of it. */
  width: number;
  isBuried: boolean;
}

/** The box under a heap of boulders, which tumble aside as it rises. */
export function BoxSite({width, isBuried}: BoxSiteProps) {
  const transition = useIsMotionEnabled() && UNEARTHING;
  const size = {width, height: width * 0.625};
  const progress = isBuried ? 0 : 1;
  const boxStyle = {
    transform: [
      {translateY: width * (0.04 - 0.16 * progress)},
      {scale: 0.7 + 0.3 * progress},
    ],
  };
  return (
    <View style={[styles.site, size]}>
      <Animated.View style={[boxStyle, transition]}>
        <LockedBox width={width * 0.68} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <DrawingSvg drawing={PEDESTAL} viewBox="0 0 400 250" {...size} />
      </View>
      {HEAP_HALVES.map(({direction, drawing}) => {
        const heapStyle = {
          opacity: 1 - progress,
          transform: [
            {translateX: direction * progress * width * 0.3},
            {rotate: `${direction * progress * 30}deg`},
          ],
        };
        return (
          <Animated.View
            key={direction}
            style={[StyleSheet.absoluteFill, heapStyle, transition]}>
            <DrawingSvg drawing={drawing} viewBox="0 0 400 250" {...size} />
          </Animated.View>
        );
      })}
      {!isBuried && (
        <Sparkles
          center={{x: width / 2, y: width * 0.26}}
          size={width * 0.9}
          delayMs={700}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  site: {alignItems: 'center', justifyContent: 'flex-end'},
});
