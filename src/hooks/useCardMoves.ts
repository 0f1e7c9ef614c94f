import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {moveCard} from '../engine/slots';
import type {BoardProps} from '../types/board';
import type {SlotDraft} from '../types/drag';
import {useAudio} from './useAudio';
import {useDraftHistory} from './useDraftHistory';

/** Turns drops and taps on a board of cards and slots into changes of its draft. */
export function useCardMoves(board: BoardProps<unknown, SlotDraft>) {
  const {slots} = board.draft;
  const audio = useAudio();
  const {canUndo, commitDraft, undoChange} = useDraftHistory(board);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function dropCard(cardIndex: number, slotIndex: number | null) {
    setSelectedIndex(null);
    commitDraft({slots: moveCard(slots, cardIndex, slotIndex)});
  }

  function toggleSelection(cardIndex: number) {
    audio.playEffect('key');
    setSelectedIndex(cardIndex === selectedIndex ? null : cardIndex);
  }

  function tapSlot(slotIndex: number) {
    const cardIndex = slots[slotIndex];
    if (selectedIndex !== null) {
      dropCard(selectedIndex, slotIndex);
    } else if (cardIndex !== null) {
      toggleSelection(cardIndex);
    }
  }

  function tapTray(cardIndex: number) {
    if (!slots.includes(cardIndex)) {
      toggleSelection(cardIndex);
    } else if (selectedIndex !== null) {
      dropCard(selectedIndex, null);
    }
  }

  function tapCard(cardIndex: number) {
    if (slots.includes(cardIndex)) {
      tapSlot(slots.indexOf(cardIndex));
    } else {
      tapTray(cardIndex);
    }
  }

  function undoMove() {
    setSelectedIndex(null);
    undoChange();
  }

  return {
    selectedIndex: board.isLocked ? null : selectedIndex,
    canUndo,
    dropCard,
    tapCard,
    tapSlot,
    tapTray,
    undoMove: useLatestCallback(undoMove),
  };
}
