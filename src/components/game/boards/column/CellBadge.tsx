import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {Icon} from '../../../common/Icon';

const MIN_BADGE_SIZE = 11;

interface CellBadgeProps {
  isRight: boolean;
  rowHeight: number;
}

/** A tick or a light bulb on a cell's corner, so that colour is not the only signal. */
export function CellBadge({isRight, rowHeight}: CellBadgeProps) {
  const size = Math.max(MIN_BADGE_SIZE, rowHeight * 0.3);
  const offset = -size * 0.45;
  const badgeStyle = {
    top: offset,
    right: offset,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: isRight ? COLORS.greenDark : COLORS.goldDark,
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon
        name={isRight ? 'check' : 'bulb'}
        size={size * 0.7}
        color={COLORS.white}
        strokeWidth={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
