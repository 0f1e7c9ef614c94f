import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Profile} from '../../../types/save';
import {Avatar} from '../../art/avatars/Avatar';
import {StarIcon} from '../../common/StarIcon';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';
import {MAX_TOOLBAR_FONT_SCALE} from './ToolbarButton';

interface ProfileBadgeProps {
  profile: Profile;
  starCount: number;
}

export function ProfileBadge({profile, starCount}: ProfileBadgeProps) {
  const {translate} = useMessages();
  const {scaleSize, isPortrait} = useMetrics();
  const variant = isPortrait ? 'caption' : 'button';
  const spacingStyle = {
    gap: scaleSize(4, 6),
    paddingLeft: scaleSize(3, 6),
    paddingRight: scaleSize(10, 14),
  };
  return (
    <View
      testID="map-profile"
      accessible
      role="img"
      aria-label={`${profile.name}, ${translate('common.stars', {count: starCount})}`}
      style={[styles.badge, getToneStyle('panel'), spacingStyle]}>
      <Avatar avatarId={profile.avatarId} size={scaleSize(38, 56)} />
      <Typography
        variant={variant}
        isBold
        color={COLORS.white}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.name}>
        {profile.name}
      </Typography>
      <StarIcon size={scaleSize(20, 30)} />
      <Typography
        variant={variant}
        isBold
        color={COLORS.goldLight}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {starCount}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
  },
  name: {flexShrink: 1, marginHorizontal: 3},
});
