import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import {createRange} from '../../../utils/numbers';

const RING_COUNT = 9;
const GUTTER_SIZE = 6;

export const SpiralBinding = memo(function SpiralBindingView() {
  const {isPortrait, scaleSize} = useMetrics();
  const length = scaleSize(22, 42);
  const thickness = scaleSize(9, 14);
  const ringSize = isPortrait
    ? {width: thickness, height: length}
    : {width: length, height: thickness};
  return (
    <View
      style={[styles.gutter, isPortrait ? styles.horizontal : styles.vertical]}>
      {createRange(RING_COUNT).map(index => (
        <View key={index} style={[styles.ring, ringSize]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  gutter: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    pointerEvents: 'none',
  },
  horizontal: {flexDirection: 'row', height: GUTTER_SIZE},
  vertical: {width: GUTTER_SIZE},
  ring: {
    backgroundColor: COLORS.disabled,
    borderColor: COLORS.ink,
    borderWidth: 2,
    borderRadius: RADII.small,
  },
});
