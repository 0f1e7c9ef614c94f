import {Pressable, StyleSheet, View} from 'react-native';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../../config/tokens';
import {Icon} from '../../common/Icon';
import {SettingRow} from './SettingRow';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  testID: string;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because the platform's own is under 44 pt high. */
export function ToggleRow({label, isOn, testID, onChange}: ToggleRowProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!isOn)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <SettingRow label={label}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>
            <Icon
              name={isOn ? 'check' : 'close'}
              size={18}
              strokeWidth={3}
              color={isOn ? COLORS.primary : COLORS.inkMuted}
            />
          </View>
        </View>
      </SettingRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  track: {
    width: 64,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADII.card,
    backgroundColor: COLORS.disabledBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: COLORS.primary},
  thumb: {padding: 6, borderRadius: RADII.card, backgroundColor: COLORS.white},
});
