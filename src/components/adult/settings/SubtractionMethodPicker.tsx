import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../../config/tokens';
import {createColumnQuestion} from '../../../engine/column/createColumnQuestion';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {SubtractionMethod} from '../../../types/question';
import {Icon} from '../../common/Icon';
import {SpringButton} from '../../common/SpringButton';
import {Typography} from '../../common/Typography';
import {SolvedBoard} from '../../game/SolvedBoard';

const METHODS: SubtractionMethod[] = ['equalAdditions', 'regrouping'];

interface MethodOptionProps {
  method: SubtractionMethod;
  isSelected: boolean;
  onPress(): void;
}

function MethodOption({method, isSelected, onPress}: MethodOptionProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const question = useMemo(
    () =>
      createColumnQuestion({
        operator: 'subtract',
        left: 532,
        right: 178,
        subtractionMethod: method,
      }),
    [method],
  );
  const label = translate(`settings.${method}`);
  return (
    <SpringButton
      activation="everyTap"
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      testID={`subtraction-${method}`}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selected,
        {padding: spacing / 2},
      ]}>
      <View aria-hidden style={[styles.picture, {height: scaleSize(130, 210)}]}>
        <SolvedBoard question={question} />
      </View>
      <View style={styles.caption}>
        {isSelected && (
          <Icon
            name="check"
            color={COLORS.primary}
            size={scaleSize(16, 22)}
            strokeWidth={3.5}
          />
        )}
        <Typography variant="caption" isBold style={styles.label}>
          {label}
        </Typography>
      </View>
    </SpringButton>
  );
}

interface SubtractionMethodPickerProps {
  selectedMethod: SubtractionMethod;
  onSelect(method: SubtractionMethod): void;
}

export function SubtractionMethodPicker({
  selectedMethod,
  onSelect,
}: SubtractionMethodPickerProps) {
  const {translate} = useMessages();
  const {spacing} = useMetrics();
  return (
    <View
      role="radiogroup"
      aria-label={translate('settings.subtraction')}
      style={{gap: spacing}}>
      {METHODS.map(method => (
        <MethodOption
          key={method}
          method={method}
          isSelected={method === selectedMethod}
          onPress={() => onSelect(method)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.disabled,
    backgroundColor: COLORS.white,
  },
  selected: {borderColor: COLORS.primary},
  picture: {alignSelf: 'stretch', pointerEvents: 'none'},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});
