import type {
  Calculation,
  ColumnDraft,
  ColumnQuestion,
} from '../../types/games/column';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {calculateAnswer} from '../../utils/calculation';
import {applyKey} from './editDraft';
import {createWrittenMethod} from './createWrittenMethod';
import {markDraft} from './markDraft';
import {predictMistakes} from './mistakes/predictMistakes';
import {listWrongCells} from './readWorking';

function createAnswerMessage(calculation: Calculation): Message {
  const {value, remainder} = calculateAnswer(calculation);
  if (remainder !== undefined) {
    return {key: 'expressions.remainder', values: {quotient: value, remainder}};
  }
  return {
    key: calculation.hasDecimals
      ? 'expressions.decimal'
      : 'expressions.integer',
    values: {value},
  };
}

export const columnRules: Required<GameRules<ColumnQuestion, ColumnDraft>> = {
  createDraft: question => ({
    digits: {},
    cursorId: createWrittenMethod(question).fields[0].cells[0].id,
  }),
  markDraft,
  prepareRetry: (question, {digits}) => ({
    digits,
    cursorId: listWrongCells(createWrittenMethod(question), digits)[0].id,
  }),
  explainAnswer: question => ({
    answer: createAnswerMessage(question),
    captions: createWrittenMethod(question).steps.map(step => step.caption),
  }),
  predictMistakes,
  keypad: {
    listOptionalKeys: ({operator}) =>
      operator === 'divide'
        ? ['previous', 'next']
        : ['previous', operator === 'subtract' ? 'borrow' : 'carry', 'next'],
    applyKey: (question, draft, key) =>
      applyKey(createWrittenMethod(question), draft, key),
  },
};
