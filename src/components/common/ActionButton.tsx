import {StyleSheet} from 'react-native';
import {RADII, TONES, type Tone} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {SpringButton, type SpringButtonProps} from './SpringButton';
import {getToneStyle} from './toneStyle';
import {Typography} from './Typography';

interface ActionButtonProps extends SpringButtonProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isSmall?: boolean;
}

export function ActionButton({
  label,
  icon,
  tone = 'primary',
  isSmall = false,
  style,
  ...buttonProps
}: ActionButtonProps) {
  const {scaleSize} = useMetrics();
  const color = TONES[tone].text;
  const sizeStyle = {
    minHeight: isSmall ? scaleSize(44, 50) : scaleSize(46, 70),
    paddingHorizontal: scaleSize(12, isSmall ? 16 : 28),
    borderBottomWidth: scaleSize(4, isSmall ? 4 : 7),
    gap: scaleSize(6, 10),
  };
  return (
    <SpringButton
      {...buttonProps}
      style={[
        styles.button,
        getToneStyle(tone),
        sizeStyle,
        buttonProps.disabled && styles.disabled,
        style,
      ]}>
      {icon && (
        <Icon
          name={icon}
          color={color}
          size={scaleSize(20, isSmall ? 22 : 30)}
        />
      )}
      <Typography
        variant={isSmall ? 'caption' : 'button'}
        isBold
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Typography>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', borderRadius: RADII.large},
  label: {flexShrink: 1},
  disabled: {opacity: 0.45},
});
