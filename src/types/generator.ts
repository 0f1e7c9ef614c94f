import type {Random} from 'random';
import type {Question} from './games';
import type {Level, SubtractionMethod, TableFact} from './question';

export type GeneratorKey =
  | 'tables'
  | 'exactDivision'
  | 'addSubtractThreeDigits'
  | 'multiplyByOneDigit'
  | 'remainderByOneDigit'
  | 'compareFractions'
  | 'addSubtractFourDigits'
  | 'multiplyByTwoDigits'
  | 'matchDecimals'
  | 'addSubtractDecimals'
  | 'tessellations'
  | 'symmetry'
  | 'divideTwoDigitsByOne'
  | 'shapes'
  | 'charts'
  | 'divideByOneDigit'
  | 'remainderByTwoDigits'
  | 'addSubtractFractions'
  | 'compoundQuantities'
  | 'multiplyByThreeDigits'
  | 'divideByTwoDigits'
  | 'orderToMillion'
  | 'addSubtractToMillion';

export interface QuestionRequest {
  random: Random;
  level: Level;
  /**
   * Index in the round, 0–9. Content that every round must hold is tied to an
   * index. A review round may request an index at any level, and more than once.
   */
  index: number;
  /** True for two or three questions of a round. Puzzle units ignore it. */
  isStory: boolean;
  /** Keys of the round's earlier questions. A repeated key is requested again. */
  usedKeys: ReadonlySet<string>;
  subtractionMethod: SubtractionMethod;
  /** The multiplication tables to practise: a non-empty subset of 1–10. */
  tables: number[];
  /** The fact to ask, in the units whose questions have one. */
  fact?: TableFact;
}

export interface UnitGenerator {
  generateQuestion(request: QuestionRequest): Question;
  /** One or more fixed questions, whose worked answers the unit's method card shows in order. */
  createExamples(subtractionMethod: SubtractionMethod): Question[];
}
