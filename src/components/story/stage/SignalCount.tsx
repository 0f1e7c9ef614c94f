import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Rectangle} from '../../../types/geometry';
import {KeyframeView} from '../../art/props/KeyframeView';
import {SignalWaves} from '../../art/props/SignalWaves';
import {getFrameStyle} from '../../common/frameStyle';
import {Typography} from '../../common/Typography';
import {createPopIn} from './entrances';

const FINAL_COUNT = 100;
const NUMBER_INTERVAL_MS = 700;

interface SignalCountProps {
  numbers: number[];
  area: Rectangle;
}

/** The signal's numbers in the sky. They grow as the count nears its end. */
export function SignalCount({numbers, area}: SignalCountProps) {
  const {scaleSize} = useMetrics();
  const size = scaleSize(40, 78) * (1 + (0.4 * numbers[0]) / FINAL_COUNT);
  const discSize = {width: size, height: size, borderRadius: size / 2};
  // Skip and Play take the top right corner.
  const frame = {...area, width: area.width * 0.62, height: scaleSize(50, 200)};
  return (
    <View style={[getFrameStyle(frame), styles.row]}>
      {numbers.map((number, index) => (
        <KeyframeView
          key={number}
          animation={createPopIn(index * NUMBER_INTERVAL_MS)}
          style={styles.centered}>
          <SignalWaves width={size * 1.8} />
          <View style={[styles.disc, styles.centered, discSize]}>
            <Typography size={size * 0.42}>{number}</Typography>
          </View>
        </KeyframeView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    position: 'absolute',
    backgroundColor: COLORS.blueTint,
    borderColor: COLORS.teal,
    borderWidth: BORDER_WIDTH,
  },
});
