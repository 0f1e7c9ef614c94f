import {useCallback, useDeferredValue} from 'react';
import {getCurrentQuestion} from '../../engine/round/roundProgress';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {changeDraft, undoDraftChange} from '../../store/roundThunks';
import {selectActiveUnits, selectRound} from '../../store/selectors';
import type {Draft} from '../../types/games';
import {BoardView} from './BoardView';

interface RoundBoardProps {
  /** The step that the worked answer shows. */
  stepIndex: number;
}

/** The current question's board. Only it subscribes to the draft, so that an edit renders nothing else. */
export function RoundBoard({stepIndex}: RoundBoardProps) {
  const dispatch = useAppDispatch();
  const round = useAppSelector(selectRound);
  const units = useAppSelector(selectActiveUnits);
  // Disabling every control can follow the verdict's frame: a solved round already ignores edits.
  const isVerdictPainted = useDeferredValue(round?.phase === 'solved');
  const handleChangeDraft = useCallback(
    (draft: Draft) => dispatch(changeDraft(draft)),
    [dispatch],
  );
  return (
    round && (
      <BoardView
        question={getCurrentQuestion(round)}
        draft={round.draft}
        marking={round.marking}
        explanationIndex={round.phase === 'explaining' ? stepIndex : null}
        isLocked={
          round.phase === 'solved'
            ? isVerdictPainted
            : round.phase === 'explaining'
        }
        isExample={false}
        isFirstUse={
          round.questionIndex === 0 && units[round.unitId - 1].attempts === 0
        }
        onChangeDraft={handleChangeDraft}
        onUndo={
          round.previousDrafts.length > 0
            ? () => dispatch(undoDraftChange())
            : undefined
        }
      />
    )
  );
}
