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
import {WelcomeCast} from './WelcomeCast';

// With more profiles the cards need the whole width.
const MAX_PROFILES_BESIDE_CAST = 3;

export function PickerScreen({navigation}: ScreenProps<'Picker'>) {
  const store = useAppStore();
  const profiles = useAppSelector(selectProfiles);
  const {translate} = useMessages();
  const {isPortrait, scaleSize, spacing: gap} = useMetrics();
  const hasCast = profiles.length <= MAX_PROFILES_BESIDE_CAST;
  const cardSize =
    profiles.length === 0 ? scaleSize(160, 300) : scaleSize(124, 230);
  const columnCount = hasCast ? 2 : 4;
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

  const logo = <Logo height={scaleSize(70, 180)} />;
  return (
    <Screen testID="screen-picker" backdropId="menu">
      <View style={styles.header}>
        <LanguageControl />
        {!isPortrait && logo}
        <View style={[styles.adultCorner, {maxWidth: scaleSize(160, 220)}]}>
          <IconButton
            testID="adult-open"
            icon="adult"
            label={translate('picker.adults')}
            onPress={() => navigation.navigate('Gate')}
          />
        </View>
      </View>
      <ScrollView
        contentContainerStyle={[styles.body, !isPortrait && styles.row, {gap}]}>
        {isPortrait && logo}
        {hasCast && <WelcomeCast isFirstLaunch={profiles.length === 0} />}
        <View
          style={[
            styles.cards,
            {gap, maxWidth: columnCount * (cardSize + gap)},
          ]}>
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
                getToneStyle('gold'),
                {width: cardSize, minHeight: cardSize},
              ]}>
              <Icon
                name="plus"
                color={COLORS.primaryDark}
                size={cardSize * 0.55}
                strokeWidth={3.6}
              />
              <Typography isBold align="center">
                {translate('picker.add')}
              </Typography>
            </SpringButton>
          )}
        </View>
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
  adultCorner: {flexGrow: 1, alignItems: 'flex-end'},
  body: {flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly'},
  row: {flexDirection: 'row'},
  cards: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  addCard: {borderRadius: RADII.large},
});
