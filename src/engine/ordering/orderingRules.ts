import type {OrderingDraft, OrderingQuestion} from '../../types/games/ordering';
import type {Marking} from '../../types/marking';
import type {GameRules} from '../../types/rules';
import {markSlots} from '../markSlots';
import {createSlotDraft} from '../slots';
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
  return markSlots(slots, {
    solution: solveOrdering(question),
    predictions: predictOrderingMistakes(question),
    unfinishedKey: 'ordering.unfinished',
    defaultHintKey: 'hints.ordering.comparePair',
    listHighlights: listOrderingHighlights,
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
