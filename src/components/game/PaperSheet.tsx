import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {createRange} from '../../utils/numbers';
import {Card} from '../common/Card';

const GridLines = memo(function PaperGridLines() {
  const {width, height, scaleSize} = useMetrics();
  const pitch = scaleSize(20, 32);
  const path = [
    ...createRange(Math.floor(width / pitch), 1).map(
      index => `M${index * pitch} 0V${height}`,
    ),
    ...createRange(Math.floor(height / pitch), 1).map(
      index => `M0 ${index * pitch}H${width}`,
    ),
  ].join('');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gridLines]}>
      <Svg width="100%" height="100%">
        <Path d={path} stroke={COLORS.paperGrid} strokeWidth={1} />
      </Svg>
    </View>
  );
});

interface PaperSheetProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The work surface: a card of squared exercise paper. */
export function PaperSheet({style, children}: PaperSheetProps) {
  const {spacing} = useMetrics();
  return (
    <Card style={[styles.sheet, {padding: spacing, gap: spacing / 2}, style]}>
      <GridLines />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {flex: 1, overflow: 'hidden'},
  gridLines: {pointerEvents: 'none'},
});
