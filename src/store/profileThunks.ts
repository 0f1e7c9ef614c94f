import type {Profile} from '../types/save';
import type {AppThunk} from './createAppStore';
import {addProfile, replaceRecords} from './saveSlice';
import {activateProfile} from './sessionSlice';

/** Adds a profile and makes it the active one, unless the profile limit is reached. */
export function createProfile(
  fields: Pick<Profile, 'name' | 'avatarId'>,
): AppThunk {
  return (dispatch, getState, {services}) => {
    const id = services.createId();
    dispatch(
      addProfile({
        ...fields,
        id,
        recordId: id,
        createdAt: services.getCurrentDate().toISOString(),
        introSeen: false,
        finaleSeen: false,
      }),
    );
    if (id in getState().save.recordsByProfileId) {
      dispatch(activateProfile(id));
    }
  };
}

export function resetProgress(profileId: string): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(replaceRecords({profileId, recordId: services.createId()}));
  };
}
