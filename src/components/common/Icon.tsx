import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {ICON_PATHS, type IconName} from './iconPaths';

interface IconProps {
  name: IconName;
  size: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}

export const Icon = memo(function IconSvg({
  name,
  size,
  color = COLORS.ink,
  fill = 'none',
  strokeWidth = 2.4,
}: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill={fill}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
