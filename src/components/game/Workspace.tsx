import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useHandedRowStyle} from '../../hooks/useHandedRowStyle';
import {useKeypadSize} from '../../hooks/useKeypadSize';
import {useMetrics} from '../../hooks/useMetrics';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {PaperSheet} from './PaperSheet';

export interface WorkspaceProps {
  /** A row above the paper, or a 44 pt column beside it on a landscape phone. */
  toolbar: ReactNode;
  prompt?: ReactNode;
  /** The content of the paper, under `prompt`. */
  children: ReactNode;
  /** A CoachCard. */
  coach: ReactNode;
  /** Without a keypad the coach moves to the side panel and the paper gets its height. */
  hasKeypad: boolean;
  /** Fills the space that the controls leave in the side panel. */
  illustration: ReactNode;
  controls: ReactNode;
}

/** The layout of every screen on which something is worked out. */
export function Workspace({
  toolbar,
  prompt,
  children,
  coach,
  hasKeypad,
  illustration,
  controls,
}: WorkspaceProps) {
  const {isPhone, isPortrait, scaleSize, spacing: gap} = useMetrics();
  const {width: controlsWidth} = useKeypadSize();
  const rowStyle = useHandedRowStyle();
  const hasVerticalToolbar = isPhone && !isPortrait;
  // Room for three lines, so that a hint does not move the board.
  const coachHeight = scaleSize(61, 100);
  const isCoachBelowPaper = hasKeypad || isPortrait;

  return (
    <FontScaleLimit>
      <View style={[styles.flexible, !isPortrait && rowStyle, {gap}]}>
        <View style={[styles.flexible, hasVerticalToolbar && rowStyle, {gap}]}>
          <View
            style={[styles.toolbar, !hasVerticalToolbar && styles.row, {gap}]}>
            {toolbar}
          </View>
          <View style={[styles.flexible, {gap}]}>
            <PaperSheet>
              {prompt}
              {children}
            </PaperSheet>
            {isCoachBelowPaper && (
              <View style={{minHeight: coachHeight}}>{coach}</View>
            )}
          </View>
        </View>
        <View
          style={[
            isPortrait && [rowStyle, {minHeight: scaleSize(110, 220)}],
            {gap},
          ]}>
          <View style={styles.flexible}>{illustration}</View>
          <View style={[styles.controls, {width: controlsWidth, gap}]}>
            {!isCoachBelowPaper && <ScrollView>{coach}</ScrollView>}
            {controls}
          </View>
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  toolbar: {alignItems: 'center'},
  controls: {justifyContent: 'flex-end', flexShrink: 1},
});
