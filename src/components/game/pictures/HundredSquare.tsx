import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import {clampNumber, createRange} from '../../../utils/numbers';

// Lengths are in cells. A square's pitch includes a margin for its outline.
const MARGIN = 0.3;
const SQUARE_PITCH = 10 + 2 * MARGIN;

/** The outline of the first `cellCount` cells, taken a column (one tenth) at a time. */
function createCellsPath(cellCount: number, left: number): string {
  const columnCount = Math.floor(cellCount / 10);
  const remainder = cellCount % 10;
  const partialColumn = remainder > 0 ? `h1v${remainder}h-1` : '';
  return `M${left} 0h${columnCount}${partialColumn}V10H${left}z`;
}

function createLinesPath(createLine: (offset: number) => string): string {
  return createRange(9, 1).map(createLine).join('');
}

interface HundredSquareProps {
  /** The shaded cells. Each further hundred adds a square to the right. */
  hundredths: number;
  /** The side of one square, in points. */
  size: number;
}

/** Decorative: the parent gives the accessibility label. */
export const HundredSquare = memo(function HundredSquarePicture({
  hundredths,
  size,
}: HundredSquareProps) {
  const squareCount = Math.max(1, Math.ceil(hundredths / 100));
  const createPath = (createPart: (left: number, index: number) => string) =>
    createRange(squareCount)
      .map(index => createPart(index * SQUARE_PITCH, index))
      .join('');
  const outlinePath = createPath(left => createCellsPath(100, left));

  return (
    <Svg
      aria-hidden
      width={size * squareCount}
      height={size}
      viewBox={`${-MARGIN} ${-MARGIN} ${SQUARE_PITCH * squareCount} ${SQUARE_PITCH}`}>
      <Path d={outlinePath} fill={COLORS.white} />
      <Path
        d={createPath((left, index) =>
          createCellsPath(clampNumber(hundredths - index * 100, 0, 100), left),
        )}
        fill={COLORS.teal}
      />
      <Path
        d={createPath(left => createLinesPath(row => `M${left} ${row}h10`))}
        stroke={COLORS.inkMuted}
        strokeWidth={0.07}
      />
      <Path
        d={createPath(left =>
          createLinesPath(column => `M${left + column} 0v10`),
        )}
        stroke={COLORS.ink}
        strokeWidth={0.11}
      />
      <Path
        d={outlinePath + createPath(left => `M${left + 5} 0v10M${left} 5h10`)}
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={0.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
