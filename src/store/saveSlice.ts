import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_PROFILES} from '../config/limits';
import {openUnit} from '../engine/progress/applyAttempt';
import {DEFAULT_SETTINGS, EMPTY_RECORDS} from '../storage/defaults';
import type {Profile, ProfileRecords, SaveData, Settings} from '../types/save';
import type {UnitId} from '../types/unit';

type ProfileAction<Payload = unknown> = PayloadAction<
  {profileId: string} & Payload
>;

type ProfileChanges = Partial<
  Pick<Profile, 'name' | 'avatarId' | 'introSeen' | 'finaleSeen' | 'tables'>
>;

const initialState: SaveData = {
  profileList: {profiles: [], obsoleteRecordIds: []},
  recordsByProfileId: {},
  settings: DEFAULT_SETTINGS,
};

function findProfile(save: SaveData, profileId: string) {
  return save.profileList.profiles.find(profile => profile.id === profileId);
}

export const saveSlice = createSlice({
  name: 'save',
  initialState,
  reducers: {
    restoreSave: (_save, action: PayloadAction<SaveData>) => action.payload,

    addProfile(save, {payload: profile}: PayloadAction<Profile>) {
      if (save.profileList.profiles.length < MAX_PROFILES) {
        save.profileList.profiles.push(profile);
        save.recordsByProfileId[profile.id] = EMPTY_RECORDS;
      }
    },

    updateProfile(save, {payload}: ProfileAction<{changes: ProfileChanges}>) {
      const profile = findProfile(save, payload.profileId);
      if (profile) {
        Object.assign(profile, payload.changes);
      }
    },

    deleteProfile(save, {payload}: ProfileAction) {
      const profile = findProfile(save, payload.profileId);
      if (profile) {
        const {profiles, obsoleteRecordIds} = save.profileList;
        obsoleteRecordIds.push(profile.recordId);
        delete save.recordsByProfileId[profile.id];
        profiles.splice(profiles.indexOf(profile), 1);
      }
    },

    replaceRecords(save, {payload}: ProfileAction<{recordId: string}>) {
      const profile = findProfile(save, payload.profileId);
      if (profile) {
        save.profileList.obsoleteRecordIds.push(profile.recordId);
        profile.recordId = payload.recordId;
        profile.finaleSeen = false;
        save.recordsByProfileId[profile.id] = EMPTY_RECORDS;
      }
    },

    setRecords(save, {payload}: ProfileAction<{records: ProfileRecords}>) {
      if (findProfile(save, payload.profileId)) {
        save.recordsByProfileId[payload.profileId] = payload.records;
      }
    },

    openUnits(save, {payload}: ProfileAction<{unitIds: UnitId[]}>) {
      const {progress} = save.recordsByProfileId[payload.profileId];
      progress.units = progress.units.map(unit =>
        payload.unitIds.includes(unit.unitId) ? openUnit(unit) : unit,
      );
    },

    clearObsoleteRecordIds({profileList}, action: PayloadAction<string[]>) {
      profileList.obsoleteRecordIds = profileList.obsoleteRecordIds.filter(
        recordId => !action.payload.includes(recordId),
      );
    },

    updateSettings(save, action: PayloadAction<Partial<Settings>>) {
      Object.assign(save.settings, action.payload);
    },
  },
});

export const {
  restoreSave,
  addProfile,
  updateProfile,
  deleteProfile,
  replaceRecords,
  setRecords,
  openUnits,
  clearObsoleteRecordIds,
  updateSettings,
} = saveSlice.actions;
