import {useRef, useState, type ComponentRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useBackgroundListener} from '../../hooks/useBackgroundListener';
import {useIsMotionEnabled} from '../../hooks/useIsMotionEnabled';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {selectProfiles} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {Character} from '../art/cast/Character';
import {ActionButton} from '../common/ActionButton';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Typography} from '../common/Typography';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {AdultDialog, type AdultAction} from './AdultDialog';
import {ClassOverview} from './ClassOverview';
import {ChildReport} from './report/ChildReport';

export function AdultScreen({navigation}: ScreenProps<'Adult'>) {
  const {translate} = useMessages();
  const {height, scaleSize, spacing} = useMetrics();
  const isMotionEnabled = useIsMotionEnabled();
  const profiles = useAppSelector(selectProfiles);
  const [selectedProfileId, setSelectedProfileId] = useState<string | null>(
    null,
  );
  const [pendingAction, setPendingAction] = useState<AdultAction | null>(null);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const reportOffsetRef = useRef(0);
  const profile =
    profiles.find(({id}) => id === selectedProfileId) ?? profiles.at(0);

  // This screen is under every other adult screen, so leaving it locks them all.
  useBackgroundListener(() => navigation.popToTop());

  function selectProfile(profileId: string) {
    setSelectedProfileId(profileId);
    if (reportOffsetRef.current > height / 3) {
      scrollViewRef.current?.scrollTo({
        y: reportOffsetRef.current,
        animated: isMotionEnabled,
      });
    }
  }

  return (
    <Screen
      testID="screen-adult"
      backdropId="menu"
      overlay={
        profile &&
        pendingAction && (
          <AdultDialog
            profile={profile}
            action={pendingAction}
            onClose={() => setPendingAction(null)}
          />
        )
      }>
      <ScreenHeader title={translate('adult.title')}>
        <ActionButton
          isSmall
          testID="settings-open"
          tone="paper"
          icon="settings"
          label={translate('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <IconButton
          testID="about-open"
          icon="info"
          label={translate('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ScreenHeader>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, {gap: spacing}]}>
        {profile ? (
          <>
            <ClassOverview
              profiles={profiles}
              selectedProfileId={profile.id}
              onSelectProfile={selectProfile}
            />
            <View
              onLayout={event => {
                reportOffsetRef.current = event.nativeEvent.layout.y;
              }}>
              <ChildReport
                profile={profile}
                onEdit={() =>
                  navigation.navigate('Profile', {profileId: profile.id})
                }
                onRequestAction={setPendingAction}
              />
            </View>
          </>
        ) : (
          <Card style={styles.emptyState}>
            <Character
              characterId="orestis"
              pose="think"
              height={scaleSize(110, 320)}
            />
            <Typography align="center">{translate('adult.empty')}</Typography>
            <ActionButton
              icon="plus"
              label={translate('picker.add')}
              onPress={() => navigation.replace('Profile', {})}
            />
          </Card>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  emptyState: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 640,
    marginVertical: 'auto',
  },
});
