import {AVATAR_IDS} from '../config/limits';
import type {AvatarId, Profile} from '../types/save';

/** There are more avatars than profiles, so one is always free. */
export function findFreeAvatarId(profiles: Profile[]): AvatarId {
  return AVATAR_IDS.filter(avatarId =>
    profiles.every(profile => profile.avatarId !== avatarId),
  )[0];
}

/** Removes case and accents, so that ΝΙΚΟΣ and Νίκος compare equal. */
function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ς/g, 'σ');
}

export function listNamesakeAvatarIds(
  profiles: Profile[],
  name: string,
): AvatarId[] {
  return profiles
    .filter(profile => foldName(profile.name) === foldName(name))
    .map(profile => profile.avatarId);
}
