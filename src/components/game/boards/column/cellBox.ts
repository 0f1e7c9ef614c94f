import {BORDER_WIDTH} from '../../../../config/tokens';
import type {GridCell} from '../../../../types/writtenMethod';
import {clampNumber} from '../../../../utils/numbers';
import {getFrame, type GridGeometry} from './gridGeometry';

/** The position, size and border of the box around a digit. */
export function getCellBox(geometry: GridGeometry, cell: GridCell) {
  const {rowHeight} = geometry;
  const borderWidth = clampNumber(Math.round(rowHeight / 17), 1, BORDER_WIDTH);
  const isCarry = cell.name === 'carry';
  const frame = getFrame(geometry, cell, rowHeight * (isCarry ? 0.02 : 0.06));
  const width = Math.min(frame.width, frame.height);
  return {
    ...frame,
    left: frame.left + (frame.width - width) / 2,
    width,
    borderRadius: isCarry ? width / 2 : rowHeight * 0.18,
    borderWidth: isCarry ? Math.ceil(borderWidth / 2) : borderWidth,
  };
}
