import {memo} from 'react';
import {
  getAxisOffset,
  getGridSize,
  listPaintedCells,
  reflectCell,
} from '../../../../engine/mirror/reflection';
import type {MirrorPicture, PaintedCell} from '../../../../types/games/mirror';
import {GridLayer} from '../drawing/GridLayer';
import {PaintedCells} from './PaintedCells';

interface HalfPictureProps {
  question: MirrorPicture;
  /** Defaults to the given cells. */
  cells?: PaintedCell[];
  opacity?: number;
}

/**
 * The tiles on one side of the axis. They join up with their own mirror image
 * and not with the other side, so their shape does not reveal a right answer.
 */
export const HalfPicture = memo(function HalfPictureLayer({
  question,
  cells = listPaintedCells(question),
  opacity,
}: HalfPictureProps) {
  const axisCells = listPaintedCells(question).filter(
    cell => getAxisOffset(question, cell) === 0,
  );
  const images = cells.map(cell => reflectCell(question, cell));
  return (
    <GridLayer gridSize={getGridSize(question)}>
      <PaintedCells
        cells={cells}
        neighbors={[...axisCells, ...images]}
        opacity={opacity}
      />
    </GridLayer>
  );
});
