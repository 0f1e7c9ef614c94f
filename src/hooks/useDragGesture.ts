import {useCallback, useEffect, useState} from 'react';
import {GestureStateManager, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Drag, DragPiece} from '../types/drag';
import type {Point} from '../types/geometry';
import {findNearestIndex, measureZoneDistance} from '../utils/zones';

const ACTIVATION_DISTANCE = 6;
/** A shorter drag is a tap by a shaky finger. */
const MAX_TAP_DISTANCE = 18;
/** A mouse reports a press for the same release that ends its drag. */
const PRESS_SUPPRESSION_MS = 300;

function findPieceIndex(pieces: DragPiece[], point: Point) {
  'worklet';
  return findNearestIndex(
    pieces.map(({gripZones}) =>
      Math.min(...gripZones.map(zone => measureZoneDistance(zone, point))),
    ),
  );
}

// A pan's own translation omits the activation distance, so window positions are used.
function trackTouch(piece: DragPiece, touchOrigin: Point, touch: Point) {
  'worklet';
  const offsetX = touch.x - touchOrigin.x;
  const offsetY = touch.y - touchOrigin.y;
  const center = {x: piece.center.x + offsetX, y: piece.center.y + offsetY};
  const zoneIndex = findNearestIndex(
    piece.dropZones.map(zone => measureZoneDistance(zone, center)),
  );
  return {
    center,
    zoneIndex,
    snapCenter: zoneIndex === null ? null : piece.dropZones[zoneIndex].center,
    isTap: Math.hypot(offsetX, offsetY) < MAX_TAP_DISTANCE,
  };
}

export interface DragHandlers {
  pieces: DragPiece[];
  /** Called for a drag too short to be meant as one. */
  onTapPiece(pieceIndex: number): void;
  /** `zoneIndex` indexes the piece's `dropZones`; it is null outside all of them. */
  onDropPiece(pieceIndex: number, zoneIndex: number | null): void;
}

/** One pan gesture for a whole board, so that only one piece moves at a time. */
export function useDragGesture(
  {pieces, onTapPiece, onDropPiece}: DragHandlers,
  isEnabled: boolean,
) {
  const drag = useSharedValue<Drag | null>(null);
  const releaseTime = useSharedValue(0);
  const [lastDraggedIndex, setLastDraggedIndex] = useState<number | null>(null);
  const [dropCount, setDropCount] = useState(0);

  const cancelDrag = useCallback(() => drag.set(null), [drag]);
  const isPressSuppressed = useCallback(
    () => Math.abs(Date.now() - releaseTime.get()) < PRESS_SUPPRESSION_MS,
    [releaseTime],
  );

  // A released piece is held until the render that gives it its new position.
  useEffect(cancelDrag, [cancelDrag, dropCount]);

  function commitDrop(pieceIndex: number, zoneIndex: number | null) {
    onDropPiece(pieceIndex, zoneIndex);
    setDropCount(count => count + 1);
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: ACTIVATION_DISTANCE,
    onBegin: ({x, y, absoluteX, absoluteY, numberOfPointers}) => {
      'worklet';
      releaseTime.set(0);
      const pieceIndex = findPieceIndex(pieces, {x, y});
      if (pieceIndex !== null && numberOfPointers <= 1) {
        drag.set({
          pieceIndex,
          phase: 'pressed',
          touchOrigin: {x: absoluteX, y: absoluteY},
          center: pieces[pieceIndex].center,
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
        scheduleOnRN(setLastDraggedIndex, pieceIndex);
      }
      const {center, snapCenter} = trackTouch(pieces[pieceIndex], touchOrigin, {
        x,
        y,
      });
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
      const {center, snapCenter, zoneIndex, isTap} = trackTouch(
        pieces[pieceIndex],
        touchOrigin,
        {x, y},
      );
      if (isTap) {
        scheduleOnRN(onTapPiece, pieceIndex);
      } else {
        drag.set({...current, phase: 'released', center: snapCenter ?? center});
        scheduleOnRN(commitDrop, pieceIndex, zoneIndex);
      }
    },
    onFinalize: () => {
      'worklet';
      if (drag.get()?.phase !== 'released') {
        drag.set(null);
      }
    },
  });

  return {gesture, drag, lastDraggedIndex, cancelDrag, isPressSuppressed};
}
