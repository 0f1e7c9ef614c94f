import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {REGION_IDS} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import type {RegionId} from '../../../types/unit';
import {IconButton} from '../../common/IconButton';
import {Typography} from '../../common/Typography';

interface RegionPagerProps {
  regionId: RegionId;
  subtitle: string;
  onSelect(regionId: RegionId): void;
}

export function RegionPager({regionId, subtitle, onSelect}: RegionPagerProps) {
  const {translate} = useMessages();
  const index = REGION_IDS.indexOf(regionId);
  return (
    <View style={styles.row}>
      <IconButton
        testID="logbook-previous"
        icon="left"
        tone="lilac"
        label={translate('logbook.previousRegion')}
        activation="everyTap"
        disabled={index === 0}
        onPress={() => onSelect(REGION_IDS[index - 1])}
      />
      <View style={styles.titles}>
        <Typography testID="logbook-region" variant="button" align="center">
          {translate(`regions.${regionId}`)}
        </Typography>
        <Typography
          testID="logbook-subtitle"
          variant="caption"
          align="center"
          color={COLORS.inkMuted}>
          {subtitle}
        </Typography>
      </View>
      <IconButton
        testID="logbook-next"
        icon="right"
        tone="lilac"
        label={translate('logbook.nextRegion')}
        activation="everyTap"
        disabled={index === REGION_IDS.length - 1}
        onPress={() => onSelect(REGION_IDS[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  titles: {flex: 1},
});
