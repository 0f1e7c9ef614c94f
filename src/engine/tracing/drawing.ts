import isEqual from 'fast-deep-equal';
import {TAP_SLOP_RADIUS} from '../../config/strokes';
import type {TracingDraft, TracingTask} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import type {StrokeRecorder} from '../../types/stroke';
import {getDistance, isSamePoint} from '../../utils/vectors';
import {createCornerDetector, findNearestStar} from './cornerDetector';
import {listFigureLines, listStars} from './figures';
import {analyzeOutline} from './outline';

/** In cells. A stroke that returns this near its first star closes the shape. */
const CLOSING_RADIUS = 0.35;
/** In cells. A stroke released this near a star of the drawing ends there, even if another star is nearer. */
const JOINING_RADIUS = 0.7;
/** In cells: from a star to the corners of its cell. A tap farther from every star does nothing. */
const TAP_RADIUS = Math.SQRT1_2;

export const EMPTY_TRACING_DRAFT: TracingDraft = {lines: []};

export function analyzeDraft(task: TracingTask, draft: TracingDraft) {
  return analyzeOutline([task.givenLine, ...draft.lines]);
}

function isLoop(task: TracingTask, draft: TracingDraft): boolean {
  const {kind} = analyzeDraft(task, draft);
  return kind === 'closed' || kind === 'crossing';
}

function getLastStar(
  task: TracingTask,
  draft: TracingDraft,
): Point | undefined {
  return [task.givenLine, ...draft.lines].flat().pop();
}

/** Omits a line of one star, which only marks where the next side starts. */
function listDrawnLines({lines}: TracingDraft): Point[][] {
  return lines.filter(line => line.length > 1);
}

/** The star from which the next tap draws a line, if there is one. */
export function getPenStar(task: TracingTask, draft: TracingDraft) {
  const hasStartStar = draft.lines.at(-1)?.length === 1;
  return isLoop(task, draft) && !hasStartStar
    ? undefined
    : getLastStar(task, draft);
}

/** Draws a line to `star`. A closed shape stays until the first side of a new drawing replaces it. */
export function tapStar(
  task: TracingTask,
  draft: TracingDraft,
  star: Point,
): TracingDraft {
  const lastStar = getLastStar(task, draft);
  const isGivenStar = task.givenLine.some(given => isSamePoint(given, star));
  if (!lastStar || (isGivenStar && draft.lines.length === 0)) {
    return {lines: [[star]]};
  }
  if (isSamePoint(lastStar, star)) {
    return draft;
  }
  if (isLoop(task, draft)) {
    const penStar = getPenStar(task, draft);
    return {lines: penStar ? [[penStar, star]] : [...draft.lines, [star]]};
  }
  const lastLine = draft.lines[draft.lines.length - 1] ?? [lastStar];
  return {lines: [...draft.lines.slice(0, -1), [...lastLine, star]]};
}

export function startTraceStroke(
  task: TracingTask,
  draft: TracingDraft,
  start: Point,
): StrokeRecorder<TracingDraft> {
  const stars = listStars(task);
  const printedLines = task.figureId
    ? listFigureLines(task.figureId)
    : [task.givenLine];
  const detector = createCornerDetector(stars, printedLines, start);
  const drawnLines = listDrawnLines(draft);
  const keptLines = isLoop(task, draft) ? [] : drawnLines;
  const firstStar = findNearestStar(stars, start);
  const joinedStars = [firstStar, ...task.givenLine, ...keptLines.flat()];
  let fingerPosition = start;
  let endStar: Point | null = null;
  let preview = draft;
  let isTap = true;

  function countCorners() {
    return detector.listCornersBefore(fingerPosition).length;
  }

  function addSample(position: Point) {
    if (endStar) {
      return;
    }
    fingerPosition = position;
    isTap = isTap && getDistance(start, position) < TAP_SLOP_RADIUS;
    detector.addSample(position);
    if (
      getDistance(position, firstStar) < CLOSING_RADIUS &&
      countCorners() > 2
    ) {
      endStar = firstStar;
    }
  }

  function getPreview() {
    const corners = detector.listCornersBefore(endStar ?? fingerPosition);
    const line =
      endStar && !isSamePoint(corners[corners.length - 1], endStar)
        ? [...corners, endStar]
        : corners;
    const nextPreview = {
      lines: [...(line.length > 1 ? keptLines : drawnLines), line],
    };
    if (!isTap && !isEqual(nextPreview, preview)) {
      preview = nextPreview;
    }
    return preview;
  }

  function finishStroke() {
    if (isTap) {
      return getDistance(start, firstStar) <= TAP_RADIUS
        ? tapStar(task, draft, firstStar)
        : draft;
    }
    const joinedStar = findNearestStar(joinedStars, fingerPosition);
    const isJoining =
      getDistance(joinedStar, fingerPosition) < JOINING_RADIUS &&
      countCorners() > 1;
    endStar = isJoining ? joinedStar : findNearestStar(stars, fingerPosition);
    return getPreview();
  }

  return {addSample, getPreview, finishStroke};
}
