import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Rectangle, Size} from '../../../types/geometry';
import {clampNumber} from '../../../utils/numbers';
import {traceEllipse} from '../../art/drawing/paths';
import {Chick} from './Chick';
import {fitGrid} from './fitGrid';
import {PictureLabel} from './PictureLabel';

const SUPPLY_WIDTH_RATIO = 0.26;
const SHARE_ASPECT_RATIO = 0.82;
const BOWL_COLOR = '#FFF4DC';
const SEED_TILT_DEGREES = 35;
const SEED_COLOR = '#D97706';

interface SharingPictureProps extends Size {
  seedCount: number;
  bowlCount: number;
  /** The seeds dealt to each bowl so far. The others stay in the supply. */
  shareSize: number;
  /** Colours the supply as the remainder. */
  isRemainderShown: boolean;
}

function createBowlPath({x, y, width, height}: Rectangle): string {
  const radius = Math.min(width, height) * 0.36;
  return (
    `M${x} ${y}h${width}v${height - radius}q0 ${radius} ${-radius} ${radius}` +
    `H${x + radius}q${-radius} 0 ${-radius} ${-radius}z`
  );
}

function createRimPath({x, y, width}: Rectangle): string {
  return `M${x} ${y}h${width}`;
}

function createSeedsPath(bowl: Rectangle, count: number, maxPitch: number) {
  const inset = Math.min(bowl.width, bowl.height) * 0.11;
  const area = {width: bowl.width - 2 * inset, height: bowl.height - 2 * inset};
  const {centers, cellWidth} = fitGrid(count, area, 1, maxPitch);
  return centers
    .map(({x, y}) =>
      traceEllipse(
        bowl.x + inset + x,
        bowl.y + inset + y,
        cellWidth * 0.35,
        cellWidth * 0.5,
        SEED_TILT_DEGREES,
      ),
    )
    .join('');
}

/** Seeds dealt from a supply into the bowls of hungry chicks. */
export function SharingPicture({
  seedCount,
  bowlCount,
  shareSize,
  isRemainderShown,
  width,
  height,
}: SharingPictureProps) {
  const labelSize = clampNumber(height * 0.13, 14, 38);
  const strokeWidth = clampNumber(height / 110, 1.2, 3);
  const supplyWidth = width * SUPPLY_WIDTH_RATIO;
  const supplyHeight = Math.min(supplyWidth, height - labelSize * 1.7);
  const supply = {
    x: 2 * strokeWidth,
    y: (height - supplyHeight + labelSize * 1.4) / 2,
    width: supplyWidth,
    height: supplyHeight,
  };
  const sharesX = supplyWidth * 1.14;
  const {centers, cellWidth, cellHeight} = fitGrid(
    bowlCount,
    {width: width - sharesX, height},
    SHARE_ASPECT_RATIO,
  );
  const bowls = centers.map(({x, y}) => ({
    x: sharesX + x - cellWidth * 0.43,
    y: y - cellHeight * 0.02,
    width: cellWidth * 0.86,
    height: cellHeight * 0.48,
  }));
  const supplyCount = seedCount - bowlCount * shareSize;
  const maxPitch = cellWidth * 0.22;
  const supplyColor = isRemainderShown ? COLORS.pinkDark : COLORS.goldDark;

  return (
    <>
      <Svg width={width} height={height}>
        {bowls.map((bowl, index) => (
          <Chick
            key={index}
            x={bowl.x + bowl.width / 2}
            y={bowl.y - cellWidth * 0.19}
            size={cellWidth * 0.66}
            colorIndex={index}
          />
        ))}
        <Path
          d={[supply, ...bowls].map(createBowlPath).join('')}
          fill={BOWL_COLOR}
          stroke={COLORS.goldDark}
          strokeWidth={strokeWidth}
        />
        <Path
          d={[supply, ...bowls].map(createRimPath).join('')}
          stroke={COLORS.goldDark}
          strokeWidth={2.4 * strokeWidth}
          strokeLinecap="round"
        />
        <Path
          d={bowls
            .map(bowl => createSeedsPath(bowl, shareSize, maxPitch))
            .join('')}
          fill={SEED_COLOR}
        />
        <Path
          d={createSeedsPath(supply, supplyCount, maxPitch)}
          fill={isRemainderShown ? COLORS.pink : SEED_COLOR}
        />
      </Svg>
      <PictureLabel
        x={supply.x + supplyWidth / 2}
        y={supply.y - labelSize * 0.85}
        text={supplyCount}
        size={labelSize}
        color={supplyColor}
      />
    </>
  );
}
