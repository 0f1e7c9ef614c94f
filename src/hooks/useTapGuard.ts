import {createContext, useContext, useId} from 'react';
import {isTouchPress} from '../utils/pressEvents';

/** A press by keyboard or screen reader has no position. */
interface PressEvent {
  nativeEvent?: {pageX?: number; pageY?: number};
}

export type AcceptPress = (controlId: string, event: PressEvent) => boolean;

export const TapGuardContext = createContext<AcceptPress>(() => true);

/**
 * Returns a function that registers a press, and returns false for the second
 * tap of a double tap. A control whose `actionId` changes counts as a new control,
 * except to a touch, which may have been queued before the change.
 */
export function useTapGuard(actionId = '') {
  const acceptPress = useContext(TapGuardContext);
  const controlId = useId();
  return (event: PressEvent) =>
    acceptPress(isTouchPress(event) ? controlId : controlId + actionId, event);
}
