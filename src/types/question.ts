import type {Message} from './message';

/** 1 is the easiest form of a unit, 3 its standard skill and 5 its hardest form. */
export type Level = 1 | 2 | 3 | 4 | 5;

/** Two factors from 1 to 10, in either order. */
export type TableFact = [number, number];

export type SubtractionMethod = 'equalAdditions' | 'regrouping';

/** Questions and drafts are held in the store, so both must be JSON-serialisable. */
export interface QuestionBase {
  /** Equal for questions that count as the same, such as 3 × 7 and 7 × 3. */
  key: string;
  /** The sentence above the board: a task or a story problem. */
  prompt: Message;
  /** The calculation that the board draws, as text ("7 × 8"), for screen readers. */
  expression?: Message;
  /** The multiplication fact that the question practises. */
  fact?: TableFact;
}
