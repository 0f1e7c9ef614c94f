import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import {Icon} from '../../common/Icon';
import type {IconName} from '../../common/iconPaths';
import {SpringButton, type SpringButtonProps} from '../../common/SpringButton';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';

/** Larger text would push the toolbar off a small phone and over the trail. */
export const MAX_TOOLBAR_FONT_SCALE = 1.3;

interface ToolbarButtonProps extends SpringButtonProps {
  icon: IconName;
  caption: string;
}

export function ToolbarButton({
  icon,
  caption,
  ...buttonProps
}: ToolbarButtonProps) {
  const {scaleSize} = useMetrics();
  const isLocked = Boolean(buttonProps.disabled);
  const sizeStyle = {
    minWidth: scaleSize(52, 76),
    minHeight: scaleSize(48, 72),
    paddingHorizontal: scaleSize(8, 14),
  };
  return (
    <SpringButton
      {...buttonProps}
      style={[styles.button, getToneStyle('panel'), sizeStyle]}>
      <Icon
        name={isLocked ? 'lock' : icon}
        size={scaleSize(21, 32)}
        color={isLocked ? COLORS.disabledBorder : COLORS.goldLight}
      />
      <Typography
        variant="caption"
        isBold
        color={isLocked ? COLORS.disabledBorder : COLORS.white}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {caption}
      </Typography>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.card},
});
