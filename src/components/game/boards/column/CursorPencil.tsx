import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import type {GridCell} from '../../../../types/writtenMethod';
import {Icon} from '../../../common/Icon';
import {getCellBox} from './cellBox';
import type {GridGeometry} from './gridGeometry';

interface CursorPencilProps {
  cell: GridCell;
  geometry: GridGeometry;
}

/** Marks the empty cell under the cursor. One icon serves the whole grid, so that a key mounts no SVG view. */
export function CursorPencil({cell, geometry}: CursorPencilProps) {
  const {left, top, width, height} = getCellBox(geometry, cell);
  return (
    <View
      testID="cursor-pencil"
      style={[styles.box, {left, top, width, height}]}>
      <Icon
        name="pencil"
        size={Math.min(width, height) * 0.55}
        color={COLORS.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 2,
    pointerEvents: 'none',
  },
});
