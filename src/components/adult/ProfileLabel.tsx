import {StyleSheet, View} from 'react-native';
import {useMetrics} from '../../hooks/useMetrics';
import type {Profile} from '../../types/save';
import {Avatar} from '../art/avatars/Avatar';
import {Typography} from '../common/Typography';

interface ProfileLabelProps {
  profile: Profile;
}

export function ProfileLabel({profile}: ProfileLabelProps) {
  const {scaleSize, spacing} = useMetrics();
  return (
    <View style={[styles.label, {gap: spacing}]}>
      <Avatar avatarId={profile.avatarId} size={scaleSize(40, 60)} />
      <Typography variant="heading" role="heading" style={styles.name}>
        {profile.name}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  name: {flexShrink: 1},
});
