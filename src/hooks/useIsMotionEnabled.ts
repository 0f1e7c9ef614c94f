import {createContext, useContext} from 'react';
import {useIsMotionReduced} from './useIsMotionReduced';

export const MotionContext = createContext(true);

/**
 * False under reduced motion and inside a disabled MotionScope. A screen that
 * returns to the front enables its scope late, so do not store this on mount.
 */
export function useIsMotionEnabled(): boolean {
  const isReduced = useIsMotionReduced();
  return useContext(MotionContext) && !isReduced;
}
