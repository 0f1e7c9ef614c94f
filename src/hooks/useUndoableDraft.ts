import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import type {BoardProps} from '../types/board';
import {useAudio} from './useAudio';

/** Records each change of a draft, so that it can be undone while the board is mounted. */
export function useUndoableDraft<Draft>({
  draft,
  onChangeDraft,
}: Pick<BoardProps<unknown, Draft>, 'draft' | 'onChangeDraft'>) {
  const audio = useAudio();
  const [history, setHistory] = useState<Draft[]>([]);

  function changeDraft(nextDraft: Draft) {
    if (!isEqual(nextDraft, draft)) {
      audio.playEffect('snap');
      setHistory([...history, draft]);
      onChangeDraft(nextDraft);
    }
  }

  function undoChange() {
    if (history.length > 0) {
      audio.playEffect('key');
      setHistory(history.slice(0, -1));
      onChangeDraft(history[history.length - 1]);
    }
  }

  return {canUndo: history.length > 0, changeDraft, undoChange};
}
