import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';
import {createCenteredFrame} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';

const LIT_COLOR = '#FDE047';
const UNLIT_COLOR = '#BEF264';
const OUTLINE = {
  stroke: COLORS.ink,
  strokeWidth: 1.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface FireflyProps extends Point {
  size: number;
  isLit: boolean;
}

/** Centered on (`x`, `y`). The tip of its tail points at the bottom of its frame. */
export const Firefly = memo(function FireflyPicture({
  x,
  y,
  size,
  isLit,
}: FireflyProps) {
  return (
    <Svg
      viewBox="0 0 48 48"
      width={size}
      height={size}
      style={getFrameStyle(
        createCenteredFrame({x, y}, {width: size, height: size}),
      )}>
      {isLit && (
        <Circle cx={24} cy={30} r={18} fill={LIT_COLOR} opacity={0.5} />
      )}
      <Path
        d="M20 23C10 14 1 19 3 26s12 5 17-1zM28 23c10-9 19-4 17 3s-12 5-17-1z"
        fill={COLORS.blueTint}
        {...OUTLINE}
      />
      <Path
        d="M24 22c11 0 10 15 0 24-10-9-11-24 0-24zM17 31q7 3 14 0"
        fill={isLit ? LIT_COLOR : UNLIT_COLOR}
        {...OUTLINE}
      />
      <Path d="M20 9q-1-6-6-6M28 9q1-6 6-6" fill="none" {...OUTLINE} />
      <Circle cx={24} cy={17} r={9.5} fill={COLORS.primary} {...OUTLINE} />
      <Path
        d="M20 16v.1M28 16v.1"
        stroke={COLORS.white}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M20.6 16.4v.1M27.4 16.4v.1"
        stroke={COLORS.ink}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Path
        d="M21.5 22q2.5 2 5 0"
        fill="none"
        {...OUTLINE}
        stroke={COLORS.white}
        strokeWidth={1.2}
      />
    </Svg>
  );
});
