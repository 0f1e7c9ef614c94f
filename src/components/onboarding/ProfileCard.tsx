import {StyleSheet, View} from 'react-native';
import {RADII} from '../../config/tokens';
import {sumStars} from '../../engine/progress/rewards';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {selectRecords} from '../../store/selectors';
import type {Profile} from '../../types/save';
import {Avatar} from '../art/avatars/Avatar';
import {SpringButton} from '../common/SpringButton';
import {StarIcon} from '../common/StarIcon';
import {getToneStyle} from '../common/toneStyle';
import {Typography} from '../common/Typography';

interface ProfileCardProps {
  profile: Profile;
  size: number;
  onPress(): void;
}

export function ProfileCard({profile, size, onPress}: ProfileCardProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const starCount = useAppSelector(state =>
    sumStars(selectRecords(state, profile.id).progress.units),
  );
  const avatarName = translate(`avatars.${profile.avatarId}`);
  return (
    <SpringButton
      testID="profile-card"
      aria-label={`${profile.name}, ${translate('common.stars', {count: starCount})}, ${avatarName}`}
      onPress={onPress}
      style={[
        styles.card,
        getToneStyle('paper'),
        {width: size, minHeight: size, padding: spacing / 2},
      ]}>
      <Avatar avatarId={profile.avatarId} size={size * 0.54} />
      <Typography isBold align="center" numberOfLines={2} style={styles.name}>
        {profile.name}
      </Typography>
      <View style={styles.stars}>
        <StarIcon size={scaleSize(16, 26)} />
        <Typography isBold>{starCount}</Typography>
      </View>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.large},
  name: {alignSelf: 'stretch'},
  stars: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
