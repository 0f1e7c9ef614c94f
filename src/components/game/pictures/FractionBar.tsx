import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {clampNumber, createRange, sumNumbers} from '../../../utils/numbers';

const WHOLE_GAP_RATIO = 0.035;

export interface BarSegment {
  pieceCount: number;
  color: string;
  isCrossedOut?: boolean;
}

interface FractionBarProps extends Size {
  denominator: number;
  /** Runs of shaded pieces, from the left. */
  segments: BarSegment[];
  /** The number of wholes that fit in `width`. Bars that are compared share it. */
  wholeCapacity: number;
  /** Marks the middle of the first whole. */
  hasHalfMark?: boolean;
}

export function FractionBar({
  denominator,
  segments,
  wholeCapacity,
  hasHalfMark = false,
  width,
  height,
}: FractionBarProps) {
  const strokeWidth = clampNumber(height / 16, 1.5, 3);
  const gap = width * WHOLE_GAP_RATIO;
  const wholeWidth = (width - 2 * strokeWidth + gap) / wholeCapacity - gap;
  const pieceWidth = wholeWidth / denominator;
  const barHeight = height - 2 * strokeWidth;
  const crossSize = Math.min(pieceWidth, barHeight) * 0.5;
  const pieceCounts = segments.map(({pieceCount}) => pieceCount);
  const wholeCount = Math.ceil(sumNumbers(pieceCounts) / denominator);

  const getX = (index: number) =>
    strokeWidth + index * pieceWidth + Math.floor(index / denominator) * gap;
  const drawPiece = (index: number) =>
    `M${getX(index)} ${strokeWidth}h${pieceWidth}v${barHeight}h${-pieceWidth}z`;
  const drawShine = (index: number) =>
    `M${getX(index)} ${strokeWidth}h${pieceWidth}v${barHeight * 0.28}h${-pieceWidth}z`;
  const drawCross = (index: number) =>
    `M${getX(index) + (pieceWidth - crossSize) / 2} ${(height - crossSize) / 2}` +
    `l${crossSize} ${crossSize}m0 ${-crossSize}l${-crossSize} ${crossSize}`;

  const runs = segments.map((segment, index) => ({
    ...segment,
    indices: createRange(
      segment.pieceCount,
      sumNumbers(pieceCounts.slice(0, index)),
    ),
  }));
  const allIndices = createRange(wholeCount * denominator);
  const gridPath = allIndices.map(drawPiece).join('');
  const crossesPath = runs
    .flatMap(({indices, isCrossedOut}) => (isCrossedOut ? indices : []))
    .map(drawCross)
    .join('');
  const markSize = Math.min(barHeight * 0.24, 10);
  const halfMarkPath = `M${strokeWidth + wholeWidth / 2 - markSize} ${strokeWidth}h${2 * markSize}l${-markSize} ${1.3 * markSize}z`;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={gridPath} fill={COLORS.white} />
      {runs.map(({indices, color}, index) => (
        <Path key={index} d={indices.map(drawPiece).join('')} fill={color} />
      ))}
      <Path
        d={allIndices.map(drawShine).join('')}
        fill={COLORS.white}
        fillOpacity={0.28}
      />
      <Path
        d={gridPath + crossesPath}
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasHalfMark && <Path d={halfMarkPath} fill={COLORS.ink} />}
    </Svg>
  );
}
