import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {SpringButton} from './SpringButton';
import {getToneStyle} from './toneStyle';
import {Typography} from './Typography';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Each option's testID is this prefix, a hyphen and its value. */
  testIDPrefix: string;
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  testIDPrefix,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const {scaleSize} = useMetrics();
  const sizeStyle = {
    paddingHorizontal: scaleSize(12, 20),
    minHeight: scaleSize(44, 52),
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, getToneStyle('lilac')]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <SpringButton
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            testID={`${testIDPrefix}-${option.value}`}
            activation="everyTap"
            onPress={() => onSelect(option.value)}
            style={[styles.segment, sizeStyle, isSelected && styles.selected]}>
            <Typography
              variant="caption"
              isBold
              color={isSelected ? COLORS.white : COLORS.primaryDark}>
              {option.label}
            </Typography>
          </SpringButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: RADII.large,
  },
  segment: {borderRadius: RADII.large},
  selected: {backgroundColor: COLORS.primary},
});
