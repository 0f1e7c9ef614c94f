import type {SlotDraft, Slots} from '../types/drag';
import {createRange} from '../utils/numbers';

export function createSlotDraft(slotCount: number): SlotDraft {
  return {slots: createRange(slotCount).map(() => null)};
}

/**
 * Moves a card to a slot, or to the tray when `slotIndex` is null. The card
 * that was in that slot goes to where the moved card came from.
 */
export function moveCard(
  slots: Slots,
  cardIndex: number,
  slotIndex: number | null,
): Slots {
  const displacedIndex = slotIndex === null ? null : slots[slotIndex];
  return slots.map((occupantIndex, index) => {
    if (index === slotIndex) {
      return cardIndex;
    }
    return occupantIndex === cardIndex ? displacedIndex : occupantIndex;
  });
}

export function getSlotsKey(slots: Slots): string {
  return slots.join();
}

export function getCardHighlight(cardIndex: number | null): string {
  return `card-${cardIndex}`;
}
