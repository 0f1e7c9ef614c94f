import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import type {MessageKey} from '../../types/message';
import {Typography} from '../common/Typography';
import {StatusGrid, type CellStatus} from './StatusGrid';

interface StatusLegendProps {
  entries: [CellStatus, MessageKey][];
}

export function StatusLegend({entries}: StatusLegendProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  return (
    <View style={styles.legend}>
      {entries.map(([status, labelKey]) => (
        <View key={status} style={styles.entry}>
          <StatusGrid rows={[[status]]} width={scaleSize(18, 24)} />
          <Typography variant="caption" color={COLORS.inkMuted}>
            {translate(labelKey)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
