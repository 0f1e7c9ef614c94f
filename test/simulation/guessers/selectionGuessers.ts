import type {Relation} from '../../../src/types/games/compare';
import {chooseItem} from '../../../src/utils/random';
import type {Guesser} from './guesser';

export const choiceGuesser: Guesser<'choice'> = {
  guessDraft: (_question, random) => ({
    choice: random.int(1, 10),
    firstChoice: null,
  }),
};

/** Guesses among `signs`. The second try changes only the highlighted pair. */
export function createCompareGuesser(signs: Relation[]): Guesser<'compare'> {
  return {
    guessDraft: ({pairs}, random) => ({
      relations: pairs.map(() => chooseItem(random, signs)),
    }),
    reviseDraft: (_question, random, {draft, marking}) => ({
      relations: draft.relations.map((relation, index) =>
        marking.highlights.includes(String(index))
          ? chooseItem(random, signs)
          : relation,
      ),
    }),
  };
}
