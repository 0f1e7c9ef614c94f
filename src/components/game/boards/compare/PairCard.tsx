import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../../../config/tokens';
import type {Size} from '../../../../types/geometry';
import {TickBadge} from '../keypad/TickBadge';

const MAX_TICK_SIZE = 32;

export type PairCardState = 'idle' | 'focused' | 'retry' | 'right';

interface PairCardProps extends Size {
  state: PairCardState;
  children: ReactNode;
}

export function PairCard({state, width, height, children}: PairCardProps) {
  return (
    <View
      testID={`pair-${state}`}
      style={[styles.card, styles[state], {width, height}]}>
      {children}
      {state === 'right' && (
        <TickBadge size={Math.min(height / 4, MAX_TICK_SIZE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.small,
  },
  idle: {backgroundColor: COLORS.white, borderColor: COLORS.paperGrid},
  focused: {backgroundColor: COLORS.primaryTint, borderColor: COLORS.primary},
  retry: {
    backgroundColor: COLORS.goldTint,
    borderColor: COLORS.gold,
    borderStyle: 'dashed',
  },
  right: {backgroundColor: COLORS.greenTint, borderColor: COLORS.green},
});
