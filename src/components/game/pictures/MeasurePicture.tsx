import {Fragment} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Measure} from '../../../types/games/keypad';
import type {Size} from '../../../types/geometry';
import {clampNumber} from '../../../utils/numbers';
import {transformPath} from '../../art/drawing/paths';
import {fitGrid} from './fitGrid';
import {Instrument} from './Instrument';
import {PictureLabel} from './PictureLabel';

const LINK_WIDTH_RATIO = 0.08;
const LINK_PATHS = {
  add: 'M-1 0L1 0M0 -1L0 1',
  subtract: 'M-1 0L1 0',
  convert: 'M-1 0L1 0M0.2 -0.8L1 0L0.2 0.8',
};

// Apart from `aspectRatio`, the ratios are to the width of a cell.
const RULER_CELL = {aspectRatio: 2.5, labelRatio: 0.14, labelLineCount: 1};
const DIAL_CELL = {aspectRatio: 0.74, labelRatio: 0.2, labelLineCount: 2};
const INSTRUMENT_WIDTH_RATIO = 0.92;
const RULER_HEIGHT_RATIO = 0.16;
const LABEL_LINE_HEIGHT_RATIO = 1.1;

export interface MeasurePiece {
  /** The amount as a fraction of one major unit. */
  ratio: number;
  /** Written on two lines, or on one under a ruler. */
  label: [string, string];
  color: string;
}

interface MeasurePictureProps extends Size {
  measure: Measure;
  /** One quantity, or two with the sign of `link` between them. */
  groups: MeasurePiece[][];
  link: keyof typeof LINK_PATHS;
}

export function MeasurePicture({
  measure,
  groups,
  link,
  width,
  height,
}: MeasurePictureProps) {
  const isRuler =
    measure === 'length' && groups.flat().every(({ratio}) => ratio <= 1);
  const {aspectRatio, labelRatio, labelLineCount} = isRuler
    ? RULER_CELL
    : DIAL_CELL;
  const linkWidth = groups.length > 1 ? width * LINK_WIDTH_RATIO : 0;
  const areas = groups.map(({length}) => ({
    width: ((width - linkWidth) * length) / groups.flat().length,
    height,
  }));
  const cellWidth = Math.min(
    ...groups.map(
      ({length}, index) => fitGrid(length, areas[index], aspectRatio).cellWidth,
    ),
  );
  const labelSize = clampNumber(cellWidth * labelRatio, 11, 32);
  const lineHeight = labelSize * LABEL_LINE_HEIGHT_RATIO;
  const labelHeight = labelLineCount * lineHeight;
  const instrumentWidth = Math.min(
    cellWidth * INSTRUMENT_WIDTH_RATIO,
    isRuler ? Infinity : cellWidth / aspectRatio - labelHeight,
  );

  const pieces = groups.flatMap((group, groupIndex) => {
    const area = areas[groupIndex];
    const left = groupIndex === 0 ? 0 : width - area.width;
    const {centers} = fitGrid(group.length, area, aspectRatio, cellWidth);
    return group.map((piece, index) => ({
      ...piece,
      x: left + centers[index].x,
      y: centers[index].y - labelHeight / 2,
    }));
  });

  function renderLabel({label, x, y}: (typeof pieces)[number]) {
    const instrumentHeight =
      instrumentWidth * (isRuler ? RULER_HEIGHT_RATIO : 1);
    const lines = isRuler ? [label.join(' ')] : label;
    return lines.map((text, index) => (
      <PictureLabel
        key={index}
        x={x}
        y={y + instrumentHeight / 2 + lineHeight * (0.5 + 0.85 * index)}
        text={text}
        size={index === 0 ? labelSize : labelSize * 0.85}
        color={index === 0 ? COLORS.ink : COLORS.inkMuted}
      />
    ));
  }

  // A part of a ruler starts at the left of its cell, and is moved over its label.
  const getOffsetX = (ratio: number) =>
    isRuler && ratio < 1 ? (instrumentWidth * (1 - ratio)) / 2 : 0;

  return (
    <>
      <Svg width={width} height={height}>
        {pieces.map(({ratio, color, x, y}, index) => (
          <Instrument
            key={index}
            measure={measure}
            ratio={ratio}
            color={color}
            x={x + getOffsetX(ratio)}
            y={y}
            width={instrumentWidth}
          />
        ))}
        {groups.length > 1 && (
          <Path
            d={transformPath(LINK_PATHS[link], {
              x: areas[0].width + linkWidth / 2,
              y: (height - labelHeight) / 2,
              scaleX: linkWidth * 0.28,
              scaleY: linkWidth * 0.28,
            })}
            fill="none"
            stroke={COLORS.ink}
            strokeWidth={linkWidth * 0.11}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {pieces.map((piece, index) => (
        <Fragment key={index}>{renderLabel(piece)}</Fragment>
      ))}
    </>
  );
}
