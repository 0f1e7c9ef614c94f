import {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';
import {formatCircle} from '../../../../utils/pathData';

function formatStar({x, y}: Point): string {
  return `M${x} ${y - 0.2}l.06 .14l.14 .06l-.14 .06l-.06 .14l-.06 -.14l-.14 -.06l.14 -.06Z`;
}

interface StarsProps {
  stars: Point[];
  /** Dark discs keep the stars visible on the bright pieces of a figure. */
  hasDiscs: boolean;
}

/** SVG elements in grid coordinates. */
export function Stars({stars, hasDiscs}: StarsProps) {
  const discs = stars.map(star => formatCircle(star, 0.2)).join('');
  return (
    <>
      {hasDiscs ? (
        <Path d={discs} fill={COLORS.night} />
      ) : (
        <Path d={discs} fill={COLORS.goldTint} fillOpacity={0.1} />
      )}
      <Path d={stars.map(formatStar).join('')} fill={COLORS.goldTint} />
    </>
  );
}
