import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import type {Point} from '../../../../types/geometry';
import {Typography} from '../../../common/Typography';
import {convertToPoints} from './gridLayout';

const MIN_DIAMETER = 22;

interface CountBadgeProps {
  count: number;
  /** In grid coordinates. */
  position: Point;
  cellSize: number;
}

/** A number written on the grid while a worked answer counts. */
export function CountBadge({count, position, cellSize}: CountBadgeProps) {
  const diameter = Math.max(MIN_DIAMETER, cellSize * 0.52);
  const center = convertToPoints(position, cellSize);
  const frameStyle = {
    left: center.x - diameter / 2,
    top: center.y - diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
  return (
    <View aria-hidden style={[styles.badge, frameStyle]}>
      <Typography size={diameter * 0.6}>{count}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.white,
    borderColor: COLORS.ink,
    borderWidth: 2,
  },
});
