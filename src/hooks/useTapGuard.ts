import {createContext, useContext} from 'react';

/** A press by keyboard or screen reader has no position. */
export interface PressEvent {
  nativeEvent?: {pageX?: number; pageY?: number};
}

/** Blocks further taps around a press for the double-tap window. */
type BlockTaps = (event: PressEvent) => void;

export const TapGuardContext = createContext<BlockTaps | null>(null);

export function useTapGuard() {
  return useContext(TapGuardContext);
}
