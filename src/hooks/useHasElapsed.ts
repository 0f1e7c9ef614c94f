import {useEffect, useState} from 'react';

/** Returns true from `durationMs` after mount, and at once when `durationMs` is 0. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(durationMs === 0);
  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);
  return hasElapsed;
}
