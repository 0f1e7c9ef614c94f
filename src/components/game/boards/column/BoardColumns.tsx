import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {clampNumber} from '../../../../utils/numbers';

export const PANEL_GAP = 6;

/** Splits the board's width between the grid and the panel beside it. */
export function splitBoardWidth(width: number, panelShare: number) {
  const panelWidth = Math.round(clampNumber(width * panelShare, 108, 300));
  return {panelWidth, gridWidth: width - panelWidth - PANEL_GAP * 2};
}

interface BoardColumnsProps {
  width: number;
  grid: ReactNode;
  /** The content of the panel. Without any, the grid is centred. */
  children?: ReactNode;
}

export function BoardColumns({width, grid, children}: BoardColumnsProps) {
  return (
    <View style={[styles.row, {width}]}>
      {grid}
      {children ? <View style={styles.panel}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: PANEL_GAP,
  },
  panel: {gap: PANEL_GAP},
});
