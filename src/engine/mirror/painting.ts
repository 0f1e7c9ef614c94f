import {TAP_SLOP_RADIUS} from '../../config/strokes';
import type {
  MirrorDraft,
  MirrorPicture,
  Paint,
  PaintedCell,
} from '../../types/games/mirror';
import type {Point} from '../../types/geometry';
import type {StrokeRecorder} from '../../types/stroke';
import {getDistance, isSamePoint} from '../../utils/vectors';
import {createReflection, includesCell} from './reflection';

/** In cells. A stroke paints a cell only this near its centre, so that jitter paints no adjacent cell. */
const PAINT_RADIUS = 0.4;

export const EMPTY_MIRROR_DRAFT: MirrorDraft = {cells: []};

function eraseCell(draft: MirrorDraft, cell: Point): MirrorDraft {
  return {cells: draft.cells.filter(other => !isSamePoint(other, cell))};
}

/** Paints `cell`, or erases it if it already has that paint. */
export function toggleCell(draft: MirrorDraft, cell: PaintedCell): MirrorDraft {
  const erased = eraseCell(draft, cell);
  return includesCell(draft.cells, cell)
    ? erased
    : {cells: [...erased.cells, cell]};
}

export function startPaintStroke(
  question: MirrorPicture,
  draft: MirrorDraft,
  paint: Paint,
  start: Point,
): StrokeRecorder<MirrorDraft> {
  const {isPaintable} = createReflection(question);
  const getCell = ({x, y}: Point) => ({
    x: Math.floor(x + 0.5),
    y: Math.floor(y + 0.5),
    paint,
  });
  const startCell = getCell(start);
  let preview = draft;
  let isTap = true;

  function paintCell(cell: PaintedCell) {
    if (isPaintable(cell) && !includesCell(preview.cells, cell)) {
      preview = toggleCell(preview, cell);
    }
  }

  paintCell(startCell);
  return {
    addSample(position) {
      isTap = isTap && getDistance(start, position) < TAP_SLOP_RADIUS;
      const cell = getCell(position);
      if (!isTap && getDistance(cell, position) <= PAINT_RADIUS) {
        paintCell(cell);
      }
    },
    getPreview: () => preview,
    finishStroke: () =>
      isTap && includesCell(draft.cells, startCell)
        ? eraseCell(draft, startCell)
        : preview,
  };
}
