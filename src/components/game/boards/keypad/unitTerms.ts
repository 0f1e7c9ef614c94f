import type {DecimalTask, Measure} from '../../../../types/games/keypad';
import type {Language} from '../../../../types/language';
import type {Translate} from '../../../../types/message';
import {NOTATION} from '../../../../utils/notation';
import type {Term} from './terms';

const CURRENCY_TERM: Term = {type: 'unit', text: '€'};

/** Returns `amount` with the euro sign on the side that `language` uses, if the task is about money. */
export function listAmountTerms(
  amount: Term,
  {isMoney}: DecimalTask,
  language: Language,
): Term[] {
  if (!isMoney) {
    return [amount];
  }
  return NOTATION[language].isCurrencyFirst
    ? [CURRENCY_TERM, amount]
    : [amount, CURRENCY_TERM];
}

/** The name of a unit, in the grammatical number of `count`. */
export function createUnitTerm(
  measure: Measure,
  unit: 'major' | 'minor',
  count: number,
  translate: Translate,
): Term {
  const text = translate(`keypad.measures.${measure}.units.${unit}`, {count});
  return {type: 'unit', id: `${unit}Unit`, text};
}
