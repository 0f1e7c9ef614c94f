import {StyleSheet} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {SpringButton} from '../common/SpringButton';
import {Typography} from '../common/Typography';

const DIGIT_WIDTH_RATIO = 0.64;

export type AnswerBoxState = 'idle' | 'active' | 'right' | 'retry';

interface AnswerBoxProps {
  /** What the box holds, such as "quotient", for screen readers. */
  label: string;
  text: string;
  state: AnswerBoxState;
  fontSize: number;
  /** The minimum width in digits. It must not depend on the right answer. */
  digitCount?: number;
  testID?: string;
  onPress?(): void;
}

export function AnswerBox({
  label,
  text,
  state,
  fontSize,
  digitCount = 2,
  testID,
  onPress,
}: AnswerBoxProps) {
  const {translate} = useMessages();
  const padding = fontSize * 0.2;
  const sizeStyle = {
    width:
      fontSize * DIGIT_WIDTH_RATIO * Math.max(digitCount, text.length) +
      2 * (padding + BORDER_WIDTH),
    height: fontSize * 1.5,
  };
  return (
    <SpringButton
      activation="everyTap"
      testID={testID}
      aria-label={`${label}: ${text || translate('common.empty')}`}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.box, styles[state], sizeStyle]}>
      <Typography
        size={fontSize}
        color={state === 'right' ? COLORS.greenDark : COLORS.primaryDark}>
        {text}
      </Typography>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: BORDER_WIDTH, borderRadius: RADII.small},
  idle: {
    backgroundColor: COLORS.white,
    borderColor: COLORS.disabledBorder,
    borderStyle: 'dashed',
  },
  active: {backgroundColor: COLORS.primaryTint, borderColor: COLORS.primary},
  right: {backgroundColor: COLORS.greenTint, borderColor: COLORS.green},
  retry: {backgroundColor: COLORS.goldTint, borderColor: COLORS.gold},
});
