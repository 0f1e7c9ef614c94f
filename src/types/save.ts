import type {Draft, Question} from './games';
import type {Language} from './language';
import type {Learning} from './learning';
import type {MistakeId} from './message';
import type {SubtractionMethod, TableFact} from './question';
import type {UnitId} from './unit';

export type AvatarId = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

export interface Profile {
  id: string;
  /** Names the storage keys of the profile's records. A reset replaces it. */
  recordId: string;
  name: string;
  avatarId: AvatarId;
  createdAt: string;
  introSeen: boolean;
  finaleSeen: boolean;
  /** The multiplication tables to practise; absent means all ten. */
  tables?: number[];
}

export interface ProfileList {
  profiles: Profile[];
  /** Record ids whose keys a delete or a reset has yet to remove. */
  obsoleteRecordIds: string[];
}

export interface UnitProgress {
  unitId: UnitId;
  state: 'locked' | 'available' | 'completed';
  bestCorrect: number;
  stars: number;
  /** The number of finished rounds. */
  attempts: number;
  abandonedCount: number;
  lastPlayedAt: string | null;
}

export interface Progress {
  /** The highest attempt sequence number that `units` includes. */
  appliedSequence: number;
  /** One entry per unit, in unit order. */
  units: UnitProgress[];
}

export type RoundMode = 'unit' | 'review';

/** A wrong answer that at least one known mistake explains. */
export interface DiagnosedAnswer {
  mistakeIds: MistakeId[];
  question: Question;
  draft: Draft;
}

export interface QuestionOutcome {
  level: number;
  result: 'firstTry' | 'secondTry' | 'wrong';
  fact?: TableFact;
  diagnosedAnswer?: DiagnosedAnswer;
}

export interface Attempt {
  id: string;
  /** Orders a profile's attempts, because the device clock may be wrong. */
  sequence: number;
  unitId: UnitId;
  mode: RoundMode;
  startedAt: string;
  finishedAt: string | null;
  correct: number;
  wrong: number;
  status: 'in_progress' | 'finished' | 'abandoned';
  outcomes: QuestionOutcome[];
}

export interface AttemptLog {
  /** The most recent attempts, in ascending sequence. */
  attempts: Attempt[];
}

export interface ProfileRecords {
  attempts: AttemptLog;
  progress: Progress;
  learning: Learning;
}

export interface Settings {
  musicVolume: number;
  voiceVolume: number;
  subtitles: boolean;
  reduceMotion: boolean;
  keypadHand: 'left' | 'right';
  /** Null follows the device locale. */
  language: Language | null;
  subtractionMethod: SubtractionMethod;
}

export interface SaveData {
  profileList: ProfileList;
  recordsByProfileId: Record<string, ProfileRecords>;
  settings: Settings;
}
