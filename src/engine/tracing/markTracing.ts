import {SHAPES} from '../../config/puzzles/shapes';
import type {
  ShapeProperty,
  TracingDraft,
  TracingTask,
} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import type {Marking} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {getPointKey} from '../../utils/vectors';
import {createWrongMarking} from '../diagnosis';
import {analyzeDraft} from './drawing';
import {listFigureLines} from './figures';
import {createCoverageCheck} from './outline';
import {
  findFailedRequirement,
  getSquaredLength,
  listRightAngles,
  listSides,
} from './polygon';
import {
  createPrediction,
  findOrientationMistake,
  findPolygonMistake,
} from './tracingMistakes';

function createShapeMarking(
  task: TracingTask,
  mistakeId: MistakeId | undefined,
  stars: Point[],
): Marking {
  return createWrongMarking(
    mistakeId ? [createPrediction(mistakeId, stars)] : [],
    {
      hintKey: `hints.tracing.${task.shape}`,
      highlights: stars.map(getPointKey),
    },
  );
}

function listFailingCorners(
  corners: Point[],
  requirement: ShapeProperty | 'sideCount',
): Point[] {
  if (requirement === 'allRightAngles') {
    const rightCorners = listRightAngles(corners).map(angle => angle.corner);
    return corners.filter(corner => !rightCorners.includes(corner));
  }
  if (requirement === 'equalSides') {
    const [longestSide] = listSides(corners).sort(
      (first, second) => getSquaredLength(second) - getSquaredLength(first),
    );
    return [longestSide.start, longestSide.end];
  }
  return corners;
}

function markPolygon(task: TracingTask, corners: Point[]): Marking {
  if (task.figureId) {
    const isOnFigure = createCoverageCheck(listFigureLines(task.figureId));
    const uncoveredSide = listSides(corners).find(
      ({start, end}) => !isOnFigure(start, end),
    );
    if (uncoveredSide) {
      return createWrongMarking([], {
        hintKey: 'hints.tracing.followLines',
        highlights: [uncoveredSide.start, uncoveredSide.end].map(getPointKey),
      });
    }
  }
  const requirement = findFailedRequirement(corners, task.shape);
  return requirement
    ? createShapeMarking(
        task,
        findPolygonMistake(task, corners, requirement),
        listFailingCorners(corners, requirement),
      )
    : {verdict: 'right'};
}

/** An open line with fewer sides than the shape needs is not finished yet. */
function markOpenLine(task: TracingTask, corners: Point[]): Marking {
  const sideCount = corners.length - 1;
  return sideCount === SHAPES[task.shape].sideCount
    ? createShapeMarking(task, 'shape-open-polygon', [
        corners[0],
        corners[sideCount],
      ])
    : {verdict: 'unfinished', reasonKey: 'tracing.unfinished.gapped'};
}

export function markTracing(task: TracingTask, draft: TracingDraft): Marking {
  const outline = analyzeDraft(task, draft);
  const orientationMistake = findOrientationMistake(task, draft);
  if (orientationMistake) {
    return createShapeMarking(task, orientationMistake, task.givenLine);
  }
  switch (outline.kind) {
    case 'closed':
      return markPolygon(task, outline.corners);
    case 'open':
      return markOpenLine(task, outline.corners);
    case 'crossing':
      return createShapeMarking(task, 'shape-crossing-sides', []);
    default:
      return {
        verdict: 'unfinished',
        reasonKey: `tracing.unfinished.${outline.kind}`,
      };
  }
}
