import {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {traceBox, traceCircles, transformPath} from '../../art/drawing/paths';

const PALETTE = {
  grass: '#BBF7D0',
  grassEdge: '#4ADE80',
  hill: '#C8E6FB',
  rock: '#C4B5FD',
  rockShade: '#A78BFA',
};

// Drawn in a unit square and stretched to the picture.
const ROCK_PATH =
  'M0.01 0L0.07 0.5L0.14 0.4L0.24 0.82L0.33 0.6L0.46 1L0.58 0.66L0.69 0.86L0.8 0.46L0.9 0.58L0.99 0Z';
const ROCK_SHADE_PATH =
  'M0.27 0L0.24 0.82L0.33 0.6ZM0.52 0L0.46 1L0.58 0.66ZM0.74 0L0.69 0.86L0.8 0.46ZM0.92 0L0.9 0.58L0.99 0Z';
const HILLS_PATH =
  'M0.04 0Q0.2 -1.3 0.38 -0.2Q0.55 -2 0.74 -0.25Q0.86 -1 0.97 0Z';

/** The position and radius of each cloud, as fractions of the sky's size. */
// prettier-ignore
const CLOUDS = [[0.3, 0.24, 0.11], [0.52, 0.42, 0.07], [0.7, 0.18, 0.09]];

interface IslandSceneryProps extends Size {
  groundY: number;
  groundHeight: number;
}

function traceCloud(x: number, y: number, radius: number): string {
  return (
    traceCircles(
      [x, y, radius],
      [x - radius, y + radius * 0.2, radius * 0.65],
    ) +
    traceBox(
      x - 2.2 * radius,
      y + radius * 0.1,
      4.2 * radius,
      radius * 0.9,
      radius * 0.45,
    )
  );
}

/** A floating island in pale colours, as the ground of a number line. */
export function IslandScenery({
  width,
  height,
  groundY,
  groundHeight,
}: IslandSceneryProps) {
  const rockY = groundY + groundHeight * 0.8;
  const rockTransform = {
    y: rockY,
    scaleX: width,
    scaleY: Math.min(height - rockY, width * 0.2),
  };
  const skyScale = Math.min(groundY, width * 0.4);
  return (
    <>
      <Path
        d={transformPath(HILLS_PATH, {
          y: groundY,
          scaleX: width,
          scaleY: skyScale * 0.34,
        })}
        fill={PALETTE.hill}
      />
      <Path
        d={CLOUDS.map(([x, y, radius]) =>
          traceCloud(x * width, y * groundY, radius * skyScale),
        ).join('')}
        fill={COLORS.white}
      />
      <Path d={transformPath(ROCK_PATH, rockTransform)} fill={PALETTE.rock} />
      <Path
        d={transformPath(ROCK_SHADE_PATH, rockTransform)}
        fill={PALETTE.rockShade}
      />
      <Path
        d={traceBox(1, groundY, width - 2, groundHeight, groundHeight / 2)}
        fill={PALETTE.grass}
        stroke={PALETTE.grassEdge}
        strokeWidth={1.5}
      />
    </>
  );
}
