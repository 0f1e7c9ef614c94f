import {Path} from 'react-native-svg';
import {HUES} from '../../../../config/hues';
import {STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {COLORS} from '../../../../config/tokens';
import type {ShapeProperty} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import {formatPolygon} from '../../../../utils/pathData';
import {GridLayer} from '../drawing/GridLayer';
import {GlowLine} from './GlowLine';
import {SKY_OUTLINE} from './NightSky';
import {PropertyMarks} from './PropertyMarks';
import {Stars} from './Stars';

interface SolvedShapeProps {
  corners: Point[];
  /** The properties to mark on the shape. */
  properties: ShapeProperty[];
}

/** Outlines the shape in green and dims the rest of the sky. */
export function SolvedShape({corners, properties}: SolvedShapeProps) {
  const path = formatPolygon(corners);
  return (
    <GridLayer gridSize={STAR_GRID_SIZE}>
      <Path
        d={SKY_OUTLINE + path}
        fillRule="evenodd"
        fill={COLORS.night}
        fillOpacity={0.45}
      />
      <Path d={path} fill={COLORS.greenTint} fillOpacity={0.16} />
      <GlowLine path={path} color={HUES.green.fill} />
      <PropertyMarks corners={corners} properties={properties} />
      <Stars stars={corners} hasDiscs />
    </GridLayer>
  );
}
