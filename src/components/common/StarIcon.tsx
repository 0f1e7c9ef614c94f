import {COLORS} from '../../config/tokens';
import {Icon} from './Icon';

interface StarIconProps {
  size: number;
  isEarned?: boolean;
}

export function StarIcon({size, isEarned = true}: StarIconProps) {
  return (
    <Icon
      name="star"
      size={size}
      strokeWidth={1.8}
      color={isEarned ? COLORS.gold : COLORS.disabledBorder}
      fill={isEarned ? COLORS.goldLight : 'none'}
    />
  );
}
