import {StyleSheet, Text, type TextProps} from 'react-native';
import {COLORS, FONTS, TEXT_SIZES} from '../../config/tokens';
import {useMaxFontScale} from '../../hooks/useMaxFontScale';
import {useMetrics} from '../../hooks/useMetrics';

const LINE_HEIGHT_RATIO = 1.28;

// Titles are large already, and must stay on one line in a header.
const TITLE_MAX_FONT_SCALE = 1.3;

export interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_SIZES;
  /** An exact size for text inside a fixed shape. The system font scale does not apply to it. */
  size?: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
  isBold?: boolean;
}

export function Typography({
  variant = 'body',
  size,
  color = COLORS.ink,
  align,
  isBold = size !== undefined || (variant !== 'body' && variant !== 'caption'),
  style,
  ...textProps
}: TypographyProps) {
  const {scaleSize} = useMetrics();
  const maxFontScale = useMaxFontScale();
  const [phoneSize, tabletSize] = TEXT_SIZES[variant];
  const fontSize = size ?? scaleSize(phoneSize, tabletSize);
  const fontStyle = {
    color,
    fontSize,
    fontFamily: isBold ? FONTS.bold : FONTS.regular,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    textAlign: align,
  };
  return (
    <Text
      allowFontScaling={size === undefined}
      maxFontSizeMultiplier={
        variant === 'title' ? TITLE_MAX_FONT_SCALE : maxFontScale
      }
      style={[styles.text, fontStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
});
