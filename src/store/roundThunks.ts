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
  isRoundFinished,
  listFinalOutcomes,
  markCurrentDraft,
  replaceDraft,
} from '../engine/round/transitions';
import type {Draft} from '../types/games';
import type {InputKey} from '../types/keypad';
import type {Round} from '../types/round';
import type {RoundMode} from '../types/save';
import type {UnitId} from '../types/unit';
import type {AppThunk} from './createAppStore';
import {appendAttempt, endOpenAttempt} from './profileRecords';
import {setRound} from './roundSlice';
import {setRecords} from './saveSlice';
import {selectActiveRecords, selectActiveTables} from './selectors';

function isOpen(round: Round): boolean {
  return round.status !== 'abandoned' && !isRoundFinished(round);
}

function endAttempt(round: Round): AppThunk {
  return (dispatch, getState, {services}) => {
    const {profileId} = round;
    const isFinished = isRoundFinished(round);
    const records = endOpenAttempt(
      getState().save.recordsByProfileId[profileId],
      {
        status: isFinished ? 'finished' : 'abandoned',
        finishedAt: isFinished ? services.getCurrentDate().toISOString() : null,
        outcomes: listFinalOutcomes(round),
      },
    );
    dispatch(setRecords({profileId, records}));
  };
}

/** Applies `transition` to the round, and ends the attempt if that closes the round. */
function updateRound(transition: (round: Round) => Round): AppThunk {
  return (dispatch, getState) => {
    const {round} = getState();
    if (round === null || round.status === 'abandoned') {
      return;
    }
    const nextRound = transition(round);
    dispatch(setRound(nextRound));
    if (isOpen(round) && !isOpen(nextRound)) {
      dispatch(endAttempt(nextRound));
    }
  };
}

export const changeDraft = (draft: Draft) =>
  updateRound(round => replaceDraft(round, draft));

export const pressKey = (key: InputKey) =>
  updateRound(round => applyInputKey(round, key));

export const submitDraft = () => updateRound(markCurrentDraft);

export const showNextQuestion = () => updateRound(advanceQuestion);

export const pauseRound = () =>
  updateRound(round => ({...round, status: 'paused'}));

export const resumeRound = () =>
  updateRound(round => ({...round, status: 'running'}));

export const abandonRound = () =>
  updateRound(round =>
    isOpen(round) ? {...round, status: 'abandoned'} : round,
  );

/** A paused round survives in the background; a running one does not. */
export function abandonRunningRound(): AppThunk {
  return (dispatch, getState) => {
    if (getState().round?.status === 'running') {
      dispatch(abandonRound());
    }
  };
}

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
