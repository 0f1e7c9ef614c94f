import {createRange} from '../../../src/utils/numbers';

/** Lists every way to fill `slotCount` slots with distinct cards. */
export function listArrangements(
  cardCount: number,
  slotCount: number,
): number[][] {
  if (slotCount === 0) {
    return [[]];
  }
  return listArrangements(cardCount, slotCount - 1).flatMap(slots =>
    createRange(cardCount)
      .filter(cardIndex => !slots.includes(cardIndex))
      .map(cardIndex => [...slots, cardIndex]),
  );
}
