import type {ChoiceDraft, ChoiceQuestion} from '../../types/games/choice';
import type {Marking} from '../../types/marking';
import type {GameRules} from '../../types/rules';
import {filterUnambiguous} from '../diagnosis';
import {diagnoseChoice, METHOD_HINT_KEY} from './diagnoseChoice';
import {listChoiceSteps} from './listChoiceSteps';
import {predictQuotientMistakes} from './predictQuotientMistakes';

function markDraft(question: ChoiceQuestion, {choice}: ChoiceDraft): Marking {
  if (choice === null) {
    return {verdict: 'unfinished', reasonKey: 'choice.unfinished'};
  }
  if (choice * question.divisor === question.dividend) {
    return {verdict: 'right'};
  }
  // A hint that named the mistake would narrow the choices for a guesser.
  return {...diagnoseChoice(question, choice), hintKey: METHOD_HINT_KEY};
}

export const choiceRules: GameRules<ChoiceQuestion, ChoiceDraft> = {
  createDraft: () => ({choice: null, firstChoice: null}),
  markDraft,
  prepareRetry: (_question, {choice}) => ({choice: null, firstChoice: choice}),
  explainAnswer: (question, draft) => ({
    answer: {
      key: 'expressions.integer',
      values: {value: question.dividend / question.divisor},
    },
    captions: listChoiceSteps(question, draft).map(step => step.caption),
  }),
  // Rounds avoid questions with ambiguous predictions, but every table fact must be practised.
  predictMistakes: ({dividend, divisor}) =>
    filterUnambiguous(predictQuotientMistakes(dividend, divisor)),
};
