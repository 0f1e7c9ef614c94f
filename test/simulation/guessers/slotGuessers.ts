import {getTargetHighlight} from '../../../src/engine/match/matchMistakes';
import {getCardHighlight} from '../../../src/engine/slots';
import type {Slots} from '../../../src/types/drag';
import {createRange} from '../../../src/utils/numbers';
import {drawUntil} from '../../../src/utils/random';
import type {Guesser} from './guesser';

/** The second try keeps every card before the highlighted target, and replaces that target's card. */
export const matchGuesser: Guesser<'match'> = {
  guessDraft: ({cards, targets}, random) => ({
    slots: random.shuffle(createRange(cards.length)).slice(0, targets.length),
  }),
  reviseDraft: (question, random, {draft, marking}) =>
    drawUntil(
      () => matchGuesser.guessDraft(question, random),
      ({slots}) => {
        const firstChangedIndex = slots.findIndex(
          (cardIndex, index) => cardIndex !== draft.slots[index],
        );
        return marking.highlights.includes(
          getTargetHighlight(firstChangedIndex),
        );
      },
    ),
  isSolvedByDiagnosis: true,
};

/** Returns the first card of `slots` that follows its successor in `order`. */
function findFirstInversion(slots: Slots, order: Slots): number | null {
  return (
    slots
      .slice(0, -1)
      .find(
        (cardIndex, index) =>
          order.indexOf(cardIndex) > order.indexOf(slots[index + 1]),
      ) ?? null
  );
}

/** The second try is an order for which the first try would get the same highlight. */
export const orderingGuesser: Guesser<'ordering'> = {
  guessDraft: ({numbers}, random) => ({
    slots: random.shuffle(createRange(numbers.length)),
  }),
  reviseDraft: (question, random, {draft, marking}) =>
    drawUntil(
      () => orderingGuesser.guessDraft(question, random),
      ({slots}) =>
        getCardHighlight(findFirstInversion(draft.slots, slots)) ===
        marking.highlights[0],
    ),
  isSolvedByDiagnosis: true,
};
