import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, type Tone} from '../../../../config/tokens';
import {getToneStyle} from '../../../common/toneStyle';

interface PanelCardProps extends ViewProps {
  tone: Tone;
  width: number;
  /** The font size of the card's text, from which its spacing follows. */
  textSize: number;
  isHorizontal?: boolean;
}

/** A card next to the grid. It scales with the board, which also appears as a small picture. */
export function PanelCard({
  tone,
  width,
  textSize,
  isHorizontal = false,
  style,
  ...viewProps
}: PanelCardProps) {
  const spacingStyle = isHorizontal
    ? [styles.row, {paddingHorizontal: textSize * 0.7, gap: textSize}]
    : {
        paddingVertical: textSize / 2,
        paddingHorizontal: textSize / 5,
        gap: textSize / 4,
      };
  const shapeStyle = {
    width,
    borderRadius: Math.min(RADII.card, textSize * 1.3),
  };
  return (
    <View
      style={[styles.card, getToneStyle(tone), shapeStyle, spacingStyle, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', justifyContent: 'space-evenly'},
});
