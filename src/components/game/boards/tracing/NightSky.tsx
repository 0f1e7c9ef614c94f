import {memo, useId} from 'react';
import {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {COLORS} from '../../../../config/tokens';
import type {FigureId} from '../../../../types/games/tracing';
import {createRange} from '../../../../utils/numbers';
import {GridLayer} from '../drawing/GridLayer';
import {FigureArt} from './FigureArt';

const {width, height} = STAR_GRID_SIZE;
const PANEL = {x: -0.5, y: -0.5, width, height, rx: 0.28};
const GRID_LINES = [
  ...createRange(width).map(x => `M${x} -0.5v${height}`),
  ...createRange(height).map(y => `M-0.5 ${y}h${width}`),
].join('');
const NEBULAS = [
  {color: COLORS.pink, cx: '92%', cy: '100%'},
  {color: COLORS.blue, cx: '4%', cy: '8%'},
];

interface NightSkyProps {
  figureId?: FigureId;
}

export const NightSky = memo(function NightSkyLayer({figureId}: NightSkyProps) {
  const id = useId();
  return (
    <GridLayer gridSize={STAR_GRID_SIZE}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS.night} />
          <Stop offset="1" stopColor={COLORS.skyIndigo} />
        </LinearGradient>
        {NEBULAS.map(({color, ...center}, index) => (
          <RadialGradient
            key={color}
            id={`${id}nebula${index}`}
            {...center}
            r="60%">
            <Stop offset="0" stopColor={color} stopOpacity={0.34} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect {...PANEL} fill={`url(#${id}sky)`} />
      {NEBULAS.map(({color}, index) => (
        <Rect key={color} {...PANEL} fill={`url(#${id}nebula${index})`} />
      ))}
      <Path
        d={GRID_LINES}
        stroke={COLORS.primaryLight}
        strokeOpacity={0.2}
        strokeWidth={0.018}
      />
      {figureId && <FigureArt figureId={figureId} />}
    </GridLayer>
  );
});
