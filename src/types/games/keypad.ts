import type {QuestionBase, SubtractionMethod} from '../question';

export type AdditiveOperator = 'add' | 'subtract';

export interface ProductTask {
  kind: 'product';
  left: number;
  right: number;
}

export interface DivisionTask {
  kind: 'division';
  dividend: number;
  divisor: number;
}

/** `left` and `right` are counts of hundredths. */
export interface DecimalTask {
  kind: 'decimal';
  operator: AdditiveOperator;
  left: number;
  right: number;
  /** Prices are written with two decimal digits or none. */
  isMoney: boolean;
  subtractionMethod: SubtractionMethod;
}

/** `left` and `right` are the numerators. */
export interface FractionTask {
  kind: 'fraction';
  operator: AdditiveOperator;
  left: number;
  right: number;
  denominator: number;
}

export type Measure = 'length' | 'mass' | 'time';

/** `total` is in the measure's minor unit: centimetres, grams or minutes. */
export interface ConversionTask {
  kind: 'conversion';
  measure: Measure;
  total: number;
  target: 'minor' | 'compound';
}

/** A sum or difference that needs regrouping. `left` and `right` are in the minor unit. */
export interface QuantitySumTask {
  kind: 'quantitySum';
  measure: Measure;
  operator: AdditiveOperator;
  left: number;
  right: number;
}

interface KeypadTasks {
  product: ProductTask;
  division: DivisionTask;
  decimal: DecimalTask;
  fraction: FractionTask;
  conversion: ConversionTask;
  quantitySum: QuantitySumTask;
}

export type KeypadTaskKind = keyof KeypadTasks;

export type KeypadTask<Kind extends KeypadTaskKind = KeypadTaskKind> =
  KeypadTasks[Kind];

export type BoxId =
  | 'answer'
  | 'quotient'
  | 'remainder'
  | 'numerator'
  | 'denominator'
  | 'major'
  | 'minor';

export interface KeypadQuestion extends QuestionBase {
  gameType: 'keypad';
  task: KeypadTask;
}

export interface KeypadDraft {
  /** The text of each box. The decimal separator is "." in every language. */
  entries: string[];
  activeIndex: number;
  /** The entries of the first try, once it has been marked wrong. */
  firstEntries: string[] | null;
}
