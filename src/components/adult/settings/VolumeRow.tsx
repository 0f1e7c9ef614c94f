import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, MIN_TARGET_SIZE} from '../../../config/tokens';
import {Typography} from '../../common/Typography';
import {SettingRow} from './SettingRow';

const VOLUME_STEP = 5;

interface VolumeRowProps {
  label: string;
  volume: number;
  testID: string;
  onChange(volume: number): void;
  onRelease?(): void;
}

export function VolumeRow({
  label,
  volume,
  testID,
  onChange,
  onRelease,
}: VolumeRowProps) {
  // The slider is uncontrolled: feeding each change back makes its thumb jitter.
  const [initialVolume] = useState(volume);
  return (
    <View>
      <SettingRow label={label}>
        <Typography isBold>{volume}</Typography>
      </SettingRow>
      <Slider
        testID={testID}
        // The native slider does not translate aria-label.
        accessibilityLabel={label}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={volume}
        value={initialVolume}
        minimumValue={0}
        maximumValue={100}
        step={VOLUME_STEP}
        tapToSeek
        thumbSize={28}
        thumbTintColor={COLORS.primary}
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={COLORS.disabledBorder}
        onValueChange={value => onChange(Math.round(value))}
        onSlidingComplete={onRelease}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
});
