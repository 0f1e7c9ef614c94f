import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type {BoardProps} from '../types/board';
import type {Point} from '../types/geometry';
import type {StrokeRecorder} from '../types/stroke';
import {createRange} from '../utils/numbers';
import {isTouchPress} from '../utils/pressEvents';
import {getDistance, interpolatePoint} from '../utils/vectors';
import {useStrokePan} from './useStrokePan';

/** In cells. A fast swipe is resampled at this interval, so it skips no cell. */
const SAMPLE_INTERVAL = 0.15;

interface GridStrokeOptions<Draft> {
  board: BoardProps<unknown, Draft>;
  cellSize: number;
  startStroke(position: Point): StrokeRecorder<Draft>;
  applyTap(cell: Point): Draft;
  onCommit(draft: Draft): void;
}

/**
 * Turns touches on a grid into taps and strokes, in grid coordinates (cell
 * centres are integers). A stroke is a preview from the finger's landing until
 * it lifts. A change of the board's draft, marking, size or lock discards it.
 */
export function useGridStroke<Draft>({
  board: {draft, marking, width, height, isLocked},
  cellSize,
  startStroke,
  applyTap,
  onCommit,
}: GridStrokeOptions<Draft>) {
  const [previewDraft, setPreviewDraft] = useState<Draft | null>(null);
  const fingerPosition = useSharedValue<Point>({x: 0, y: 0});
  const strokeRef = useRef<{
    recorder: StrokeRecorder<Draft>;
    position: Point;
  } | null>(null);
  const isTouchConsumedRef = useRef(false);
  const isOnlyTouchRef = useRef(true);

  const cancelStroke = useCallback(() => {
    strokeRef.current = null;
    setPreviewDraft(null);
  }, []);
  useLayoutEffect(cancelStroke, [
    cancelStroke,
    draft,
    marking,
    width,
    height,
    isLocked,
  ]);

  const beginStroke = useLatestCallback(
    (position: Point, isOnlyTouch: boolean) => {
      const recorder = startStroke(position);
      const preview = recorder.getPreview();
      isOnlyTouchRef.current = isOnlyTouch;
      isTouchConsumedRef.current = false;
      strokeRef.current = {recorder, position};
      setPreviewDraft(preview === draft ? null : preview);
    },
  );

  const extendStroke = useCallback((position: Point) => {
    isTouchConsumedRef.current = true;
    const stroke = strokeRef.current;
    if (!stroke) {
      return;
    }
    const sampleCount = Math.ceil(
      getDistance(stroke.position, position) / SAMPLE_INTERVAL,
    );
    for (const index of createRange(sampleCount, 1)) {
      stroke.recorder.addSample(
        interpolatePoint(stroke.position, position, index / sampleCount),
      );
    }
    stroke.position = position;
    setPreviewDraft(stroke.recorder.getPreview());
  }, []);

  const finishStroke = useLatestCallback(() => {
    const stroke = strokeRef.current;
    cancelStroke();
    if (stroke) {
      isTouchConsumedRef.current = true;
      onCommit(stroke.recorder.finishStroke());
    }
  });

  const gesture = useStrokePan({
    isEnabled: !isLocked,
    cellSize,
    fingerPosition,
    onBegin: beginStroke,
    onExtend: extendStroke,
    onFinish: finishStroke,
    onCancel: cancelStroke,
  });

  const handlePress = useLatestCallback(
    (cell: Point, event: GestureResponderEvent) => {
      // Among several touches, the press may be the palm's.
      if (isTouchPress(event) && !isOnlyTouchRef.current) {
        return;
      }
      // A touch can end as both a stroke and a press, in either order; only the first counts.
      if (!isTouchConsumedRef.current && !isLocked) {
        cancelStroke();
        onCommit(applyTap(cell));
      }
      isTouchConsumedRef.current = false;
    },
  );

  return {gesture, previewDraft, fingerPosition, handlePress};
}
