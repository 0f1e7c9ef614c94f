import {StyleSheet, View} from 'react-native';
import {TEXT_SIZES} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {StackedFraction} from './StackedFraction';
import {Typography, type TypographyProps} from './Typography';

const FRACTION_PATTERN = /(\d+)\/(\d+)/;
const OPERATOR_PATTERN = /(\d) ([+−×:÷=<>]) (?=\d)/g;
const FRACTION_SIZE_RATIO = 0.8;
const WORD_GAP_RATIO = 0.3;

interface MathTextProps extends Pick<
  TypographyProps,
  'variant' | 'color' | 'align' | 'isBold'
> {
  text: string;
}

/** Running text in which every "3/4" is drawn as a stacked fraction and no sum is split across lines. */
export function MathText({text, ...typographyProps}: MathTextProps) {
  const {scaleSize} = useMetrics();
  if (!FRACTION_PATTERN.test(text)) {
    return (
      <Typography {...typographyProps}>
        {text.replace(OPERATOR_PATTERN, '$1\u00A0$2\u00A0')}
      </Typography>
    );
  }

  const {variant = 'body', color, align} = typographyProps;
  const [phoneSize, tabletSize] = TEXT_SIZES[variant];
  const fontSize = scaleSize(phoneSize, tabletSize);
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={[
        styles.line,
        align === 'center' && styles.centered,
        {columnGap: fontSize * WORD_GAP_RATIO},
      ]}>
      {text.split(' ').map((word, index) => {
        const [prefix, numerator, denominator, suffix] =
          word.split(FRACTION_PATTERN);
        return (
          <View key={index} style={styles.word}>
            <Typography {...typographyProps}>{prefix}</Typography>
            {numerator !== undefined && (
              <>
                <StackedFraction
                  numerator={numerator}
                  denominator={denominator}
                  size={fontSize * FRACTION_SIZE_RATIO}
                  color={color}
                />
                <Typography {...typographyProps}>{suffix}</Typography>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  centered: {justifyContent: 'center'},
  word: {flexDirection: 'row', alignItems: 'center'},
});
