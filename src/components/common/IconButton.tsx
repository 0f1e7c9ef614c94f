import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, TONES, type Tone} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {SpringButton, type SpringButtonProps} from './SpringButton';
import {getToneStyle} from './toneStyle';

interface IconButtonProps extends SpringButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  size?: number;
}

export const IconButton = memo(function RoundIconButton({
  icon,
  label,
  tone = 'panel',
  size,
  style,
  ...buttonProps
}: IconButtonProps) {
  const {scaleSize} = useMetrics();
  const diameter = size ?? scaleSize(MIN_TARGET_SIZE, 60);
  const shapeStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
  return (
    <SpringButton
      aria-label={label}
      {...buttonProps}
      style={[
        getToneStyle(tone),
        shapeStyle,
        buttonProps.disabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} color={TONES[tone].text} size={diameter * 0.52} />
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  disabled: {opacity: 0.4},
});
