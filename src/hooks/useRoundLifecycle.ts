import {useCallback, useEffect} from 'react';
import {abandonRunningRound, pauseRound} from '../store/roundStatusThunks';
import {useAppDispatch} from './useAppDispatch';
import {useAppStore} from './useAppStore';
import {useBackgroundListener} from './useBackgroundListener';
import {useBackInterceptor} from './useBackInterceptor';
import {useIdleTimeout} from './useIdleTimeout';
import {useServices} from './useServices';

/** Connects a round to the app state, the Back button, the screen lock and the idle timeout. */
export function useRoundLifecycle(isRunning: boolean) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const {setKeepAwake} = useServices();
  const handlePause = useCallback(() => dispatch(pauseRound()), [dispatch]);

  useBackgroundListener(() => dispatch(abandonRunningRound()));

  const restartIdleTimeout = useIdleTimeout(isRunning, handlePause);
  // A hardware key or a screen reader changes the round without a touch.
  useEffect(
    () => store.subscribe(restartIdleTimeout),
    [restartIdleTimeout, store],
  );

  useEffect(() => {
    setKeepAwake(isRunning);
    return () => setKeepAwake(false);
  }, [isRunning, setKeepAwake]);

  useBackInterceptor(handlePause);

  return {handlePause, restartIdleTimeout};
}
