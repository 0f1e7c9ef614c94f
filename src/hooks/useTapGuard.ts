import {createContext, useContext, useId} from 'react';

/** A press by keyboard or screen reader has no position. */
interface PressEvent {
  nativeEvent?: {pageX?: number; pageY?: number};
}

export type AcceptPress = (controlId: string, event: PressEvent) => boolean;

export const TapGuardContext = createContext<AcceptPress>(() => true);

/**
 * Returns a function that registers a press, and returns false for the second
 * tap of a double tap. A control whose `actionId` changes counts as a new control.
 */
export function useTapGuard(actionId = '') {
  const acceptPress = useContext(TapGuardContext);
  const controlId = useId() + actionId;
  return (event: PressEvent) => acceptPress(controlId, event);
}
