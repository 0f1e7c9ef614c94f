import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {Typography} from './Typography';

interface StackedFractionProps {
  numerator: number | string;
  denominator: number | string;
  /** The font size of each term. */
  size: number;
  color?: string;
}

export function StackedFraction({
  numerator,
  denominator,
  size,
  color = COLORS.ink,
}: StackedFractionProps) {
  const barStyle = {height: Math.max(1.5, size / 10), backgroundColor: color};
  const termStyle = {paddingHorizontal: size / 6};
  return (
    <View
      accessible
      role="img"
      aria-label={`${numerator}/${denominator}`}
      style={styles.fraction}>
      <Typography size={size} color={color} style={termStyle}>
        {numerator}
      </Typography>
      <View style={[styles.bar, barStyle]} />
      <Typography size={size} color={color} style={termStyle}>
        {denominator}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  fraction: {alignItems: 'center'},
  bar: {alignSelf: 'stretch', borderRadius: 4},
});
