import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {countCompleted} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {UnitProgress} from '../../../types/save';
import type {RegionId} from '../../../types/unit';
import {ShipPart} from '../../art/ship/ShipPart';
import {Icon} from '../../common/Icon';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';

interface ShipPartRowProps {
  regionId: RegionId;
  regionUnits: UnitProgress[];
}

export function ShipPartRow({regionId, regionUnits}: ShipPartRowProps) {
  const {translate} = useMessages();
  const {isPortrait, scaleSize, spacing} = useMetrics();
  const remainingCount = regionUnits.length - countCompleted(regionUnits);
  const isFitted = remainingCount === 0;
  const status = isFitted
    ? translate('logbook.partFitted')
    : translate('logbook.partMissing', {
        region: translate(`regions.${regionId}`),
        count: remainingCount,
      });
  return (
    <View
      testID={`logbook-part-${regionId}`}
      style={[
        getToneStyle(isFitted ? 'right' : 'paper'),
        styles.row,
        !isFitted && styles.missing,
        {gap: spacing, paddingHorizontal: spacing},
      ]}>
      <View style={!isFitted && styles.faded}>
        <ShipPart
          regionId={regionId}
          size={scaleSize(36, isPortrait ? 68 : 92)}
        />
      </View>
      <View style={styles.texts}>
        <Typography isBold>{translate(`shipParts.${regionId}`)}</Typography>
        <Typography variant="caption" color={COLORS.inkMuted}>
          {status}
        </Typography>
      </View>
      {isFitted && (
        <Icon
          name="check"
          size={scaleSize(22, 40)}
          color={COLORS.greenDark}
          strokeWidth={3.4}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.small,
  },
  missing: {borderStyle: 'dashed'},
  faded: {opacity: 0.4},
  texts: {flex: 1},
});
