import isEqual from 'fast-deep-equal';
import useLatestCallback from 'use-latest-callback';
import type {BoardProps} from '../types/board';
import {useAudio} from './useAudio';

/** Commits and undoes the changes of a board's draft, each with its sound effect. */
export function useDraftHistory<Draft>({
  draft,
  onChangeDraft,
  onUndo,
}: BoardProps<unknown, Draft>) {
  const audio = useAudio();

  function commitDraft(nextDraft: Draft) {
    if (!isEqual(nextDraft, draft)) {
      audio.playEffect('snap');
      onChangeDraft(nextDraft);
    }
  }

  function undoChange() {
    audio.playEffect('key');
    onUndo?.();
  }

  return {
    canUndo: onUndo !== undefined,
    commitDraft,
    undoChange: useLatestCallback(undoChange),
  };
}
