import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import type {Rectangle} from '../../../../types/geometry';
import {getFrameStyle} from '../../../common/frameStyle';

interface StackPanelProps {
  frame: Rectangle;
  isSelected: boolean;
}

/** The background of one stack of the tray. */
export const StackPanel = memo(function StackBackground({
  frame,
  isSelected,
}: StackPanelProps) {
  return (
    <View
      style={[
        styles.panel,
        isSelected && styles.selected,
        getFrameStyle(frame),
      ]}
    />
  );
});

const styles = StyleSheet.create({
  panel: {
    backgroundColor: COLORS.white,
    borderColor: COLORS.primaryLight,
    borderRadius: RADII.small,
    borderWidth: 2,
  },
  selected: {
    backgroundColor: COLORS.primaryLight,
    borderColor: COLORS.primaryDark,
    borderWidth: 4,
  },
});
