import {ScrollView, StyleSheet, View} from 'react-native';
import {MAX_PROFILES} from '../../config/limits';
import {COLORS, RADII} from '../../config/tokens';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAppStore} from '../../hooks/useAppStore';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useMusic} from '../../hooks/useMusic';
import {selectPendingSceneId, selectProfiles} from '../../store/selectors';
import {activateProfile} from '../../store/sessionSlice';
import type {ScreenProps} from '../../types/navigation';
import {Logo} from '../art/Logo';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {LanguageControl} from '../common/LanguageControl';
import {SpringButton} from '../common/SpringButton';
import {getToneStyle} from '../common/toneStyle';
import {Typography} from '../common/Typography';
import {Screen} from '../layout/Screen';
import {ProfileCard} from './ProfileCard';

export function PickerScreen({navigation}: ScreenProps<'Picker'>) {
  const store = useAppStore();
  const profiles = useAppSelector(selectProfiles);
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const cardSize = scaleSize(120, 210);
  useMusic('menu');

  function openProfile(profileId: string) {
    store.dispatch(activateProfile(profileId));
    const sceneId = selectPendingSceneId(store.getState());
    if (sceneId) {
      navigation.navigate('Scene', {sceneId});
    } else {
      navigation.navigate('Map');
    }
  }

  return (
    <Screen testID="screen-picker" backdropId="menu">
      <View style={styles.header}>
        <LanguageControl />
        <Logo height={scaleSize(60, 150)} />
        <IconButton
          testID="adult-open"
          icon="adult"
          label={translate('picker.adults')}
          onPress={() => navigation.navigate('Gate')}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.cards, {gap: spacing}]}>
        {profiles.map(profile => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            size={cardSize}
            onPress={() => openProfile(profile.id)}
          />
        ))}
        {profiles.length < MAX_PROFILES && (
          <SpringButton
            testID="profile-add"
            onPress={() => navigation.navigate('Profile', {})}
            style={[
              styles.addCard,
              getToneStyle('primary'),
              {width: cardSize, minHeight: cardSize},
            ]}>
            <Icon
              name="plus"
              color={COLORS.white}
              size={cardSize * 0.5}
              strokeWidth={3.4}
            />
            <Typography isBold align="center" color={COLORS.white}>
              {translate('picker.add')}
            </Typography>
          </SpringButton>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  cards: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  addCard: {borderRadius: RADII.large},
});
