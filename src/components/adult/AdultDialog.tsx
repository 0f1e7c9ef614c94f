import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {resetProgress} from '../../store/profileThunks';
import {deleteProfile, openUnits} from '../../store/saveSlice';
import {selectProfiles} from '../../store/selectors';
import type {Profile} from '../../types/save';
import type {UnitId} from '../../types/unit';
import {ActionButton} from '../common/ActionButton';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {ProfileLabel} from './ProfileLabel';

export type AdultAction =
  {kind: 'delete' | 'reset'} | {kind: 'open'; unitIds: UnitId[]; title: string};

interface AdultDialogProps {
  profile: Profile;
  action: AdultAction;
  onClose(): void;
}

/** Asks before an adult's action on a child, and carries it out. */
export function AdultDialog({profile, action, onClose}: AdultDialogProps) {
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const {translate} = useMessages();

  function applyAction(targets: Profile[]) {
    onClose();
    for (const {id: profileId} of targets) {
      if (action.kind === 'open') {
        dispatch(openUnits({profileId, unitIds: action.unitIds}));
      } else if (action.kind === 'reset') {
        dispatch(resetProgress(profileId));
      } else {
        dispatch(deleteProfile({profileId}));
      }
    }
  }

  return (
    <ConfirmDialog
      illustration={<ProfileLabel profile={profile} />}
      title={
        action.kind === 'open'
          ? action.title
          : translate(`adult.${action.kind}.title`)
      }
      message={translate(`adult.${action.kind}.message`)}
      confirmLabel={translate(`adult.${action.kind}.confirm`)}
      onConfirm={() => applyAction([profile])}
      onCancel={onClose}>
      {action.kind === 'open' && profiles.length > 1 && (
        <ActionButton
          testID="confirm-all"
          label={translate('adult.open.confirmAll')}
          onPress={() => applyAction(profiles)}
        />
      )}
    </ConfirmDialog>
  );
}
