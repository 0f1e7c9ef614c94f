import {sumNumbers} from '../../utils/numbers';
import {countDigits, getDigit} from './digits';

export interface ColumnInput {
  /** 0 for the rightmost column. */
  exponent: number;
  /** One digit for each operand, from the top. A blank counts as 0. */
  digits: number[];
  /** The carry, or the borrow to repay, from the previous column. */
  carryIn: number;
  isLast: boolean;
}

interface ColumnOutput {
  digit: number;
  carryOut: number;
}

/** What a method does in one column. A typical mistake is a different rule. */
export type ColumnRule = (input: ColumnInput) => ColumnOutput;

export type ColumnTrace = ColumnInput & ColumnOutput;

export function splitTotal(total: number): ColumnOutput {
  return {digit: total % 10, carryOut: Math.floor(total / 10)};
}

export function addColumn({digits, carryIn}: ColumnInput): ColumnOutput {
  return splitTotal(sumNumbers(digits) + carryIn);
}

export function subtractDigits(top: number, bottom: number): ColumnOutput {
  const carryOut = top < bottom ? Math.ceil((bottom - top) / 10) : 0;
  return {digit: top + 10 * carryOut - bottom, carryOut};
}

/** Equal additions and regrouping differ in their marks and words, not in their digits. */
export function subtractColumn({
  digits: [top, bottom],
  carryIn,
}: ColumnInput): ColumnOutput {
  return subtractDigits(top, bottom + carryIn);
}

export function createMultiplyRule(factor: number): ColumnRule {
  return ({digits: [digit], carryIn}) => splitTotal(digit * factor + carryIn);
}

/** Applies `rule` to each column of `operands`, from the right. */
export function traceColumns(
  operands: number[],
  rule: ColumnRule,
  minColumnCount = 1,
): ColumnTrace[] {
  const columnCount = Math.max(minColumnCount, ...operands.map(countDigits));
  const traces: ColumnTrace[] = [];
  let carryIn = 0;
  for (let exponent = 0; exponent < columnCount; exponent++) {
    const digits = operands.map(operand => getDigit(operand, exponent));
    const isLast = exponent === columnCount - 1;
    const {digit, carryOut} = rule({exponent, digits, carryIn, isLast});
    traces.push({exponent, digits, carryIn, isLast, digit, carryOut});
    carryIn = carryOut;
  }
  return traces;
}

/** Reads the digits written under the columns, after `leadingDigit`, as one number. */
export function joinDigits(traces: ColumnTrace[], leadingDigit = 0): number {
  // A faulty rule can write two digits under one column.
  return traces.reduceRight(
    (value, {digit}) => value * (digit < 10 ? 10 : 100) + digit,
    leadingDigit,
  );
}

/** Reads the result of a sum or a product, whose last carry is its first digit. */
export function joinDigitsWithCarry(traces: ColumnTrace[]): number {
  return joinDigits(traces, traces[traces.length - 1].carryOut);
}

/** One cycle of long division, which yields one digit of the quotient. */
export interface DivisionCycle {
  /** The exponent of the last dividend digit that the cycle uses. */
  exponent: number;
  partialDividend: number;
  quotientDigit: number;
  product: number;
  remainder: number;
}

export function traceDivision(
  dividend: number,
  divisor: number,
): DivisionCycle[] {
  const cycles: DivisionCycle[] = [];
  let remainder = 0;
  for (let exponent = countDigits(dividend) - 1; exponent >= 0; exponent--) {
    const partialDividend = remainder * 10 + getDigit(dividend, exponent);
    const quotientDigit = Math.floor(partialDividend / divisor);
    const product = quotientDigit * divisor;
    remainder = partialDividend - product;
    const isLeadingZero =
      cycles.length === 0 && quotientDigit === 0 && exponent > 0;
    if (!isLeadingZero) {
      cycles.push({
        exponent,
        partialDividend,
        quotientDigit,
        product,
        remainder,
      });
    }
  }
  return cycles;
}
