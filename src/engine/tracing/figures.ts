import {STAR_GRID_SIZE} from '../../config/puzzles/shapes';
import {TRACING_FIGURES} from '../../config/puzzles/tracingFigures';
import type {FigureId, TracingTask} from '../../types/games/tracing';
import type {Point} from '../../types/geometry';
import {isSamePoint, listGridPoints} from '../../utils/vectors';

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
