import type {Draft, Question} from './games';
import type {Marking} from './marking';
import type {Level} from './question';
import type {QuestionOutcome, RoundMode} from './save';
import type {UnitId} from './unit';

export interface RoundItem {
  question: Question;
  level: Level;
}

export type QuestionPhase = 'answering' | 'solved' | 'explaining';

export interface Round {
  mode: RoundMode;
  profileId: string;
  unitId: UnitId;
  status: 'running' | 'paused' | 'abandoned';
  /** The unit's stars before this round, from which new rewards are derived. */
  previousStars: number;
  items: RoundItem[];
  questionIndex: number;
  phase: QuestionPhase;
  draft: Draft;
  /** The draft before each change made on the board, oldest first. */
  previousDrafts: Draft[];
  marking: Marking | null;
  triesLeft: number;
  /** One entry for each question that has been checked at least once. */
  outcomes: QuestionOutcome[];
}

export type RoundProgress = Omit<Round, 'draft' | 'previousDrafts'>;
