import type {ReactNode} from 'react';
import Svg, {G} from 'react-native-svg';
import type {Rectangle} from '../../../types/geometry';
import {PALETTE} from './palette';

interface OutlinedSvgProps {
  /** The view box, in the drawing's units. */
  bounds: Rectangle;
  width: number;
  /** Defaults to the height that keeps the proportions of `bounds`. */
  height?: number;
  children: ReactNode;
}

/** A canvas whose shapes inherit the cartoon outline and have no fill by default. */
export function OutlinedSvg({
  bounds,
  width,
  height = (width * bounds.height) / bounds.width,
  children,
}: OutlinedSvgProps) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}>
      <G
        fill="none"
        stroke={PALETTE.outline}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
