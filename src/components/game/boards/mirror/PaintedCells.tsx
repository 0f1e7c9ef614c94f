import {G, Path} from 'react-native-svg';
import {HUES} from '../../../../config/hues';
import {PAINTS} from '../../../../config/puzzles/paints';
import {COLORS} from '../../../../config/tokens';
import type {PaintedCell} from '../../../../types/games/mirror';
import type {Point} from '../../../../types/geometry';
import {formatCircle} from '../../../../utils/pathData';
import {getPointKey} from '../../../../utils/vectors';

const TILE_HALF_SIDE = 0.475;
const FACE_HALF_SIDE = 0.34;
const WIDE_CORNER_RATIO = 1.8;
const EXPOSED_CORNER_RATIO = 0.95;
const JOINED_CORNER_RATIO = 0.14;

/** Clockwise from the top left. */
const CORNER_DIRECTIONS = [
  {x: -1, y: -1},
  {x: 1, y: -1},
  {x: 1, y: 1},
  {x: -1, y: 1},
];

/** Rounds the corners that touch no neighbour, which gives the figure a soft silhouette. */
function listCornerRatios(
  {x, y, paint}: PaintedCell,
  occupiedKeys: Set<string>,
): number[] {
  const isExposedByCorner = CORNER_DIRECTIONS.map(direction =>
    [
      {x: x + direction.x, y},
      {x, y: y + direction.y},
      {x: x + direction.x, y: y + direction.y},
    ].every(neighbor => !occupiedKeys.has(getPointKey(neighbor))),
  );
  const hasRoomForWideCorner =
    PAINTS[paint].pattern === 'plain' &&
    !isExposedByCorner.some(
      (isExposed, index) => isExposed && isExposedByCorner[(index + 1) % 4],
    );
  const exposedRatio = hasRoomForWideCorner
    ? WIDE_CORNER_RATIO
    : EXPOSED_CORNER_RATIO;
  return isExposedByCorner.map(isExposed =>
    isExposed ? exposedRatio : JOINED_CORNER_RATIO,
  );
}

function formatTile(
  cell: PaintedCell,
  halfSide: number,
  occupiedKeys: Set<string>,
): string {
  const {x, y} = cell;
  const cornerRatios = listCornerRatios(cell, occupiedKeys);
  const corners = CORNER_DIRECTIONS.map((direction, index) => {
    const radius = halfSide * cornerRatios[index];
    const cornerX = x + direction.x * halfSide;
    const cornerY = y + direction.y * halfSide;
    const onUprightEdge = `${cornerX} ${cornerY - direction.y * radius}`;
    const onLevelEdge = `${cornerX - direction.x * radius} ${cornerY}`;
    const [start, end] =
      index % 2 === 0
        ? [onUprightEdge, onLevelEdge]
        : [onLevelEdge, onUprightEdge];
    return `${start}A${radius} ${radius} 0 0 1 ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

interface PaintedCellsProps {
  cells: PaintedCell[];
  /** Cells that are not drawn here but that `cells` join up with. */
  neighbors?: Point[];
  opacity?: number;
}

/** Crystal tiles, as SVG elements in grid coordinates. */
export function PaintedCells({
  cells,
  neighbors = [],
  opacity,
}: PaintedCellsProps) {
  const occupiedKeys = new Set([...cells, ...neighbors].map(getPointKey));
  const paints = [...new Set(cells.map(cell => cell.paint))];
  return (
    <G opacity={opacity}>
      {paints.map(paint => {
        const {hue, pattern} = PAINTS[paint];
        const {light, fill, dark} = HUES[hue];
        const formatCells = (formatCell: (cell: PaintedCell) => string) =>
          cells
            .filter(cell => cell.paint === paint)
            .map(formatCell)
            .join('');
        return (
          <G key={paint}>
            <Path
              d={formatCells(cell =>
                formatTile(cell, TILE_HALF_SIDE, occupiedKeys),
              )}
              fill={fill}
              stroke={dark}
              strokeWidth={0.04}
            />
            {pattern === 'plain' ? (
              <Path
                d={formatCells(cell =>
                  formatTile(cell, FACE_HALF_SIDE, occupiedKeys),
                )}
                fill={light}
                fillOpacity={0.28}
                stroke={light}
                strokeOpacity={0.6}
                strokeWidth={0.03}
              />
            ) : (
              <>
                <Path
                  d={formatCells(cell => formatCircle(cell, 0.33))}
                  fill={COLORS.white}
                  stroke={dark}
                  strokeWidth={0.035}
                />
                <Path
                  d={formatCells(cell => formatCircle(cell, 0.18))}
                  fill={COLORS.ink}
                />
              </>
            )}
          </G>
        );
      })}
    </G>
  );
}
