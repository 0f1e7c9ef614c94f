import isEqual from 'fast-deep-equal';
import {SHAKY_TAP_RADIUS} from '../../config/strokes';
import type {TracingDraft, TracingTask} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import type {StrokeRecorder} from '../../types/stroke';
import {getDistance, isSamePoint} from '../../utils/vectors';
import {createCornerDetector, findNearestStar} from './cornerDetector';
import {listStars} from './figures';
import {analyzeOutline} from './outline';

export const EMPTY_TRACING_DRAFT: TracingDraft = {lines: []};

export function analyzeDraft(task: TracingTask, draft: TracingDraft) {
  return analyzeOutline([task.givenLine, ...draft.lines]);
}

function isLoop(task: TracingTask, draft: TracingDraft): boolean {
  const {kind} = analyzeDraft(task, draft);
  return kind === 'closed' || kind === 'crossing';
}

export function getLastStar(
  task: TracingTask,
  draft: TracingDraft,
): Point | undefined {
  return [task.givenLine, ...draft.lines].flat().pop();
}

/** The star from which the next tap draws a line, if there is one. */
export function getPenStar(task: TracingTask, draft: TracingDraft) {
  return isLoop(task, draft) ? undefined : getLastStar(task, draft);
}

/** Draws a line to `star`. After a closed shape it starts a new drawing instead. */
export function tapStar(
  task: TracingTask,
  draft: TracingDraft,
  star: Point,
): TracingDraft {
  const lastStar = getLastStar(task, draft);
  if (lastStar && isSamePoint(lastStar, star)) {
    return draft;
  }
  const hasSides = draft.lines.some(line => line.length > 1);
  const isGivenStar = task.givenLine.some(given => isSamePoint(given, star));
  if (!lastStar || isLoop(task, draft) || (isGivenStar && !hasSides)) {
    return {lines: [[star]]};
  }
  const lastLine = draft.lines[draft.lines.length - 1] ?? [lastStar];
  return {lines: [...draft.lines.slice(0, -1), [...lastLine, star]]};
}

export function removeLastSide({lines}: TracingDraft): TracingDraft {
  const shortenedLine = lines[lines.length - 1].slice(0, -1);
  return {
    lines: [...lines.slice(0, -1), shortenedLine].filter(
      line => line.length > 1,
    ),
  };
}

export function startTraceStroke(
  task: TracingTask,
  draft: TracingDraft,
  start: Point,
): StrokeRecorder<TracingDraft> {
  const stars = listStars(task);
  const detector = createCornerDetector(stars, start);
  const keptLines = isLoop(task, draft)
    ? []
    : draft.lines.filter(line => line.length > 1);
  let preview = draft;
  let isTap = true;

  function getPreview() {
    const nextPreview = {lines: [...keptLines, detector.listCorners()]};
    if (!isTap && !isEqual(nextPreview, preview)) {
      preview = nextPreview;
    }
    return preview;
  }

  return {
    getPreview,
    addSample(position) {
      isTap = isTap && getDistance(start, position) < SHAKY_TAP_RADIUS;
      detector.addSample(position);
    },
    finishStroke() {
      if (isTap) {
        return tapStar(task, draft, findNearestStar(stars, start));
      }
      detector.addLastCorner();
      return getPreview();
    },
  };
}
