import type {OrderingDraft, OrderingQuestion} from '../../types/games/ordering';
import type {Marking} from '../../types/marking';
import type {GameRules} from '../../types/rules';
import {createSlotDraft, diagnoseSlots, getSlotsKey} from '../slots';
import {solveOrdering} from './numberOrder';
import {
  listOrderingHighlights,
  predictOrderingMistakes,
} from './orderingMistakes';
import {listOrderingSteps} from './orderingSteps';

function markDraft(
  question: OrderingQuestion,
  {slots}: OrderingDraft,
): Marking {
  if (slots.includes(null)) {
    return {verdict: 'unfinished', reasonKey: 'ordering.unfinished'};
  }
  const solution = solveOrdering(question);
  if (getSlotsKey(slots) === getSlotsKey(solution)) {
    return {verdict: 'right'};
  }
  return diagnoseSlots(slots, predictOrderingMistakes(question), {
    hintKey: 'hints.ordering.comparePair',
    highlights: listOrderingHighlights(slots, solution),
  });
}

export const orderingRules: GameRules<OrderingQuestion, OrderingDraft> = {
  createDraft: ({numbers}) => createSlotDraft(numbers.length),
  markDraft,
  prepareRetry: (_question, draft) => draft,
  explainAnswer: question => ({
    captions: listOrderingSteps(question).map(step => step.caption),
  }),
  predictMistakes: predictOrderingMistakes,
};
