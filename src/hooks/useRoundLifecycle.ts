import {useCallback, useEffect} from 'react';
import {abandonRunningRound, pauseRound} from '../store/roundThunks';
import type {Round} from '../types/round';
import {useAppDispatch} from './useAppDispatch';
import {useBackgroundListener} from './useBackgroundListener';
import {useBackInterceptor} from './useBackInterceptor';
import {useIdleTimeout} from './useIdleTimeout';
import {useServices} from './useServices';

/** Connects a round to the app state, the Back button, the screen lock and the idle timeout. */
export function useRoundLifecycle(round: Round) {
  const dispatch = useAppDispatch();
  const {setKeepAwake} = useServices();
  const isRunning = round.status === 'running';
  const handlePause = useCallback(() => dispatch(pauseRound()), [dispatch]);

  useBackgroundListener(() => dispatch(abandonRunningRound()));

  const restartIdleTimeout = useIdleTimeout(isRunning, handlePause);
  useEffect(restartIdleTimeout, [restartIdleTimeout, round]);

  useEffect(() => {
    setKeepAwake(isRunning);
    return () => setKeepAwake(false);
  }, [isRunning, setKeepAwake]);

  useBackInterceptor(handlePause);

  return {handlePause, restartIdleTimeout};
}
