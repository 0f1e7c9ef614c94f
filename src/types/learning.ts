import type {TableFact} from './question';
import type {UnitId} from './unit';

export interface UnitLearning {
  unitId: UnitId;
  /** The log-odds of a right first try at level 3. */
  skill: number;
  /** The number of consecutive confident rounds, which sets the review interval. */
  streak: number;
  lastSequence: number;
}

export interface FactLearning {
  /** The smaller factor comes first. */
  fact: TableFact;
  hasBeenMissed: boolean;
  /** The number of right first tries since the last miss. */
  streak: number;
  lastSequence: number;
}

export interface AccuracyCount {
  questionCount: number;
  firstTryCount: number;
}

export interface DailyAccuracy extends AccuracyCount {
  /** The start of the day's first round. */
  startedAt: string;
}

export interface Learning {
  /** The highest attempt sequence number that this record includes. */
  appliedSequence: number;
  /** Only the units and facts that have been played. */
  units: UnitLearning[];
  facts: FactLearning[];
  /** The most recent days of play, in the order played. */
  days: DailyAccuracy[];
  total: AccuracyCount;
}
