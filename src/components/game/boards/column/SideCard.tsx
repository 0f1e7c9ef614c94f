import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, type Tone} from '../../../../config/tokens';
import {getToneStyle} from '../../../common/toneStyle';

interface SideCardProps extends ViewProps {
  tone: Tone;
  width: number;
}

/** A card beside the grid. It scales with the board, which also appears as a small picture. */
export function SideCard({tone, width, style, ...viewProps}: SideCardProps) {
  const sizeStyle = {
    width,
    paddingVertical: width * 0.05,
    paddingHorizontal: width * 0.02,
    gap: width * 0.025,
    borderRadius: Math.min(RADII.card, width * 0.13),
  };
  return (
    <View
      style={[styles.card, getToneStyle(tone), sizeStyle, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'center'},
});
