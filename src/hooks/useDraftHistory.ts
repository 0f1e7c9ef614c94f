import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {useAudio} from './useAudio';

interface DraftHistoryOptions<Draft> {
  draft: Draft;
  emptyDraft: Draft;
  /** The undo step for a draft whose history was lost, as it is on pause. */
  removeLastPart(draft: Draft): Draft;
  onChangeDraft(draft: Draft): void;
}

/** Adds undo and an undoable clear to a board's draft. */
export function useDraftHistory<Draft>({
  draft,
  emptyDraft,
  removeLastPart,
  onChangeDraft,
}: DraftHistoryOptions<Draft>) {
  const {playEffect} = useAudio();
  const [history, setHistory] = useState<Draft[]>([]);
  const canClear = !isEqual(draft, emptyDraft);

  function commitDraft(nextDraft: Draft) {
    if (!isEqual(nextDraft, draft)) {
      playEffect('snap');
      setHistory([...history, draft]);
      onChangeDraft(nextDraft);
    }
  }

  function undoChange() {
    setHistory(history.slice(0, -1));
    onChangeDraft(history[history.length - 1] ?? removeLastPart(draft));
  }

  return {
    canClear,
    canUndo: canClear || history.length > 0,
    commitDraft,
    undoChange,
    clearDraft: () => commitDraft(emptyDraft),
  };
}
