import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type {BoardProps} from '../types/board';
import type {Point} from '../types/geometry';
import type {StrokeRecorder} from '../types/stroke';
import {createRange} from '../utils/numbers';
import {getDistance, interpolatePoint} from '../utils/vectors';

/** In points. A touch that moves less is a tap. */
const ACTIVATION_DISTANCE = 10;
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
 * it lifts. A second finger, or a change of the board's draft, marking, size or
 * lock, discards it.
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

  const beginStroke = useLatestCallback((position: Point) => {
    const recorder = startStroke(position);
    isTouchConsumedRef.current = false;
    strokeRef.current = {recorder, position};
    if (recorder.getPreview() !== draft) {
      setPreviewDraft(recorder.getPreview());
    }
  });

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

  // A new configuration would be sent to the native gesture on every edit.
  const config = useMemo<PanGestureConfig>(() => {
    const convertToGrid = ({x, y}: Point) => {
      'worklet';
      return {x: x / cellSize - 0.5, y: y / cellSize - 0.5};
    };

    const trackFinger = (event: Point & {numberOfPointers: number}) => {
      'worklet';
      if (event.numberOfPointers > 1) {
        scheduleOnRN(cancelStroke);
      }
      const position = convertToGrid(event);
      fingerPosition.set(position);
      scheduleOnRN(extendStroke, position);
    };

    // maxPointers is not used: on iOS it ignores a second finger and does not cancel.
    return {
      enabled: !isLocked,
      minDistance: ACTIVATION_DISTANCE,
      onBegin: event => {
        'worklet';
        scheduleOnRN(beginStroke, convertToGrid(event));
      },
      onTouchesDown: event => {
        'worklet';
        if (event.numberOfTouches > 1) {
          scheduleOnRN(cancelStroke);
        }
      },
      onActivate: trackFinger,
      onUpdate: trackFinger,
      // A tap never activates the pan, so onFinalize reports it as canceled.
      onTouchesUp: () => {
        'worklet';
        scheduleOnRN(finishStroke);
      },
      onFinalize: event => {
        'worklet';
        scheduleOnRN(event.canceled ? cancelStroke : finishStroke);
      },
    };
  }, [
    cellSize,
    isLocked,
    fingerPosition,
    beginStroke,
    extendStroke,
    finishStroke,
    cancelStroke,
  ]);
  const gesture = usePanGesture(config);

  // A touch can end as both a stroke and a press, in either order; only the first counts.
  const handlePress = useLatestCallback((cell: Point) => {
    if (!isTouchConsumedRef.current && !isLocked) {
      cancelStroke();
      onCommit(applyTap(cell));
    }
    isTouchConsumedRef.current = false;
  });

  return {gesture, previewDraft, fingerPosition, handlePress};
}
