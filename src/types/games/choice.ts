import type {QuestionBase} from '../question';

/** An exact division whose quotient is from 1 to 10. */
export interface ChoiceQuestion extends QuestionBase {
  gameType: 'choice';
  dividend: number;
  divisor: number;
}

export interface ChoiceDraft {
  choice: number | null;
  /** The choice of the first try, once it has been marked wrong. */
  firstChoice: number | null;
}
