import {G, Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {
  listParallelPairs,
  listRightAngles,
  listSides,
  type Side,
} from '../../../../engine/tracing/polygon';
import type {ShapeProperty} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import {formatPolyline} from '../../../../utils/pathData';
import {interpolatePoint} from '../../../../utils/vectors';

type Offset = [along: number, across: number];

// prettier-ignore
const RIGHT_ANGLE: Offset[] = [[0.45, 0], [0.45, 0.45], [0, 0.45]];
// prettier-ignore
const TICK: Offset[] = [[0, -0.24], [0, 0.24]];
/** One arrowhead marks the first pair of parallel sides, and two mark the second. */
const ARROW_POSITIONS = [[0.1], [-0.04, 0.24]];

/** Draws `offsets` from `origin`, in the axes that two directions define. */
function formatMark(
  offsets: Offset[],
  origin: Point,
  along: Point,
  across: Point = {x: -along.y, y: along.x},
): string {
  const alongLength = Math.hypot(along.x, along.y);
  const acrossLength = Math.hypot(across.x, across.y);
  return formatPolyline(
    offsets.map(([first, second]) => ({
      x:
        origin.x +
        (first * along.x) / alongLength +
        (second * across.x) / acrossLength,
      y:
        origin.y +
        (first * along.y) / alongLength +
        (second * across.y) / acrossLength,
    })),
  );
}

function getMidpoint({start, end}: Side): Point {
  return interpolatePoint(start, end, 0.5);
}

function formatArrow(side: Side, direction: Point, position: number): string {
  // prettier-ignore
  const offsets: Offset[] = [[position - 0.22, -0.22], [position, 0], [position - 0.22, 0.22]];
  return formatMark(offsets, getMidpoint(side), direction);
}

function listMarks(corners: Point[], property: ShapeProperty): string[] {
  switch (property) {
    case 'oneRightAngle':
    case 'allRightAngles':
      return listRightAngles(corners).map(({corner, toNext, toPrevious}) =>
        formatMark(RIGHT_ANGLE, corner, toNext, toPrevious),
      );
    case 'equalSides':
      return listSides(corners).map(side =>
        formatMark(TICK, getMidpoint(side), side.direction),
      );
    case 'oneParallelPair':
    case 'twoParallelPairs':
      return listParallelPairs(corners).flatMap((pair, pairIndex) =>
        pair.flatMap(side =>
          ARROW_POSITIONS[pairIndex].map(position =>
            formatArrow(side, pair[0].direction, position),
          ),
        ),
      );
  }
}

interface PropertyMarksProps {
  corners: Point[];
  properties: ShapeProperty[];
}

/** The school marks for right angles, equal sides and parallel sides. */
export function PropertyMarks({corners, properties}: PropertyMarksProps) {
  const path = properties
    .flatMap(property => listMarks(corners, property))
    .join('');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={COLORS.night} strokeWidth={0.15} />
      <Path d={path} stroke={COLORS.white} strokeWidth={0.075} />
    </G>
  );
}
