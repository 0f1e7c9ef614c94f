import type {QuestionBase, SubtractionMethod} from '../question';

export type ColumnOperator = 'add' | 'subtract' | 'multiply' | 'divide';

export interface Calculation {
  operator: ColumnOperator;
  left: number;
  right: number;
  /** The operands and the result are counts of hundredths. Addition and subtraction only. */
  hasDecimals: boolean;
}

export interface ColumnQuestion extends QuestionBase, Calculation {
  gameType: 'column';
  subtractionMethod: SubtractionMethod;
}

/** Written digits by cell id. An empty cell has no entry. */
export type CellDigits = Partial<Record<string, number>>;

export interface ColumnDraft {
  digits: CellDigits;
  /** The id of the cell that the next digit is written in. */
  cursorId: string;
}

export interface FinalAnswer {
  /** The result or the quotient, in hundredths when the calculation has decimals. */
  value: number;
  /** Division only. Defaults to 0. */
  remainder?: number;
}
