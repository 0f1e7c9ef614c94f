import type {CellDigits, ColumnOperator} from './games/column';
import type {Message, Messages} from './message';

/** What a number is in the working, such as the quotient or the second partial product. */
export type NumberName = keyof Messages['column']['numbers'];

export interface GridPosition {
  rowIndex: number;
  /** 0 is the column of the first operand's last digit. Columns to its left are negative. */
  columnIndex: number;
}

export interface GridCell extends GridPosition {
  id: string;
  name: NumberName;
  /** The cell's place value as a power of ten, or null where naming it would reveal the answer's length. */
  exponent: number | null;
}

export interface PrintedCell extends GridCell {
  digit: number;
  /** A zero that only holds a place. */
  isFaint: boolean;
}

export interface InputCell extends GridCell {
  /** False for a leading zero, which may be written or left out. */
  isRequired: boolean;
  /** The cell ids of each number that this digit is calculated from. */
  operandIds: string[][];
  /** Where the carry into this column may be noted. */
  carryCell?: GridCell;
  /** The entry of CellDigits that notes that this column borrows. */
  borrowId?: string;
}

/** A run of input cells that holds one number. */
export interface Field {
  name: NumberName;
  /** In written order. */
  cells: InputCell[];
  /** What the field calculates when all earlier fields are right; null for a copied digit. */
  task: {operator: ColumnOperator; operands: number[]} | null;
  /** The field is hidden until the working reaches this stage. */
  stageIndex: number;
}

type SymbolShape =
  | {kind: 'heading'; exponent: number}
  | {kind: 'sign'; operator: ColumnOperator}
  | {kind: 'underline'; columnCount: number}
  | {kind: 'divider'; rowCount: number}
  | {kind: 'regrouped'; value: number}
  | {kind: 'separator' | 'tonos' | 'borrowedTen' | 'plusOne' | 'strike'};

/** Anything on the grid that is not a cell. `stageIndex` defaults to 0. */
export type GridSymbol = GridPosition & SymbolShape & {stageIndex?: number};

export interface MethodStep {
  caption: Message;
  /** The input cell that the step works towards; absent from the opening and closing steps. */
  cellId?: string;
  /** The cells that the step reads. */
  sourceIds: string[];
  writes: CellDigits;
}

export type RowSize = 'full' | 'half';

/** One calculation as it is laid out and carried out on paper. */
export interface WrittenMethod {
  rowSizes: RowSize[];
  printedCells: PrintedCell[];
  /** In written order. */
  fields: Field[];
  steps: MethodStep[];
  symbols: GridSymbol[];
  /** Lists the symbols that follow from what is written: borrow marks and tonos marks. */
  listAnnotations?(digits: CellDigits): GridSymbol[];
}
