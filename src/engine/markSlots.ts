import type {Slots} from '../types/drag';
import type {Marking, MistakePrediction} from '../types/marking';
import type {MessageKey, VoiceKey} from '../types/message';
import {createWrongMarking} from './diagnosis';
import {filterByAnswerKey} from './predictions';
import {getSlotsKey} from './slots';

interface SlotMarkingOptions {
  /** The index of the expected card of each slot. */
  solution: number[];
  predictions: MistakePrediction[];
  unfinishedKey: MessageKey;
  defaultHintKey: VoiceKey;
  listHighlights(slots: Slots, solution: number[]): string[];
}

/** Names a mistake only when it predicts every slot, since one misplaced card can be accidental. */
export function markSlots(
  slots: Slots,
  {
    solution,
    predictions,
    unfinishedKey,
    defaultHintKey,
    listHighlights,
  }: SlotMarkingOptions,
): Marking {
  if (slots.includes(null)) {
    return {verdict: 'unfinished', reasonKey: unfinishedKey};
  }
  const answerKey = getSlotsKey(slots);
  if (answerKey === getSlotsKey(solution)) {
    return {verdict: 'right'};
  }
  return createWrongMarking(filterByAnswerKey(predictions, answerKey), {
    hintKey: defaultHintKey,
    highlights: listHighlights(slots, solution),
  });
}
