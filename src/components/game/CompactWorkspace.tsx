import {ScrollView, StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../config/tokens';
import {useHandedRowStyle} from '../../hooks/useHandedRowStyle';
import {useMetrics} from '../../hooks/useMetrics';
import {Card} from '../common/Card';
import {FontScaleLimit} from '../common/FontScaleLimit';
import type {WorkspaceProps} from './Workspace';

/** Eight cells and a column of tools, all 44 pt wide. */
const MIN_BOARD_WIDTH = 400;

/** Gives the board the whole height of a small phone, and puts everything else beside it. */
export function CompactWorkspace({
  toolbar,
  prompt,
  children,
  coach,
  illustration,
  controls,
}: WorkspaceProps) {
  const {spacing: gap} = useMetrics();
  const rowStyle = useHandedRowStyle();
  return (
    <FontScaleLimit>
      <View style={[styles.flexible, rowStyle, {gap}]}>
        <View style={styles.board}>{children}</View>
        <View style={[styles.flexible, {gap}]}>
          <View style={[styles.toolbar, {gap}]}>{toolbar}</View>
          <View style={styles.illustration}>{illustration}</View>
          <ScrollView style={styles.texts} contentContainerStyle={{gap}}>
            <Card style={styles.prompt}>{prompt}</Card>
            {coach}
          </ScrollView>
          {controls}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  board: {
    flex: 2,
    minWidth: MIN_BOARD_WIDTH,
    backgroundColor: COLORS.paper,
    borderRadius: RADII.small,
  },
  toolbar: {flexDirection: 'row'},
  illustration: {flex: 1, overflow: 'hidden'},
  texts: {flexGrow: 0},
  prompt: {padding: 2, borderRadius: RADII.small},
});
