import type {Marking} from '../../src/types/marking';

export interface MarkedAnswer {
  marking: Marking;
  /** The right answer in Greek notation. */
  expectedText: string;
}
