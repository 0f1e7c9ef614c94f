import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PANEL_GAP} from './planBoard';

interface BoardLayoutProps {
  width: number;
  height: number;
  isStacked: boolean;
  grid: ReactNode;
  /** The content of the panel. */
  children: ReactNode;
}

export function BoardLayout({
  width,
  height,
  isStacked,
  grid,
  children,
}: BoardLayoutProps) {
  return (
    <View style={[styles.board, !isStacked && styles.row, {width, height}]}>
      {grid}
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {alignItems: 'center', justifyContent: 'space-evenly', gap: PANEL_GAP},
  row: {flexDirection: 'row'},
  panel: {gap: PANEL_GAP},
});
