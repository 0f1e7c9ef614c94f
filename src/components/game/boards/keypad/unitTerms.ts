import type {DecimalTask, Measure} from '../../../../types/games/keypad';
import type {Translate} from '../../../../types/message';
import type {Term} from './terms';

export function listCurrencyTerms({isMoney}: DecimalTask): Term[] {
  return isMoney ? [{type: 'unit', text: '€'}] : [];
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
