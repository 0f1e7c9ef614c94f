import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {TONES} from '../../../../config/tokens';
import {Icon} from '../../../common/Icon';

const APPEARANCE_BY_STATUS = {
  right: {icon: 'check', tone: TONES.green},
  hint: {icon: 'bulb', tone: TONES.gold},
  attempt: {icon: 'pencil', tone: TONES.primary},
} as const;

export type BadgeStatus = keyof typeof APPEARANCE_BY_STATUS;

interface StatusBadgeProps {
  status: BadgeStatus;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function StatusBadge({status, size, style}: StatusBadgeProps) {
  const {icon, tone} = APPEARANCE_BY_STATUS[status];
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tone.fill,
    borderColor: tone.border,
  };
  return (
    <View style={[styles.badge, circleStyle, style]}>
      <Icon name={icon} size={size * 0.64} color={tone.text} strokeWidth={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
