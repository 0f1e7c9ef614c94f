import {createContext, useContext} from 'react';

/** Blocks further taps around a window position for the double-tap window. */
type BlockTaps = (position: {x: number; y: number}) => void;

export const TapGuardContext = createContext<BlockTaps | null>(null);

export function useTapGuard() {
  return useContext(TapGuardContext);
}
