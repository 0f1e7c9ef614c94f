import fc from 'fast-check';
import {Random} from 'random';
import type {Marking} from '../../../src/types/marking';
import type {Level} from '../../../src/types/question';

export const LEVEL_LISTS: Record<string, Level[]> = {
  easiest: [1, 1, 1, 1, 1, 2, 2, 2, 3, 3],
  standard: [1, 1, 2, 2, 3, 3, 4, 4, 5, 5],
  hardest: [3, 3, 4, 4, 4, 5, 5, 5, 5, 5],
};

export function listIndices(count: number): number[] {
  return [...Array(count).keys()];
}

export function getShare<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}

export function listMistakeIds(marking: Marking): string[] {
  return marking.verdict === 'wrong' ? marking.mistakeIds : [];
}

/** The share of `rounds` in which `isSolved` holds for at least five questions. */
export function getPassRate<Question>(
  rounds: Question[][],
  isSolved: (question: Question, random: Random) => boolean,
): number {
  const random = new Random('guesser');
  return getShare(
    rounds,
    round => round.filter(question => isSolved(question, random)).length >= 5,
  );
}

/** Lists every way to fill `slotCount` slots with distinct cards. */
export function listArrangements(
  cardCount: number,
  slotCount: number,
): number[][] {
  if (slotCount === 0) {
    return [[]];
  }
  return listArrangements(cardCount, slotCount - 1).flatMap(slots =>
    listIndices(cardCount)
      .filter(cardIndex => !slots.includes(cardIndex))
      .map(cardIndex => [...slots, cardIndex]),
  );
}

/** Lists the indices of the highlights named `${prefix}-N`. */
export function listHighlightIndices(
  marking: Marking,
  prefix: string,
): number[] {
  return (marking.verdict === 'wrong' ? marking.highlights : [])
    .filter(highlight => highlight.startsWith(prefix))
    .map(highlight => Number(highlight.split('-')[1]));
}

/** Returns a function that runs an assertion on seeded rounds of every level list. */
export function createRoundProperty<Question>(
  generateRound: (seed: number, levels: Level[]) => Question[],
) {
  const roundArbitrary = fc
    .tuple(fc.nat(), fc.constantFrom(...Object.values(LEVEL_LISTS)))
    .map(([seed, levels]) => generateRound(seed, levels));
  return (assertRound: (round: Question[]) => void) =>
    fc.assert(fc.property(roundArbitrary, assertRound), {seed: 1, numRuns: 40});
}
