import {memo} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {clampNumber, createRange} from '../../../utils/numbers';
import {listGridPoints} from '../../../utils/vectors';

// Lengths are in cells. A square's pitch includes a margin for its outline.
const MARGIN = 0.3;
const SQUARE_PITCH = 10 + 2 * MARGIN;

const OUTLINE_PATH = 'M0 0h10v10H0z';
const MIDLINES_PATH = 'M5 0v10M0 5h10';
const ROW_LINES_PATH = createRange(9, 1)
  .map(row => `M0 ${row}h10`)
  .join('');
const COLUMN_LINES_PATH = createRange(9, 1)
  .map(column => `M${column} 0v10`)
  .join('');

/** The outline of the first `cellCount` cells, taken a column (one tenth) at a time. */
function createCellsPath(cellCount: number): string {
  const columnCount = Math.floor(cellCount / 10);
  const remainder = cellCount % 10;
  const partialColumn = remainder > 0 ? `h1v${remainder}h-1` : '';
  return `M0 0h${columnCount}${partialColumn}V10H0z`;
}

interface HundredSquareProps extends Size {
  /** The shaded cells. Each further hundred adds a square along the longer side of the area. */
  hundredths: number;
}

/** Decorative: the parent gives the accessibility label. */
export const HundredSquare = memo(function HundredSquarePicture({
  hundredths,
  width,
  height,
}: HundredSquareProps) {
  const squareCount = Math.max(1, Math.ceil(hundredths / 100));
  const columnCount = height > width ? 1 : squareCount;
  const rowCount = squareCount / columnCount;
  const side = Math.min(width / columnCount, height / rowCount);

  return (
    <Svg
      aria-hidden
      width={side * columnCount}
      height={side * rowCount}
      viewBox={`${-MARGIN} ${-MARGIN} ${SQUARE_PITCH * columnCount} ${SQUARE_PITCH * rowCount}`}>
      {listGridPoints({width: columnCount, height: rowCount}).map(
        ({x, y}, index) => (
          <G
            key={index}
            transform={`translate(${x * SQUARE_PITCH} ${y * SQUARE_PITCH})`}>
            <Path d={OUTLINE_PATH} fill={COLORS.white} />
            <Path
              d={createCellsPath(clampNumber(hundredths - index * 100, 0, 100))}
              fill={COLORS.teal}
            />
            <Path
              d={ROW_LINES_PATH}
              stroke={COLORS.inkMuted}
              strokeWidth={0.07}
            />
            <Path
              d={COLUMN_LINES_PATH}
              stroke={COLORS.ink}
              strokeWidth={0.11}
            />
            <Path
              d={OUTLINE_PATH + MIDLINES_PATH}
              fill="none"
              stroke={COLORS.ink}
              strokeWidth={0.2}
              strokeLinejoin="round"
            />
          </G>
        ),
      )}
    </Svg>
  );
});
