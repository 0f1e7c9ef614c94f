import {createContext} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Drag} from '../types/drag';
import {useRequiredContext} from './useRequiredContext';

interface DragState {
  drag: SharedValue<Drag | null>;
  lastDraggedIndex: number | null;
  isLocked: boolean;
  isPressSuppressed(): boolean;
}

export const DragStateContext = createContext<DragState | null>(null);

export function useDragState(): DragState {
  return useRequiredContext(DragStateContext, 'DragStateContext');
}
