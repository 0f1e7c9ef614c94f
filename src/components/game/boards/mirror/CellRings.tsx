import {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';

interface CellRingsProps {
  cells: Point[];
}

/** Dark frames set with amber lamps, which show on every paint. */
export function CellRings({cells}: CellRingsProps) {
  const path = cells
    .map(({x, y}) => `M${x - 0.4} ${y - 0.4}h.8v.8h-.8Z`)
    .join('');
  const lineProps = {d: path, fill: 'none', strokeLinejoin: 'round'} as const;
  return (
    <>
      <Path {...lineProps} stroke={COLORS.ink} strokeWidth={0.24} />
      <Path
        {...lineProps}
        stroke={COLORS.goldLight}
        strokeWidth={0.13}
        strokeLinecap="round"
        strokeDasharray={[0.01, 0.19]}
      />
    </>
  );
}
