import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type {Drag, DragPiece, Zone} from '../types/drag';
import type {Point} from '../types/geometry';
import {findZoneIndex} from '../utils/zones';
import {useDragPan} from './useDragPan';

/** A mouse reports a press for the same release that ends its drag. */
const PRESS_SUPPRESSION_MS = 300;

export interface DragHandlers {
  /** Copied to the UI thread whenever its identity changes. */
  pieces: DragPiece[];
  /** A piece released with its center in a zone snaps to that zone's `center`. */
  listDropZones(pieceIndex: number): Zone[];
  /** Called for a drag too short to be meant as one. */
  onTapPiece(pieceIndex: number): void;
  /** `zoneIndex` indexes the piece's drop zones; it is null outside all of them. */
  onDropPiece(pieceIndex: number, zoneIndex: number | null): void;
}

/** One pan gesture for a whole board, so that only one piece moves at a time. */
export function useDragGesture(
  {pieces, listDropZones, onTapPiece, onDropPiece}: DragHandlers,
  isEnabled: boolean,
) {
  const sharedPieces = useSharedValue<DragPiece[]>([]);
  const dropZones = useSharedValue<Zone[]>([]);
  const drag = useSharedValue<Drag | null>(null);
  const releaseTime = useSharedValue(0);
  const isTouchConsumedRef = useRef(false);
  const [lastDraggedIndex, setLastDraggedIndex] = useState<number | null>(null);
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => sharedPieces.set(pieces), [sharedPieces, pieces]);

  const cancelDrag = useCallback(() => drag.set(null), [drag]);
  const isPressSuppressed = useCallback(
    () => Math.abs(Date.now() - releaseTime.get()) < PRESS_SUPPRESSION_MS,
    [releaseTime],
  );

  // A released piece is held until the render that gives it its new position.
  useEffect(cancelDrag, [cancelDrag, dropCount]);

  function startDrag(pieceIndex: number) {
    dropZones.set(listDropZones(pieceIndex));
    setLastDraggedIndex(pieceIndex);
    setPreviewIndex(pieceIndex);
  }

  function commitTap(pieceIndex: number) {
    if (!isTouchConsumedRef.current) {
      onTapPiece(pieceIndex);
    }
  }

  // The zone is found here, because a fast drag can end before `dropZones` reaches the UI thread.
  function commitDrop(pieceIndex: number, center: Point) {
    onDropPiece(pieceIndex, findZoneIndex(listDropZones(pieceIndex), center));
    setPreviewIndex(null);
    setDropCount(count => count + 1);
  }

  const gesture = useDragPan({
    isEnabled,
    pieces: sharedPieces,
    dropZones,
    drag,
    releaseTime,
    onDragStart: useLatestCallback(startDrag),
    onTap: useLatestCallback(commitTap),
    onDrop: useLatestCallback(commitDrop),
  });

  return {
    gesture,
    drag,
    lastDraggedIndex,
    previewIndex,
    isTouchConsumedRef,
    cancelDrag,
    isPressSuppressed,
  };
}
