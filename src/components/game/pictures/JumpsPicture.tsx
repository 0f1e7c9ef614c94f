import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {clampNumber, createRange} from '../../../utils/numbers';
import {traceCircles} from '../../art/drawing/paths';
import {Chick} from './Chick';
import {IslandScenery} from './IslandScenery';
import {PictureLabel} from './PictureLabel';

const MIN_LABEL_SIZE = 11;

interface JumpsPictureProps extends Size {
  /** The number on the flag. */
  target: number;
  jumpSize: number;
  jumpCount: number;
  /** Marks the distance from the last landing to the flag. */
  isRemainderShown?: boolean;
}

/** Equal jumps from 0 along a number line, towards a flag. */
export function JumpsPicture({
  target,
  jumpSize,
  jumpCount,
  isRemainderShown = false,
  width,
  height,
}: JumpsPictureProps) {
  const reached = jumpSize * jumpCount;
  const maxValue = Math.max(target, reached);
  const textSize = clampNumber(Math.min(height / 5.6, width / 19), 12, 36);
  const flagHeight = textSize * 1.35;
  const flagWidth = textSize * 2.2;
  const poleHeight = Math.min(height - textSize * 1.8, textSize * 5.6);
  const axisY = (height + poleHeight - textSize * 1.7) / 2;
  const left = textSize * 1.2;
  const unitWidth = (width - left - flagWidth - 2) / maxValue;
  const getX = (value: number) => left + value * unitWidth;
  const jumpWidth = jumpSize * unitWidth;
  const arcHeight = Math.min(jumpWidth * 0.9, poleHeight * 0.5);
  const labelSize = clampNumber(jumpWidth * 0.42, MIN_LABEL_SIZE, textSize);
  const chickSize = Math.min(textSize * 1.9, poleHeight * 0.5);
  const strokeWidth = textSize / 8;
  const landings = createRange(jumpCount + 1).map(index => index * jumpSize);
  const takeoffs = landings.slice(0, -1);
  // Before the first jump, its label stands by the chick.
  const firstJumpSize = Math.min(jumpSize, reached);
  const hasRemainder = isRemainderShown && reached < target;

  const ticksPath = createRange(maxValue + 1)
    .map(
      value =>
        `M${getX(value)} ${axisY}v${textSize * (value % 10 === 0 ? 0.34 : 0.2)}`,
    )
    .join('');
  const arcsPath = takeoffs
    .map(
      value =>
        `M${getX(value)} ${axisY}q${jumpWidth / 2} ${-2 * arcHeight} ${jumpWidth} 0`,
    )
    .join('');

  return (
    <>
      <Svg width={width} height={height}>
        <IslandScenery
          width={width}
          height={height}
          groundY={axisY}
          groundHeight={textSize * 1.7}
        />
        <Path
          d={arcsPath}
          fill={COLORS.primaryLight}
          fillOpacity={0.45}
          stroke={COLORS.primary}
          strokeWidth={strokeWidth}
        />
        <Path
          d={ticksPath}
          stroke={COLORS.inkMuted}
          strokeWidth={strokeWidth / 3}
        />
        <Path
          d={`M${getX(target)} ${axisY - poleHeight}h${flagWidth}v${flagHeight}h${-flagWidth}z`}
          fill={COLORS.goldLight}
          stroke={COLORS.goldDark}
          strokeWidth={strokeWidth / 2}
          strokeLinejoin="round"
        />
        <Path
          d={`M${left} ${axisY}H${getX(maxValue)}M${getX(target)} ${axisY}v${-poleHeight}`}
          stroke={COLORS.ink}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
        {hasRemainder ? (
          <Path
            d={`M${getX(reached)} ${axisY}H${getX(target)}`}
            stroke={COLORS.pink}
            strokeWidth={3.5 * strokeWidth}
          />
        ) : (
          <Chick
            x={getX(reached)}
            y={axisY - chickSize * 0.46}
            size={chickSize}
            colorIndex={0}
          />
        )}
        <Path
          d={landings
            .map(value => traceCircles([getX(value), axisY, 1.7 * strokeWidth]))
            .join('')}
          fill={COLORS.primaryDark}
        />
      </Svg>
      <PictureLabel
        x={getX(target) + flagWidth / 2}
        y={axisY - poleHeight + flagHeight / 2}
        text={target}
        size={textSize}
      />
      <PictureLabel
        x={Math.max(getX(firstJumpSize / 2), left + labelSize)}
        y={
          axisY -
          Math.max(
            jumpCount > 0 ? arcHeight : 0,
            jumpCount <= 1 ? chickSize : 0,
          ) -
          labelSize * 0.65
        }
        text={`+${jumpSize}`}
        size={labelSize}
        color={COLORS.primaryDark}
      />
      {landings.map(value => (
        <PictureLabel
          key={value}
          x={getX(value)}
          y={axisY + textSize}
          text={value}
          size={labelSize}
        />
      ))}
      {hasRemainder && (
        <PictureLabel
          x={getX(target) + flagWidth / 2}
          y={axisY - textSize * 0.7}
          text={`+${target - reached}`}
          size={textSize * 0.9}
          color={COLORS.pinkDark}
        />
      )}
    </>
  );
}
