import {ALL_TABLES} from '../config/limits';
import {UNITS} from '../config/units';
import {countCompleted} from '../engine/progress/rewards';
import {EMPTY_RECORDS} from '../storage/defaults';
import type {RootState} from './createAppStore';

export const selectSettings = (state: RootState) => state.save.settings;

export const selectProfiles = (state: RootState) =>
  state.save.profileList.profiles;

export const selectRound = (state: RootState) => state.round;

/** Returns a new object on every call: compare it with shallowEqual. */
export function selectRoundProgress({round}: RootState) {
  return round && {...round, draft: undefined, previousDrafts: undefined};
}

export function selectActiveProfile(state: RootState) {
  return selectProfiles(state).find(
    ({id}) => id === state.session.activeProfileId,
  );
}

export function selectRecords(state: RootState, profileId: string | null) {
  return state.save.recordsByProfileId[profileId ?? ''] ?? EMPTY_RECORDS;
}

export function selectActiveRecords(state: RootState) {
  return selectRecords(state, state.session.activeProfileId);
}

export function selectActiveTables(state: RootState): number[] {
  return selectActiveProfile(state)?.tables ?? ALL_TABLES;
}

export function selectActiveUnits(state: RootState) {
  return selectActiveRecords(state).progress.units;
}

export function selectIsReviewAvailable(state: RootState): boolean {
  return selectActiveUnits(state).some(unit => unit.attempts > 0);
}

/** The cutscene that the active profile must see before the map, if any. */
export function selectPendingSceneId(state: RootState) {
  const profile = selectActiveProfile(state);
  if (profile && !profile.introSeen) {
    return 'intro';
  }
  const isMapCompleted =
    countCompleted(selectActiveUnits(state)) === UNITS.length;
  return isMapCompleted && !profile?.finaleSeen ? 'finale' : null;
}
