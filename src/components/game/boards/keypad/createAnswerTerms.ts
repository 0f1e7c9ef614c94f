import {getForm} from '../../../../engine/keypad/getForm';
import type {
  BoxId,
  ConversionTask,
  KeypadTask,
  QuantitySumTask,
} from '../../../../types/games/keypad';
import type {Language} from '../../../../types/language';
import type {Translate} from '../../../../types/message';
import {formatEntry} from '../../../../utils/notation';
import type {BoxTerm, Term} from './terms';
import {createUnitTerm, listAmountTerms} from './unitTerms';

/** Returns the right side of a task's equation, with `entries` in its boxes. */
export function createAnswerTerms(
  task: KeypadTask,
  entries: string[],
  language: Language,
  translate: Translate,
): Term[] {
  const boxIds = getForm(task.kind).listBoxIds(task);

  function createLabelledBox(
    id: BoxId,
    label: string,
    digitCount: number,
  ): BoxTerm {
    const index = boxIds.indexOf(id);
    const text = formatEntry(entries[index] ?? '', language);
    return {type: 'box', id, label, text, index, digitCount};
  }

  function createBox(id: Exclude<BoxId, 'major' | 'minor'>, digitCount = 2) {
    return createLabelledBox(id, translate(`keypad.boxes.${id}`), digitCount);
  }

  function createQuantityTerms({measure}: ConversionTask | QuantitySumTask) {
    const digitCounts = {major: 1, minor: boxIds.length === 1 ? 4 : 3};
    return (['major', 'minor'] as const)
      .filter(unit => boxIds.includes(unit))
      .flatMap((unit, index) => [
        createLabelledBox(
          unit,
          translate(`keypad.measures.${measure}.boxes.${unit}`),
          digitCounts[unit],
        ),
        createUnitTerm(measure, unit, Number(entries[index] ?? ''), translate),
      ]);
  }

  switch (task.kind) {
    case 'product':
      return [createBox('answer', 3)];
    case 'division':
      return [
        createBox('quotient'),
        {type: 'word', text: translate('keypad.remainderLink')},
        createBox('remainder'),
      ];
    case 'decimal':
      return listAmountTerms(createBox('answer', 5), task, language);
    case 'fraction':
      return [
        {
          type: 'fraction',
          numerator: createBox('numerator'),
          denominator: createBox('denominator'),
        },
      ];
    case 'conversion':
    case 'quantitySum':
      return createQuantityTerms(task);
  }
}
