import {createContext, useContext} from 'react';

export const MotionContext = createContext(true);

/** False when the setting or the system asks for reduced motion. */
export function useIsMotionEnabled(): boolean {
  return useContext(MotionContext);
}
