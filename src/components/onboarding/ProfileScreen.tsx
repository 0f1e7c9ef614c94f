import {useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../config/limits';
import {COLORS} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useBackInterceptor} from '../../hooks/useBackInterceptor';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useOpenMap} from '../../hooks/useOpenMap';
import {createProfile} from '../../store/profileThunks';
import {updateProfile} from '../../store/saveSlice';
import {selectProfiles} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {findFreeAvatarId, listNamesakeAvatarIds} from '../../utils/avatars';
import {parseProfileName} from '../../utils/profileName';
import {ActionButton} from '../common/ActionButton';
import {Card} from '../common/Card';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {Typography} from '../common/Typography';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {AvatarGrid} from './AvatarGrid';
import {NameField} from './NameField';

export function ProfileScreen({navigation, route}: ScreenProps<'Profile'>) {
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const {translate} = useMessages();
  const {isPortrait, scaleSize, spacing} = useMetrics();
  const profiles = useAppSelector(selectProfiles);
  const editedProfile = profiles.find(({id}) => id === route.params.profileId);
  const otherProfiles = profiles.filter(profile => profile !== editedProfile);

  const initialName = editedProfile?.name ?? '';
  const [nameInput, setNameInput] = useState(initialName);
  const [preferredAvatarId, setPreferredAvatarId] = useState(
    editedProfile?.avatarId ?? findFreeAvatarId(otherProfiles),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  const parsedName = parseProfileName(nameInput);
  const takenIds = parsedName.isValid
    ? listNamesakeAvatarIds(otherProfiles, parsedName.name)
    : [];
  const avatarId = takenIds.includes(preferredAvatarId)
    ? findFreeAvatarId(otherProfiles)
    : preferredAvatarId;
  const errorText =
    !parsedName.isValid && (hasSubmitted || parsedName.error === 'tooLong')
      ? translate(`profile.errors.${parsedName.error}`, {max: MAX_NAME_LENGTH})
      : null;
  const noticeText =
    errorText ?? (takenIds.length > 0 ? translate('profile.namesake') : null);
  useAnnouncement(noticeText);

  function requestExit() {
    Keyboard.dismiss();
    setIsConfirmingExit(true);
  }
  useBackInterceptor(
    nameInput.trim() !== initialName && !isConfirmingExit ? requestExit : null,
  );

  function saveProfile() {
    setHasSubmitted(true);
    if (!parsedName.isValid) {
      return;
    }
    Keyboard.dismiss();
    const fields = {name: parsedName.name, avatarId};
    if (editedProfile) {
      dispatch(updateProfile({profileId: editedProfile.id, changes: fields}));
      navigation.pop();
    } else {
      dispatch(createProfile(fields));
      openMap();
    }
  }

  const exitDialog = isConfirmingExit && (
    <ConfirmDialog
      title={translate('profile.exitTitle')}
      message={translate('profile.exitMessage')}
      confirmLabel={translate('profile.exitConfirm')}
      onConfirm={() => navigation.pop()}
      onCancel={() => setIsConfirmingExit(false)}
    />
  );

  // The field, its message and Save are at the top, above a phone's keyboard.
  return (
    <Screen testID="screen-profile" backdropId="menu" overlay={exitDialog}>
      <ScreenHeader
        title={translate(
          editedProfile ? 'profile.editTitle' : 'profile.createTitle',
        )}>
        <ActionButton
          testID="save"
          tone="green"
          icon="check"
          label={translate('profile.save')}
          onPress={saveProfile}
        />
      </ScreenHeader>
      <Card
        style={[styles.card, !isPortrait && {maxHeight: scaleSize(400, 560)}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={[styles.form, {gap: spacing}]}>
          <View style={[styles.nameRow, {gap: spacing}]}>
            <Typography variant="heading">
              {translate('profile.nameLabel')}
            </Typography>
            <NameField
              value={nameInput}
              hasError={errorText !== null}
              onChangeText={setNameInput}
            />
          </View>
          {noticeText !== null && (
            <Typography
              testID="name-notice"
              role="alert"
              isBold
              color={COLORS.goldDark}>
              {noticeText}
            </Typography>
          )}
          <Typography variant="heading">
            {translate('profile.avatarLabel')}
          </Typography>
          <AvatarGrid
            selectedId={avatarId}
            takenIds={takenIds}
            onSelect={setPreferredAvatarId}
          />
        </ScrollView>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  form: {flexGrow: 1},
  nameRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
});
