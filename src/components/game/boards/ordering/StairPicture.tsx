import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {COLORS, RADII} from '../../../../config/tokens';
import {createRange} from '../../../../utils/numbers';
import {getFrameStyle} from '../../../common/frameStyle';
import type {StairShape} from './stairLayout';

const PALETTE = {
  skyTop: '#E9DDFB',
  skyBottom: '#FFB877',
  farRidge: '#E7A9A4',
  volcano: '#B9738F',
  smoke: '#FFF6EE',
  stoneTop: '#6D5FB0',
  stoneBottom: '#3B3277',
  joint: '#2A2360',
  tread: '#FDBA4D',
  lava: '#FB7A2B',
};

// The scenery is drawn in a square of 100 units, anchored at the top left.
const SMOKE_PATH =
  'M24 20a4 4 0 011-7 5 5 0 018-4 5 5 0 019 1 4 4 0 01-2 7c-4 3-8 0-11 4z';
const RIDGE_PATH = 'M0 42l7-7 9 8 24-6 9-9 10 8 12-10 29 18v156H0z';
const VOLCANO_PATH = 'M-6 70Q14 48 20 25h13q7 24 34 45v130H-6z';
const LAVA_PATH = 'M20 25q6-3 13 0l3 9q-3 2-4-2-1 12-4 10t-2-9q-2 6-4 3t-5 0z';
const EMBERS_PATH =
  'M14 23v.1M39 22v.1M45 17v.1M10 30v.1M53 9v.1M8 62v.1M17 52v.1M5 78v.1';

function createJointsPath({width, height, stepCount, run, rise}: StairShape) {
  const courseHeight = rise / 2;
  const brickWidth = rise * 0.9;
  return createRange(2 * stepCount)
    .map(course => {
      const left = Math.floor(course / 2) * run;
      const bottom = height - course * courseHeight;
      const verticalJoints = createRange(Math.ceil(width / brickWidth), 1)
        .map(index => (index - (course % 2) / 2) * brickWidth)
        .filter(x => x > left)
        .map(x => `M${x} ${bottom}v${-courseHeight}`);
      return `M${left} ${bottom}H${width}${verticalJoints.join('')}`;
    })
    .join('');
}

/** An archway under the highest steps, through which the lava shows. */
function createArchPath(
  {width, height, stepCount, run, rise}: StairShape,
  scale: number,
) {
  const maxRadius = Math.min(run * (stepCount - 2) * 0.34, rise * 0.7);
  const radius = maxRadius * scale;
  const centerX = width - maxRadius * 1.45;
  return `M${centerX - radius} ${height + 4}v${-radius * 1.3}a${radius} ${radius} 0 0 1 ${2 * radius} 0v${radius * 1.3}z`;
}

interface StairPictureProps {
  stair: StairShape;
}

export const StairPicture = memo(function VolcanoStair({
  stair,
}: StairPictureProps) {
  const {x, width, height, isMirrored, stepCount, run, rise} = stair;
  const skyId = useId();
  const stoneId = useId();
  const rows = createRange(stepCount);
  const getTreadEnd = (row: number) =>
    row === stepCount - 1 ? width : (row + 1) * run;
  const profilePath = `M0 ${height}${rows.map(row => `v${-rise}H${getTreadEnd(row)}`).join('')}V${height}z`;
  const treadsPath = rows
    .map(
      row => `M${row * run} ${height - (row + 1) * rise}H${getTreadEnd(row)}`,
    )
    .join('');
  const sceneryTransform = `scale(${width / 100})`;

  return (
    <View
      style={[
        styles.picture,
        getFrameStyle({x, y: 0, width, height}),
        isMirrored && styles.mirrored,
      ]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={PALETTE.skyTop} />
            <Stop offset={0.4} stopColor={PALETTE.skyBottom} />
          </LinearGradient>
          <LinearGradient id={stoneId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={PALETTE.stoneTop} />
            <Stop offset={1} stopColor={PALETTE.stoneBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${skyId})`} />
        <Path
          d={RIDGE_PATH}
          fill={PALETTE.farRidge}
          transform={sceneryTransform}
        />
        <Path
          d={SMOKE_PATH}
          fill={PALETTE.smoke}
          transform={sceneryTransform}
        />
        <Path
          d={VOLCANO_PATH}
          fill={PALETTE.volcano}
          transform={sceneryTransform}
        />
        <Path d={LAVA_PATH} fill={PALETTE.lava} transform={sceneryTransform} />
        <Path
          d={EMBERS_PATH}
          stroke={COLORS.goldTint}
          strokeWidth={1.4}
          strokeLinecap="round"
          transform={sceneryTransform}
        />
        <Path
          d={profilePath}
          fill={`url(#${stoneId})`}
          stroke={PALETTE.joint}
          strokeWidth={rise / 30}
        />
        <Path
          d={createJointsPath(stair)}
          stroke={PALETTE.joint}
          strokeOpacity={0.55}
          strokeWidth={rise / 40}
        />
        <Path
          d={createArchPath(stair, 1)}
          fill={PALETTE.lava}
          stroke={PALETTE.joint}
          strokeWidth={rise / 12}
        />
        <Path d={createArchPath(stair, 0.7)} fill={PALETTE.tread} />
        <Path d={createArchPath(stair, 0.4)} fill={COLORS.goldTint} />
        <Path
          d={treadsPath}
          stroke={PALETTE.tread}
          strokeWidth={rise / 14}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {borderRadius: RADII.small, overflow: 'hidden'},
  mirrored: {transform: [{scaleX: -1}]},
});
