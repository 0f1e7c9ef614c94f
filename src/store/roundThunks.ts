import {Random} from 'random';
import {ALL_TABLES} from '../config/limits';
import {getUnit} from '../config/units';
import {planReview} from '../engine/learning/planReview';
import {estimateSkill, selectLevels} from '../engine/learning/skill';
import {generateRound, type RoundRequest} from '../engine/round/generateRound';
import {
  advanceQuestion,
  applyInputKey,
  createRound,
  markCurrentDraft,
  replaceDraft,
  restorePreviousDraft,
} from '../engine/round/transitions';
import type {Draft} from '../types/games';
import type {InputKey} from '../types/keypad';
import type {RoundMode} from '../types/save';
import type {UnitId} from '../types/unit';
import type {AppThunk} from './createAppStore';
import {appendAttempt} from './profileRecords';
import {setRound} from './roundSlice';
import {abandonRound, updateRound} from './roundStatusThunks';
import {setRecords} from './saveSlice';
import {selectActiveRecords, selectActiveTables} from './selectors';

export const changeDraft = (draft: Draft) =>
  updateRound(round => replaceDraft(round, draft));

export const undoDraftChange = () => updateRound(restorePreviousDraft);

export const pressKey = (key: InputKey) =>
  updateRound(round => applyInputKey(round, key));

export const submitDraft = () => updateRound(markCurrentDraft);

export const showNextQuestion = () => updateRound(advanceQuestion);

type RoundContent = Pick<
  RoundRequest,
  'unitId' | 'tables' | 'facts' | 'targetMistakeIds'
>;

function beginRound(mode: RoundMode, content: RoundContent): AppThunk {
  return (dispatch, getState, {services}) => {
    dispatch(abandonRound());
    const {save, session} = getState();
    const profileId = session.activeProfileId;
    if (profileId === null) {
      return;
    }
    const {unitId} = content;
    const previousRecords = save.recordsByProfileId[profileId];
    const items = generateRound({
      ...content,
      random: new Random(services.createSeed()),
      levels: selectLevels(estimateSkill(previousRecords.learning, unitId)),
      subtractionMethod: save.settings.subtractionMethod,
    });
    const previousStars = previousRecords.progress.units[unitId - 1].stars;
    dispatch(
      setRound(createRound({mode, profileId, unitId, previousStars, items})),
    );

    const records = appendAttempt(previousRecords, {
      id: services.createId(),
      unitId,
      mode,
      startedAt: services.getCurrentDate().toISOString(),
    });
    dispatch(setRecords({profileId, records}));
  };
}

export function startRound(unitId: UnitId): AppThunk {
  return (dispatch, getState) => {
    const isTablesUnit = getUnit(unitId).generatorKey === 'tables';
    const tables = isTablesUnit ? selectActiveTables(getState()) : ALL_TABLES;
    dispatch(beginRound('unit', {unitId, tables}));
  };
}

export function startReview(): AppThunk {
  return (dispatch, getState) => {
    const tables = selectActiveTables(getState());
    const plan = planReview(selectActiveRecords(getState()), tables);
    dispatch(beginRound('review', {...plan, tables}));
  };
}

/** Starts another round of the same kind as the last one. */
export function restartRound(): AppThunk {
  return (dispatch, getState) => {
    const {round} = getState();
    if (round) {
      dispatch(
        round.mode === 'review' ? startReview() : startRound(round.unitId),
      );
    }
  };
}
