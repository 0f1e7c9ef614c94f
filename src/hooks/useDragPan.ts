import {useMemo} from 'react';
import {
  GestureStateManager,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Drag, DragPiece, Zone} from '../types/drag';
import type {Point} from '../types/geometry';
import {
  findNearestIndex,
  findZoneIndex,
  measureZoneDistance,
} from '../utils/zones';

const ACTIVATION_DISTANCE = 6;
/** A shorter drag is a tap by a shaky finger. */
const MAX_TAP_DISTANCE = 18;

function findPieceIndex(pieces: DragPiece[], point: Point) {
  'worklet';
  return findNearestIndex(
    pieces.map(({gripZones}) =>
      Math.min(...gripZones.map(zone => measureZoneDistance(zone, point))),
    ),
  );
}

// A pan's own translation omits the activation distance, so window positions are used.
function trackTouch(
  piece: DragPiece,
  dropZones: Zone[],
  touchOrigin: Point,
  touch: Point,
) {
  'worklet';
  const offsetX = touch.x - touchOrigin.x;
  const offsetY = touch.y - touchOrigin.y;
  const center = {x: piece.center.x + offsetX, y: piece.center.y + offsetY};
  const zoneIndex = findZoneIndex(dropZones, center);
  return {
    center,
    snapCenter: zoneIndex === null ? null : dropZones[zoneIndex].center,
    isTap: Math.hypot(offsetX, offsetY) < MAX_TAP_DISTANCE,
  };
}

/** Each callback must keep its identity between renders, or the native gesture is reconfigured. */
interface DragPanOptions {
  isEnabled: boolean;
  pieces: SharedValue<DragPiece[]>;
  /** Emptied when a touch begins. `onDragStart` is expected to fill it. */
  dropZones: SharedValue<Zone[]>;
  drag: SharedValue<Drag | null>;
  /** When the last pan ended, or 0 once a new touch has begun. */
  releaseTime: SharedValue<number>;
  onDragStart(pieceIndex: number): void;
  onTap(pieceIndex: number): void;
  onDrop(pieceIndex: number, center: Point): void;
}

/** The UI thread's side of a drag: it writes `drag`, and calls back on the JS thread. */
export function useDragPan({
  isEnabled,
  pieces,
  dropZones,
  drag,
  releaseTime,
  onDragStart,
  onTap,
  onDrop,
}: DragPanOptions) {
  const config = useMemo<PanGestureConfig>(
    () => ({
      enabled: isEnabled,
      minDistance: ACTIVATION_DISTANCE,
      onBegin: ({x, y, absoluteX, absoluteY, numberOfPointers}) => {
        'worklet';
        releaseTime.set(0);
        dropZones.set([]);
        const pieceIndex = findPieceIndex(pieces.get(), {x, y});
        if (pieceIndex !== null && numberOfPointers <= 1) {
          drag.set({
            pieceIndex,
            phase: 'pressed',
            touchOrigin: {x: absoluteX, y: absoluteY},
            center: pieces.get()[pieceIndex].center,
            snapCenter: null,
          });
        }
      },
      // maxPointers would not do: on iOS it ignores a second finger and keeps the pan.
      onTouchesDown: ({numberOfTouches}) => {
        'worklet';
        if (numberOfTouches > 1) {
          drag.set(null);
        }
      },
      // A pan that holds no piece must not activate, or it cancels the press under it.
      onTouchesMove: ({handlerTag}) => {
        'worklet';
        if (drag.get() === null) {
          GestureStateManager.fail(handlerTag);
        }
      },
      onUpdate: ({absoluteX: x, absoluteY: y}) => {
        'worklet';
        const current = drag.get();
        if (current === null || current.phase === 'released') {
          return;
        }
        const {pieceIndex, touchOrigin, phase} = current;
        if (phase === 'pressed') {
          scheduleOnRN(onDragStart, pieceIndex);
        }
        const {center, snapCenter} = trackTouch(
          pieces.get()[pieceIndex],
          dropZones.get(),
          touchOrigin,
          {x, y},
        );
        drag.set({...current, phase: 'moving', center, snapCenter});
      },
      onDeactivate: ({absoluteX: x, absoluteY: y, canceled}) => {
        'worklet';
        releaseTime.set(Date.now());
        const current = drag.get();
        if (current === null || current.phase === 'released' || canceled) {
          return;
        }
        const {pieceIndex, touchOrigin} = current;
        const {center, snapCenter, isTap} = trackTouch(
          pieces.get()[pieceIndex],
          dropZones.get(),
          touchOrigin,
          {x, y},
        );
        if (isTap) {
          scheduleOnRN(onTap, pieceIndex);
        } else {
          drag.set({
            ...current,
            phase: 'released',
            center: snapCenter ?? center,
          });
          scheduleOnRN(onDrop, pieceIndex, center);
        }
      },
      onFinalize: () => {
        'worklet';
        if (drag.get()?.phase !== 'released') {
          drag.set(null);
        }
      },
    }),
    [
      isEnabled,
      pieces,
      dropZones,
      drag,
      releaseTime,
      onDragStart,
      onTap,
      onDrop,
    ],
  );
  return usePanGesture(config);
}
