import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {Icon} from '../../../common/Icon';

interface TickBadgeProps {
  size: number;
}

/** A tick on the top right corner of its parent. */
export function TickBadge({size}: TickBadgeProps) {
  const frame = {width: size, height: size, top: -size / 4, right: -size / 4};
  return (
    <View style={[styles.badge, frame]}>
      <Icon
        name="check"
        size={size * 0.7}
        color={COLORS.white}
        strokeWidth={4}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: COLORS.greenDark,
    pointerEvents: 'none',
  },
});
