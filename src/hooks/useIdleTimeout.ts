import {useCallback, useEffect, useRef} from 'react';
import {IDLE_TIMEOUT_MS} from '../config/limits';

/** Calls `onIdle` when the returned restart function has not been called for IDLE_TIMEOUT_MS. */
export function useIdleTimeout(isEnabled: boolean, onIdle: () => void) {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timeoutRef.current);
    if (isEnabled) {
      timeoutRef.current = setTimeout(onIdle, IDLE_TIMEOUT_MS);
    }
  }, [isEnabled, onIdle]);

  useEffect(() => {
    restartTimeout();
    return () => clearTimeout(timeoutRef.current);
  }, [restartTimeout]);

  return restartTimeout;
}
