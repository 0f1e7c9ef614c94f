import {useMemo} from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../types/geometry';
import {findChangedTouch} from '../utils/touches';

/** In points. A touch that moves less is a tap. */
const ACTIVATION_DISTANCE = 10;

/** The touch that draws. */
interface StrokeTouch {
  id: number;
  origin: Point;
  /** In points: the farthest that it has been from `origin`. */
  maxDistance: number;
}

function convertToGrid({x, y}: Point, cellSize: number): Point {
  'worklet';
  return {x: x / cellSize - 0.5, y: y / cellSize - 0.5};
}

/** Each callback must keep its identity between renders, or the native gesture is reconfigured. */
interface StrokePanOptions {
  isEnabled: boolean;
  cellSize: number;
  fingerPosition: SharedValue<Point>;
  /** Replaces any stroke in progress. */
  onBegin(position: Point, isOnlyTouch: boolean): void;
  onExtend(position: Point): void;
  onFinish(): void;
  onCancel(): void;
}

/**
 * The UI thread's side of a stroke: it writes `fingerPosition`, and calls back on
 * the JS thread in grid coordinates. It follows one touch, so a palm can rest on the grid.
 */
export function useStrokePan({
  isEnabled,
  cellSize,
  fingerPosition,
  onBegin,
  onExtend,
  onFinish,
  onCancel,
}: StrokePanOptions) {
  const strokeTouch = useSharedValue<StrokeTouch | null>(null);
  const config = useMemo<PanGestureConfig>(
    () => ({
      enabled: isEnabled,
      minDistance: ACTIVATION_DISTANCE,
      onTouchesDown: ({changedTouches: [{id, x, y}], numberOfTouches}) => {
        'worklet';
        const isOnlyTouch = numberOfTouches === 1;
        // A stroke shorter than a cell may be a palm that has slipped.
        if (isOnlyTouch || (strokeTouch.get()?.maxDistance ?? 0) < cellSize) {
          strokeTouch.set({id, origin: {x, y}, maxDistance: 0});
          scheduleOnRN(onBegin, convertToGrid({x, y}, cellSize), isOnlyTouch);
        }
      },
      onTouchesMove: event => {
        'worklet';
        const current = strokeTouch.get();
        const touch = current && findChangedTouch(event, current.id);
        if (!current || !touch) {
          return;
        }
        const maxDistance = Math.max(
          current.maxDistance,
          Math.hypot(touch.x - current.origin.x, touch.y - current.origin.y),
        );
        if (maxDistance >= ACTIVATION_DISTANCE) {
          const position = convertToGrid(touch, cellSize);
          strokeTouch.set({...current, maxDistance});
          fingerPosition.set(position);
          scheduleOnRN(onExtend, position);
        }
      },
      onTouchesUp: event => {
        'worklet';
        const current = strokeTouch.get();
        if (current && findChangedTouch(event, current.id)) {
          strokeTouch.set(null);
          scheduleOnRN(onFinish);
        } else if (current && current.maxDistance < cellSize) {
          // A touch that stays in place after an earlier one lifts is likely the palm.
          strokeTouch.set(null);
          scheduleOnRN(onCancel);
        }
      },
      // A tap never activates the pan, so it is reported as canceled after onTouchesUp.
      onFinalize: ({canceled}) => {
        'worklet';
        strokeTouch.set(null);
        scheduleOnRN(canceled ? onCancel : onFinish);
      },
    }),
    [
      isEnabled,
      cellSize,
      fingerPosition,
      strokeTouch,
      onBegin,
      onExtend,
      onFinish,
      onCancel,
    ],
  );
  return usePanGesture(config);
}
