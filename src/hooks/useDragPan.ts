import {useMemo} from 'react';
import {
  GestureStateManager,
  usePanGesture,
  type GestureTouchEvent,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Drag, DragPiece, Zone} from '../types/drag';
import type {Point} from '../types/geometry';
import {findChangedTouch} from '../utils/touches';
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

/** Returns how far the touch that holds the piece has moved, or null if that touch is not in `event`. */
function getTouchOffset(
  {touchId, touchOrigin, phase}: Drag,
  event: GestureTouchEvent,
): Point | null {
  'worklet';
  const touch = findChangedTouch(event, touchId);
  return touch && phase !== 'released'
    ? {x: touch.absoluteX - touchOrigin.x, y: touch.absoluteY - touchOrigin.y}
    : null;
}

/** A new touch takes over any shorter drag, which may be a palm that has slipped. */
function isPastTapDistance(drag: Drag | null, pieces: DragPiece[]): boolean {
  'worklet';
  if (drag?.phase !== 'moving') {
    return false;
  }
  const {x, y} = pieces[drag.pieceIndex].center;
  return Math.hypot(drag.center.x - x, drag.center.y - y) >= MAX_TAP_DISTANCE;
}

function movePiece(piece: DragPiece, dropZones: Zone[], offset: Point) {
  'worklet';
  const center = {x: piece.center.x + offset.x, y: piece.center.y + offset.y};
  const zoneIndex = findZoneIndex(dropZones, center);
  return {
    center,
    snapCenter: zoneIndex === null ? null : dropZones[zoneIndex].center,
  };
}

/** Each callback must keep its identity between renders, or the native gesture is reconfigured. */
interface DragPanOptions {
  isEnabled: boolean;
  pieces: SharedValue<DragPiece[]>;
  /** Emptied when a touch picks a piece up. `onDragStart` is expected to fill it. */
  dropZones: SharedValue<Zone[]>;
  drag: SharedValue<Drag | null>;
  /** When the last pan ended, or 0 once a new touch has begun. */
  releaseTime: SharedValue<number>;
  onDragStart(pieceIndex: number): void;
  onTap(pieceIndex: number): void;
  onDrop(pieceIndex: number, center: Point): void;
}

/**
 * The UI thread's side of a drag: it writes `drag`, and calls back on the JS thread.
 * It follows only the touch that holds the piece, so a palm can rest on the board.
 */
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
      // An active pan cancels the press under it, so it activates only for a moving piece.
      manualActivation: true,
      onTouchesDown: ({changedTouches}) => {
        'worklet';
        releaseTime.set(0);
        for (const touch of changedTouches) {
          const pieceIndex = findPieceIndex(pieces.get(), touch);
          if (
            pieceIndex !== null &&
            !isPastTapDistance(drag.get(), pieces.get())
          ) {
            dropZones.set([]);
            drag.set({
              pieceIndex,
              phase: 'pressed',
              touchId: touch.id,
              touchOrigin: {x: touch.absoluteX, y: touch.absoluteY},
              center: pieces.get()[pieceIndex].center,
              snapCenter: null,
            });
          }
        }
      },
      onTouchesMove: event => {
        'worklet';
        const current = drag.get();
        const offset = current && getTouchOffset(current, event);
        if (!current || !offset) {
          return;
        }
        if (current.phase === 'pressed') {
          if (Math.hypot(offset.x, offset.y) < ACTIVATION_DISTANCE) {
            return;
          }
          GestureStateManager.activate(event.handlerTag);
          scheduleOnRN(onDragStart, current.pieceIndex);
        }
        const piece = pieces.get()[current.pieceIndex];
        drag.set({
          ...current,
          ...movePiece(piece, dropZones.get(), offset),
          phase: 'moving',
        });
      },
      onTouchesUp: event => {
        'worklet';
        const current = drag.get();
        const offset = current && getTouchOffset(current, event);
        if (!current || !offset) {
          return;
        }
        const {pieceIndex, phase} = current;
        if (phase === 'pressed') {
          drag.set(null);
        } else if (Math.hypot(offset.x, offset.y) < MAX_TAP_DISTANCE) {
          drag.set(null);
          scheduleOnRN(onTap, pieceIndex);
        } else {
          const {center, snapCenter} = movePiece(
            pieces.get()[pieceIndex],
            dropZones.get(),
            offset,
          );
          drag.set({
            ...current,
            phase: 'released',
            center: snapCenter ?? center,
          });
          scheduleOnRN(onDrop, pieceIndex, center);
        }
      },
      onDeactivate: () => {
        'worklet';
        releaseTime.set(Date.now());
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
