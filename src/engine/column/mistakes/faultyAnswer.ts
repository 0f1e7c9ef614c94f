import type {FinalAnswer} from '../../../types/games/column';
import type {MistakeId, VoiceKey} from '../../../types/message';
import {
  joinDigitsWithCarry,
  traceColumns,
  type ColumnRule,
} from '../arithmetic';

export interface FaultyAnswer extends FinalAnswer {
  mistakeId: MistakeId;
  familyHintKey?: VoiceKey;
}

export type FaultyRule = [mistakeId: MistakeId, rule: ColumnRule];

export function dropCarry(rule: ColumnRule): ColumnRule {
  return input => ({digit: rule(input).digit, carryOut: 0});
}

export function writeWholeTotal(rule: ColumnRule): ColumnRule {
  return input => {
    const {digit, carryOut} = rule(input);
    return {digit: carryOut * 10 + digit, carryOut: 0};
  };
}

export function swapCarry(rule: ColumnRule): ColumnRule {
  return input => {
    const {digit, carryOut} = rule(input);
    return carryOut > 0
      ? {digit: carryOut, carryOut: digit}
      : {digit, carryOut};
  };
}

/**
 * Runs each faulty rule twice: in every column, and with `correctRule` in the
 * last one, where many children write the whole total whatever they do elsewhere.
 */
export function listCarryFaults(
  operands: number[],
  correctRule: ColumnRule,
  faultyRules: FaultyRule[],
): FaultyAnswer[] {
  return faultyRules.flatMap(([mistakeId, faultyRule]) => {
    const variants: ColumnRule[] = [
      faultyRule,
      input => (input.isLast ? correctRule(input) : faultyRule(input)),
    ];
    return variants.map(rule => ({
      mistakeId,
      value: joinDigitsWithCarry(traceColumns(operands, rule)),
      familyHintKey: 'hints.column.carry',
    }));
  });
}
