import {memo, useId} from 'react';
import {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {COLORS} from '../../../../config/tokens';
import type {FigureId} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import {createRange} from '../../../../utils/numbers';
import {GridLayer} from '../drawing/GridLayer';
import {FigureArt} from './FigureArt';
import {Stars} from './Stars';

const {width, height} = STAR_GRID_SIZE;
export const SKY_OUTLINE = [
  `M-0.25 -0.5h${width - 0.5}q.25 0 .25 .25`,
  `v${height - 0.5}q0 .25 -.25 .25`,
  `h${0.5 - width}q-.25 0 -.25 -.25`,
  `v${0.5 - height}q0 -.25 .25 -.25Z`,
].join('');
const GRID_LINES = [
  ...createRange(width).map(x => `M${x} -0.5v${height}`),
  ...createRange(height).map(y => `M-0.5 ${y}h${width}`),
].join('');
const NEBULAS = [
  {color: COLORS.pink, cx: '92%', cy: '100%'},
  {color: COLORS.blue, cx: '4%', cy: '8%'},
];

interface NightSkyProps {
  stars: Point[];
  figureId?: FigureId;
}

export const NightSky = memo(function NightSkyLayer({
  stars,
  figureId,
}: NightSkyProps) {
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
      <Path d={SKY_OUTLINE} fill={`url(#${id}sky)`} />
      {NEBULAS.map(({color}, index) => (
        <Path key={color} d={SKY_OUTLINE} fill={`url(#${id}nebula${index})`} />
      ))}
      <Path
        d={GRID_LINES}
        stroke={COLORS.primaryLight}
        strokeOpacity={0.2}
        strokeWidth={0.018}
      />
      {figureId && <FigureArt figureId={figureId} />}
      <Stars stars={stars} hasDiscs={figureId !== undefined} />
    </GridLayer>
  );
});
