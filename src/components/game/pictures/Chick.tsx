import {G, Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Point} from '../../../types/geometry';
import {traceCircles} from '../../art/drawing/paths';

const FEATHER_COLORS = ['#F9A8D4', '#FDE68A', '#A5F3FC', '#C4B5FD'];

const BODY_PATH =
  'M0-40q-2-14 8-16q0 8 4 11q5-7 13-5q-6 5-5 14q14 2 16 16q10 10 5 22q5 14-7 24' +
  'q-4 14-20 14h-28q-16 0-20-14q-12-10-7-24q-5-12 5-22q2-14 16-16q8-8 20-4z';

function createEyesPath(offsetX: number, y: number, radius: number): string {
  return traceCircles([offsetX - 15, y, radius], [offsetX + 15, y, radius]);
}

/** `x` and `y` locate the centre of the body. */
interface ChickProps extends Point {
  size: number;
  colorIndex: number;
}

export function Chick({x, y, size, colorIndex}: ChickProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 100})`}>
      <Path
        d={BODY_PATH}
        fill={FEATHER_COLORS[colorIndex % FEATHER_COLORS.length]}
        stroke={COLORS.ink}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d={createEyesPath(0, -8, 7.5)} fill={COLORS.ink} />
      <Path d={createEyesPath(2, -11, 2.8)} fill={COLORS.white} />
      <Path
        d="M-8 4q8-6 16 0l-8 11z"
        fill={COLORS.orange}
        stroke={COLORS.ink}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </G>
  );
}
