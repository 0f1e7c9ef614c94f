import {STAR_GRID_SIZE} from '../../config/puzzles/shapes';
import {TRACING_FIGURES} from '../../config/puzzles/tracingFigures';
import type {FigureId, TracingTask} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import {
  getDistanceToSegment,
  isSamePoint,
  listGridPoints,
} from '../../utils/vectors';
import {listSides} from './polygon';

const COLLINEAR_TOLERANCE = 1e-9;

export function listPieceCorners(figureId: FigureId): Point[][] {
  return TRACING_FIGURES[figureId].pieces.map(piece => piece.corners);
}

export function listFigureLines(figureId: FigureId): Point[][] {
  return listPieceCorners(figureId).map(corners => [...corners, corners[0]]);
}

/** The points that a line can join: the whole grid, or the corners of the figure. */
export function listStars({figureId}: TracingTask): Point[] {
  const gridPoints = listGridPoints(STAR_GRID_SIZE);
  if (!figureId) {
    return gridPoints;
  }
  const corners = listPieceCorners(figureId).flat();
  return gridPoints.filter(point =>
    corners.some(corner => isSamePoint(corner, point)),
  );
}

/** The next star along each line of the figure that leaves `star`, in reading order. */
export function listLinkedStars(task: TracingTask, star: Point): Point[] {
  if (!task.figureId) {
    return [];
  }
  const stars = listStars(task);
  const linkedStars = listPieceCorners(task.figureId)
    .flatMap(listSides)
    .flatMap(({start, end}) => {
      // Reading order is also the order along any straight line.
      const sideStars = stars.filter(
        point => getDistanceToSegment(point, start, end) < COLLINEAR_TOLERANCE,
      );
      const index = sideStars.findIndex(point => isSamePoint(point, star));
      return index === -1 ? [] : [sideStars[index - 1], sideStars[index + 1]];
    });
  return stars.filter(point => linkedStars.includes(point));
}
