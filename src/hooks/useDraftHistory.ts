import isEqual from 'fast-deep-equal';
import useLatestCallback from 'use-latest-callback';
import {useUndoableDraft} from './useUndoableDraft';

interface DraftHistoryOptions<Draft> {
  draft: Draft;
  emptyDraft: Draft;
  /** The undo step for a draft whose history was lost, as it is on pause. */
  removeLastPart(draft: Draft): Draft;
  onChangeDraft(draft: Draft): void;
}

/** The undo and clear tools of a drawing board. Clearing can be undone too. */
export function useDraftHistory<Draft>({
  draft,
  emptyDraft,
  removeLastPart,
  onChangeDraft,
}: DraftHistoryOptions<Draft>) {
  const {
    canUndo: hasHistory,
    changeDraft,
    undoChange,
  } = useUndoableDraft({draft, onChangeDraft});
  const canClear = !isEqual(draft, emptyDraft);
  return {
    canClear,
    canUndo: canClear || hasHistory,
    commitDraft: changeDraft,
    undoChange: useLatestCallback(
      hasHistory ? undoChange : () => onChangeDraft(removeLastPart(draft)),
    ),
    clearDraft: useLatestCallback(() => changeDraft(emptyDraft)),
  };
}
