import type {
  MirrorDraft,
  MirrorPicture,
  MirrorStep,
  PaintedCell,
} from '../../types/games/mirror';
import type {Point} from '../../types/geometry';
import {createRange} from '../../utils/numbers';
import {interpolatePoint} from '../../utils/vectors';
import {
  createReflection,
  getAxisOffset,
  includesCell,
  listSourceCells,
  reflectCell,
} from './reflection';

/** 1 for a cell beside the axis, 2 for the next, and so on. */
export function countCellsFromAxis(question: MirrorPicture, cell: Point) {
  return Math.ceil(Math.abs(getAxisOffset(question, cell)));
}

function listSourcesByDistance(question: MirrorPicture): PaintedCell[] {
  return listSourceCells(question).sort(
    (first, second) =>
      countCellsFromAxis(question, first) -
      countCellsFromAxis(question, second),
  );
}

/** The given cell nearest the axis whose mirror image is not among `cells`. */
export function findUnmatchedSource(
  question: MirrorPicture,
  cells: PaintedCell[],
) {
  return listSourcesByDistance(question).find(
    source => !includesCell(cells, reflectCell(question, source)),
  );
}

/** The first of `cells` that is not in the mirror image, or has another paint there. */
export function findWrongCell(question: MirrorPicture, cells: PaintedCell[]) {
  const {expectedCells} = createReflection(question);
  return cells.find(cell => !includesCell(expectedCells, cell));
}

/** The path from `source` to the axis and on to its image. It turns at a slanted axis. */
export function getCountingRoute(question: MirrorPicture, source: PaintedCell) {
  const offset = getAxisOffset(question, source);
  const axisPoint =
    question.axis === 'horizontal'
      ? {x: source.x, y: source.y - offset}
      : {x: source.x - offset, y: source.y};
  const image = reflectCell(question, source);
  const cellCount = countCellsFromAxis(question, source);
  const countedCells = [source, image].flatMap(end =>
    createRange(cellCount).map(index => ({
      count: cellCount - index,
      position: interpolatePoint(end, axisPoint, index / Math.abs(offset)),
    })),
  );
  return {axisPoint, image, countedCells};
}

/** Counts a cell that the child missed, then one at another distance. */
export function listMirrorSteps(
  question: MirrorPicture,
  draft: MirrorDraft,
): MirrorStep[] {
  const sources = listSourcesByDistance(question);
  const nearest = sources[0];
  const farthest = sources[sources.length - 1];
  const missedSource = findUnmatchedSource(question, draft.cells) ?? nearest;
  const isMissedFarthest =
    countCellsFromAxis(question, missedSource) ===
    countCellsFromAxis(question, farthest);
  return [
    {kind: 'fold'},
    {kind: 'count', source: missedSource},
    {kind: 'count', source: isMissedFarthest ? nearest : farthest},
    {kind: 'complete'},
  ];
}
