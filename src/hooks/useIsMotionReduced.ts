import {createContext, useContext} from 'react';

export const ReducedMotionContext = createContext(false);

/** True when the setting or the system asks for reduced motion. No MotionScope affects it. */
export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
