import {memo} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {getGridSize} from '../../../../engine/mirror/reflection';
import type {MirrorPicture} from '../../../../types/games/mirror';
import {formatPolyline} from '../../../../utils/pathData';
import {getDistance, interpolatePoint} from '../../../../utils/vectors';
import {GridLayer} from '../drawing/GridLayer';
import {listAxisEnds} from './axisGeometry';

/** In cells. It keeps the gems at both ends inside the grid. */
const END_INSET = 0.26;

interface AxisLineProps {
  question: MirrorPicture;
}

export const AxisLine = memo(function AxisLineLayer({question}: AxisLineProps) {
  const [start, end] = listAxisEnds(question);
  const insetRatio = END_INSET / getDistance(start, end);
  const gems = [insetRatio, 1 - insetRatio]
    .map(ratio => interpolatePoint(start, end, ratio))
    .map(({x, y}) => `M${x} ${y - 0.17}l.17 .17l-.17 .17l-.17 -.17Z`);
  const line = formatPolyline([start, end]);
  return (
    <GridLayer gridSize={getGridSize(question)}>
      <Path d={line} stroke={COLORS.ink} strokeWidth={0.11} />
      <Path
        d={line}
        stroke={COLORS.goldLight}
        strokeWidth={0.05}
        strokeDasharray={[0.2, 0.13]}
      />
      <Path
        d={gems.join('')}
        fill={COLORS.goldLight}
        stroke={COLORS.ink}
        strokeWidth={0.045}
        strokeLinejoin="round"
      />
    </GridLayer>
  );
});
