import {StyleSheet, TextInput} from 'react-native';
import {BORDER_WIDTH, COLORS, FONTS, RADII} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';

// Far above the name limit, which is counted in graphemes and reported with a message.
const MAX_INPUT_LENGTH = 500;

interface NameFieldProps {
  value: string;
  hasError: boolean;
  onChangeText(text: string): void;
}

export function NameField({value, hasError, onChangeText}: NameFieldProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  return (
    <TextInput
      testID="name-input"
      aria-label={translate('profile.nameLabel')}
      placeholder={translate('profile.namePlaceholder')}
      placeholderTextColor={COLORS.inkMuted}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_INPUT_LENGTH}
      maxFontSizeMultiplier={1.5}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      enterKeyHint="done"
      style={[
        styles.input,
        hasError && styles.invalid,
        {fontSize: scaleSize(18, 30), minHeight: scaleSize(46, 70)},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 140,
    paddingHorizontal: 16,
    paddingVertical: 0,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.primaryLight,
    backgroundColor: COLORS.white,
    color: COLORS.ink,
    fontFamily: FONTS.regular,
  },
  invalid: {borderColor: COLORS.gold},
});
