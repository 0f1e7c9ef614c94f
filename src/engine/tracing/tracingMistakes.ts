import {SHAPES} from '../../config/puzzles/shapes';
import type {
  ShapeProperty,
  TracingDraft,
  TracingTask,
} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import type {MistakePrediction} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {getCrossProduct, getDotProduct, getPointKey} from '../../utils/vectors';
import {analyzeDraft} from './drawing';
import {listPieceCorners} from './figures';
import {analyzeOutline, listUncoveredEdges} from './outline';
import {
  getSquaredLength,
  isShape,
  listAngles,
  listParallelPairs,
  listSides,
} from './polygon';

/** The cotangent of 70°: an angle from 70° to 110° counts as an approximate right angle. */
const MAX_NEAR_RIGHT_COTANGENT = 0.36;

const MISTAKE_BY_REQUIREMENT: Record<ShapeProperty | 'sideCount', MistakeId> = {
  sideCount: 'shape-side-count',
  oneRightAngle: 'shape-no-right-angle',
  allRightAngles: 'shape-no-right-angle',
  equalSides: 'shape-unequal-sides',
  oneParallelPair: 'shape-parallel-sides',
  twoParallelPairs: 'shape-parallel-sides',
};

export function createPrediction(
  mistakeId: MistakeId,
  stars: Point[] = [],
): MistakePrediction {
  // Each mistake is a class of drawings, and the classes do not overlap.
  return {mistakeId, answerKey: mistakeId, highlights: stars.map(getPointKey)};
}

function isSlanted([start, end]: Point[]): boolean {
  return start.x !== end.x && start.y !== end.y;
}

function hasSlantedGivenSide({givenLine}: TracingTask): boolean {
  return givenLine.length > 0 && isSlanted(givenLine);
}

function isTurnedRectangle(task: TracingTask): boolean {
  return (
    hasSlantedGivenSide(task) &&
    SHAPES[task.shape].properties.includes('allRightAngles')
  );
}

/** True if a rectangle is to be found and every rectangular piece is a square. */
function hasOnlySquareRectangles({shape, figureId}: TracingTask): boolean {
  return (
    shape === 'rectangle' &&
    figureId !== undefined &&
    listPieceCorners(figureId).every(
      corners => isShape(corners, 'square') || !isShape(corners, 'rectangle'),
    )
  );
}

/** Detects a child who draws axis-aligned sides although the given side slants. */
export function findOrientationMistake(
  task: TracingTask,
  draft: TracingDraft,
): MistakeId | undefined {
  if (!hasSlantedGivenSide(task)) {
    return undefined;
  }
  const draftOutline = analyzeOutline(draft.lines);
  const isRedrawnAxisAligned =
    draftOutline.kind === 'closed' &&
    listUncoveredEdges([task.givenLine], draft.lines).length > 0 &&
    isShape(draftOutline.corners, task.shape) &&
    listSides(draftOutline.corners).some(side => side.direction.y === 0);
  if (!isTurnedRectangle(task)) {
    return isRedrawnAxisAligned ? 'shape-prototype' : undefined;
  }
  const outline = analyzeDraft(task, draft);
  const isClosedAlongGrid =
    outline.kind === 'closed' &&
    outline.corners.length > 3 &&
    !listUncoveredEdges(draft.lines, [task.givenLine]).some(isSlanted);
  return isRedrawnAxisAligned || isClosedAlongGrid
    ? 'shape-rotated-square'
    : undefined;
}

/** A random polygon fails every requirement, so only an approximation of the shape identifies a mistake. */
function approximatesShape(task: TracingTask, corners: Point[]): boolean {
  const {sideCount} = SHAPES[task.shape];
  if (corners.length !== sideCount) {
    return Math.abs(corners.length - sideCount) === 1;
  }
  if (sideCount === 3) {
    return listAngles(corners).some(
      ({toPrevious, toNext}) =>
        Math.abs(
          getDotProduct(toPrevious, toNext) /
            getCrossProduct(toPrevious, toNext),
        ) <= MAX_NEAR_RIGHT_COTANGENT,
    );
  }
  const sideLengths = new Set(listSides(corners).map(getSquaredLength));
  return listParallelPairs(corners).length > 0 || sideLengths.size <= 2;
}

export function findPolygonMistake(
  task: TracingTask,
  corners: Point[],
  requirement: keyof typeof MISTAKE_BY_REQUIREMENT,
): MistakeId | undefined {
  if (hasOnlySquareRectangles(task) && isShape(corners, 'parallelogram')) {
    return 'shape-square-not-rectangle';
  }
  return approximatesShape(task, corners)
    ? MISTAKE_BY_REQUIREMENT[requirement]
    : undefined;
}

export function predictTracingMistakes(task: TracingTask): MistakePrediction[] {
  const mistakeIds: MistakeId[] = [
    'shape-open-polygon',
    'shape-crossing-sides',
    'shape-side-count',
    ...SHAPES[task.shape].properties.map(
      property => MISTAKE_BY_REQUIREMENT[property],
    ),
  ];
  if (hasSlantedGivenSide(task)) {
    mistakeIds.push(
      isTurnedRectangle(task) ? 'shape-rotated-square' : 'shape-prototype',
    );
  }
  if (hasOnlySquareRectangles(task)) {
    mistakeIds.push('shape-square-not-rectangle');
  }
  return mistakeIds.map(mistakeId => createPrediction(mistakeId));
}
