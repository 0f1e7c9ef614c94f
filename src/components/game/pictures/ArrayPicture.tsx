import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {clampNumber, createRange} from '../../../utils/numbers';
import {traceBox, traceCircles} from '../../art/drawing/paths';
import {PictureLabel} from './PictureLabel';

const FIRST_PART = {fill: COLORS.primary, edge: COLORS.primaryDark};
const SECOND_PART = {fill: COLORS.pink, edge: COLORS.pinkDark};

interface ArrayPictureProps extends Size {
  groupCount: number;
  groupSize: number;
  /** Open cells show their dots. Closed cells show only `groupSize`. */
  isOpen: boolean;
  /** The number of leading groups that take the first colour. */
  firstPartCount: number;
  /** How many of the two parts have their product written underneath. */
  labelCount: number;
}

function createBoltPath(x: number, y: number, size: number): string {
  const unit = size / 10;
  return (
    `M${x + 1.5 * unit} ${y - 5 * unit}l${-5 * unit} ${6 * unit}h${3 * unit}` +
    `l${-unit} ${4 * unit}l${5 * unit} ${-6 * unit}h${-3 * unit}z`
  );
}

/** An array whose columns are power cells. */
export function ArrayPicture({
  groupCount,
  groupSize,
  isOpen,
  firstPartCount,
  labelCount,
  width,
  height,
}: ArrayPictureProps) {
  const labelSize = clampNumber(height * 0.1, 13, 30);
  const labelHeight = labelCount > 0 ? labelSize * 1.7 : 0;
  const maxHeight = height - labelHeight;
  const pitch = Math.min(width / groupCount, maxHeight * 0.52);
  const cellWidth = pitch * 0.82;
  const capHeight = cellWidth * 0.14;
  const inset = cellWidth * 0.12;
  const cellHeight = Math.min(
    maxHeight - capHeight - 4,
    cellWidth * (isOpen ? Math.max(1.6, groupSize * 0.75) : 2.8),
  );
  const top = (maxHeight - cellHeight + capHeight) / 2;
  const bracketY = top + cellHeight + labelSize * 0.25;
  // A squat cell holds its dots in pairs, as a ten frame does.
  const dotsPerRow = cellHeight / groupSize < cellWidth * 0.3 ? 2 : 1;
  const dotPitch = (cellHeight - 2 * inset) / Math.ceil(groupSize / dotsPerRow);
  const dotRadius = Math.min(dotPitch * 0.42, (cellWidth * 0.3) / dotsPerRow);
  const strokeWidth = clampNumber(cellWidth / 24, 1.5, 3.5);
  const centers = createRange(groupCount).map(
    index => width / 2 + (index - (groupCount - 1) / 2) * pitch,
  );
  const parts = [
    {...FIRST_PART, xs: centers.slice(0, firstPartCount)},
    {...SECOND_PART, xs: centers.slice(firstPartCount)},
  ].filter(({xs}) => xs.length > 0);
  const labelledParts = parts.slice(0, labelCount);

  const drawCap = (x: number) =>
    traceBox(
      x - cellWidth * 0.22,
      top - capHeight,
      cellWidth * 0.44,
      2 * capHeight,
      capHeight / 2,
    );
  const drawCell = (x: number) =>
    traceBox(x - cellWidth / 2, top, cellWidth, cellHeight, cellWidth * 0.24);
  const drawShine = (x: number) =>
    `M${x - cellWidth * 0.38} ${top + 2 * inset}v${cellHeight * 0.26}`;
  const drawDots = (x: number) =>
    createRange(groupSize)
      .map(index =>
        traceCircles([
          x + ((index % dotsPerRow) - (dotsPerRow - 1) / 2) * cellWidth * 0.36,
          top + inset + (Math.floor(index / dotsPerRow) + 0.5) * dotPitch,
          dotRadius,
        ]),
      )
      .join('');
  const drawBolt = (x: number) =>
    createBoltPath(x, top + cellHeight * 0.25, cellWidth * 0.66);
  const drawBand = (x: number) =>
    `M${x - cellWidth / 2} ${top + cellHeight * 0.48}h${cellWidth}v${cellHeight * 0.38}h${-cellWidth}z`;

  return (
    <>
      <Svg width={width} height={height}>
        <Path
          d={centers.map(drawCap).join('')}
          fill={COLORS.disabled}
          stroke={COLORS.inkMuted}
          strokeWidth={strokeWidth}
        />
        {parts.map(({fill, edge, xs}) => (
          <Path
            key={fill}
            d={xs.map(drawCell).join('')}
            fill={fill}
            stroke={edge}
            strokeWidth={strokeWidth}
          />
        ))}
        <Path
          d={centers.map(drawShine).join('')}
          stroke={COLORS.white}
          strokeOpacity={0.35}
          strokeWidth={cellWidth * 0.06}
          strokeLinecap="round"
        />
        {!isOpen && (
          <Path
            d={centers.map(drawBand).join('')}
            fill={COLORS.white}
            stroke={FIRST_PART.edge}
            strokeWidth={strokeWidth}
          />
        )}
        <Path
          d={centers.map(isOpen ? drawDots : drawBolt).join('')}
          fill={COLORS.goldLight}
        />
        {labelledParts.map(({edge, xs}) => (
          <Path
            key={edge}
            d={`M${xs[0] - cellWidth / 2} ${bracketY}v${labelSize / 4}H${xs[xs.length - 1] + cellWidth / 2}V${bracketY}`}
            fill="none"
            stroke={edge}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {!isOpen &&
        centers.map(x => (
          <PictureLabel
            key={x}
            x={x}
            y={top + cellHeight * 0.67}
            text={groupSize}
            size={cellWidth * 0.6}
          />
        ))}
      {labelledParts.map(({edge, xs}) => (
        <PictureLabel
          key={edge}
          x={(xs[0] + xs[xs.length - 1]) / 2}
          y={bracketY + labelSize}
          text={xs.length * groupSize}
          size={labelSize}
          color={edge}
        />
      ))}
    </>
  );
}
