import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Size} from '../../../../types/geometry';
import {formatInteger} from '../../../../utils/notation';
import {Typography} from '../../../common/Typography';

/** Splits `text` around the digit at `digitIndex`, not counting group separators. */
function splitAtDigit(text: string, digitIndex: number) {
  const digitOffsets = [...text].flatMap((character, offset) =>
    /\d/.test(character) ? [offset] : [],
  );
  const offset = digitOffsets[digitIndex];
  return [text.slice(0, offset), text[offset], text.slice(offset + 1)];
}

interface StepNumberProps extends Size {
  value: number;
  isUnderlined: boolean;
  /** The only digit to underline, from the left; null underlines every digit. */
  digitIndex: number | null;
}

export const StepNumber = memo(function StepNumberText({
  value,
  isUnderlined,
  digitIndex,
  width,
  height,
}: StepNumberProps) {
  const {language} = useMessages();
  const text = formatInteger(value, language);
  const [prefix, middle, suffix] =
    isUnderlined && digitIndex !== null
      ? splitAtDigit(text, digitIndex)
      : ['', text, ''];
  return (
    <Typography
      size={Math.min(width * (text.length > 7 ? 0.16 : 0.19), height * 0.58)}
      color={COLORS.primaryDark}>
      {prefix}
      <Text style={isUnderlined && styles.underlined}>{middle}</Text>
      {suffix}
    </Typography>
  );
});

const styles = StyleSheet.create({
  underlined: {
    backgroundColor: COLORS.goldLight,
    color: COLORS.ink,
    textDecorationLine: 'underline',
  },
});
