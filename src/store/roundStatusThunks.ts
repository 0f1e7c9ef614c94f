import {
  isRoundFinished,
  listFinalOutcomes,
} from '../engine/round/roundProgress';
import type {Round} from '../types/round';
import type {AppThunk} from './createAppStore';
import {endOpenAttempt} from './profileRecords';
import {setRound} from './roundSlice';
import {setRecords} from './saveSlice';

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
export function updateRound(transition: (round: Round) => Round): AppThunk {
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
