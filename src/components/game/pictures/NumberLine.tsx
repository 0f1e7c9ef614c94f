import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {formatHundredths} from '../../../utils/notation';
import {createRange} from '../../../utils/numbers';
import {Typography} from '../../common/Typography';

const INTERVAL_COUNT = 10;

interface NumberLineProps {
  /** The values of both ends and of the marker, in hundredths. */
  start: number;
  end: number;
  marker: number;
  width: number;
  height: number;
}

/** A line of ten intervals with labelled ends. Decorative: the parent gives the accessibility label. */
export const NumberLine = memo(function NumberLinePicture({
  start,
  end,
  marker,
  width,
  height,
}: NumberLineProps) {
  const {language} = useMessages();
  const fontSize = Math.min(height * 0.28, width * 0.17);
  const markerRadius = Math.min(height * 0.12, width * 0.06);
  const left = markerRadius + 1;
  const length = width - 2 * left;
  const axisY = height * 0.48;
  const tickHeight = height * 0.08;
  const strokeWidth = Math.max(1.2, height / 40);
  const markerX = left + (length * (marker - start)) / (end - start);

  const ticksPath = createRange(INTERVAL_COUNT + 1)
    .map(index => {
      const halfHeight = index % 5 === 0 ? 1.8 * tickHeight : tickHeight;
      const x = left + (length * index) / INTERVAL_COUNT;
      return `M${x} ${axisY - halfHeight}v${2 * halfHeight}`;
    })
    .join('');
  const markerPath =
    `M${markerX} ${axisY - tickHeight}l${-markerRadius} ${-2 * markerRadius}` +
    `a${markerRadius} ${markerRadius} 0 0 1 ${2 * markerRadius} 0z`;

  return (
    <View aria-hidden style={{width, height}}>
      <Svg width={width} height={height}>
        <Path
          d={`M${left} ${axisY}H${markerX}`}
          stroke={COLORS.pink}
          strokeOpacity={0.55}
          strokeWidth={2 * tickHeight}
        />
        <Path
          d={`M${left} ${axisY}h${length}${ticksPath}`}
          stroke={COLORS.ink}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
        <Path
          d={markerPath}
          fill={COLORS.pink}
          stroke={COLORS.ink}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.labels}>
        {[start, end].map(value => (
          <Typography key={value} size={fontSize}>
            {formatHundredths(value, language)}
          </Typography>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
