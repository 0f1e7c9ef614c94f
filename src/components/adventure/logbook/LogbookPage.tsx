import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS, RADII} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import {createRange} from '../../../utils/numbers';

interface LogbookPageProps {
  children: ReactNode;
}

/** A ruled page. It scrolls when a long list or large text overflows it. */
export function LogbookPage({children}: LogbookPageProps) {
  const {width, height, spacing, scaleSize} = useMetrics();
  const lineGap = scaleSize(22, 34);
  const linePath = createRange(Math.ceil(height / lineGap))
    .map(index => `M0 ${(index + 1) * lineGap}H${width}`)
    .join('');
  const spacingStyle = {
    gap: spacing,
    paddingHorizontal: scaleSize(12, 32),
    paddingVertical: scaleSize(6, 28),
  };
  return (
    <View style={styles.page}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}>
        <Path d={linePath} stroke={COLORS.paperGrid} strokeWidth={1.5} />
      </Svg>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, spacingStyle]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: COLORS.paper,
    borderRadius: RADII.small,
    borderBottomWidth: 4,
    borderColor: COLORS.paperBorder,
  },
  content: {flexGrow: 1},
});
