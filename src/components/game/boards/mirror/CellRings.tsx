import {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';

interface CellRingsProps {
  cells: Point[];
}

/** Amber frames with a dark edge, which show on every paint. */
export function CellRings({cells}: CellRingsProps) {
  const path = cells
    .map(({x, y}) => `M${x - 0.44} ${y - 0.44}h.88v.88h-.88Z`)
    .join('');
  const lineProps = {d: path, fill: 'none', strokeLinejoin: 'round'} as const;
  return (
    <>
      <Path {...lineProps} stroke={COLORS.ink} strokeWidth={0.2} />
      <Path {...lineProps} stroke={COLORS.goldLight} strokeWidth={0.11} />
    </>
  );
}
