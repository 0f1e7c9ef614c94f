import type {Level} from '../types/question';
import type {AvatarId} from '../types/save';

export const QUESTIONS_PER_ROUND = 10;
export const TRIES_PER_QUESTION = 2;
export const DEFAULT_LEVELS: Level[] = [1, 1, 2, 2, 3, 3, 4, 4, 5, 5];

/** The minimum number of correct answers for one, two and three stars. */
export const STAR_THRESHOLDS = [5, 8, 10];
export const MAX_STARS = STAR_THRESHOLDS.length;

export const MAX_NUMBER = 1_000_000;
export const ALL_TABLES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const MAX_PROFILES = 8;
export const MAX_NAME_LENGTH = 20;
export const AVATAR_IDS: AvatarId[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const GATE_TRIES = 3;
export const IDLE_TIMEOUT_MS = 3 * 60 * 1000;

export const MAX_STORED_ATTEMPTS = 20;
