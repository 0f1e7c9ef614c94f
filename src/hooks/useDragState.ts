import {createContext, type RefObject} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Drag} from '../types/drag';
import {useRequiredContext} from './useRequiredContext';

interface DragState {
  drag: SharedValue<Drag | null>;
  lastDraggedIndex: number | null;
  isLocked: boolean;
  /** The current touch acted when it began, so its release is not a tap. */
  isTouchConsumedRef: RefObject<boolean>;
  isPressSuppressed(): boolean;
}

export const DragStateContext = createContext<DragState | null>(null);

export function useDragState(): DragState {
  return useRequiredContext(DragStateContext, 'DragStateContext');
}
