import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_STARS} from '../../../config/limits';
import {COLORS, RADII} from '../../../config/tokens';
import {getUnit, UNITS} from '../../../config/units';
import {
  countCompleted,
  hasCreature,
  listCompletedRegions,
  REGION_IDS,
} from '../../../engine/progress/rewards';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {selectActiveUnits} from '../../../store/selectors';
import type {Round} from '../../../types/round';
import {Creature} from '../../art/creatures/Creature';
import {Ship} from '../../art/ship/Ship';
import {SHIP_BOUNDS} from '../../art/ship/shipGeometry';
import {ShipPart} from '../../art/ship/ShipPart';
import {Card} from '../../common/Card';
import {Deferred} from '../../common/Deferred';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';

interface RewardRowProps {
  testID: string;
  caption: string;
  name: string;
  children: ReactNode;
}

function RewardRow({testID, caption, name, children}: RewardRowProps) {
  const {spacing} = useMetrics();
  return (
    <View
      testID={testID}
      style={[
        styles.reward,
        getToneStyle('gold'),
        {gap: spacing, paddingHorizontal: spacing},
      ]}>
      {children}
      <View style={styles.rewardText}>
        <Typography variant="caption">{caption}</Typography>
        <Typography isBold>{name}</Typography>
      </View>
    </View>
  );
}

interface StoryProgressCardProps {
  round: Round;
}

export function StoryProgressCard({
  round: {unitId, previousStars},
}: StoryProgressCardProps) {
  const {translate} = useMessages();
  const {isPortrait, scaleSize} = useMetrics();
  const units = useAppSelector(selectActiveUnits);
  const {regionId} = getUnit(unitId);
  const regionIds = listCompletedRegions(units);
  const completedCount = countCompleted(units);
  const isPartNew = previousStars === 0 && regionIds.includes(regionId);
  const isCreatureNew =
    previousStars < MAX_STARS && hasCreature(units[unitId - 1]);
  const rewardCount = Number(isPartNew) + Number(isCreatureNew);
  const shipWidth = scaleSize(
    210 - 62 * rewardCount,
    (isPortrait ? 360 : 430) - 40 * rewardCount,
  );
  const rewardSize = scaleSize(42, 92);

  return (
    <Card tone="panel" testID="story-progress" style={styles.card}>
      <View style={[styles.ship, {width: shipWidth}]}>
        <Deferred>
          <Ship
            hasOutlines
            width={shipWidth}
            regionIds={regionIds}
            newRegionId={isPartNew ? regionId : undefined}
          />
        </Deferred>
      </View>
      <Typography isBold align="center" color={COLORS.white}>
        {translate('results.missions', {completedCount, total: UNITS.length})}
      </Typography>
      <View style={[styles.track, {height: scaleSize(10, 18)}]}>
        <View
          style={[
            styles.fill,
            {width: `${(100 * completedCount) / UNITS.length}%`},
          ]}
        />
      </View>
      <Typography
        variant="caption"
        align="center"
        color={COLORS.inkOnDarkMuted}>
        {translate('results.shipParts', {
          partCount: regionIds.length,
          total: REGION_IDS.length,
        })}
      </Typography>
      {isPartNew && (
        <RewardRow
          testID="reward-part"
          caption={translate('results.newPart')}
          name={translate(`shipParts.${regionId}`)}>
          <ShipPart regionId={regionId} size={rewardSize} />
        </RewardRow>
      )}
      {isCreatureNew && (
        <RewardRow
          testID="reward-creature"
          caption={translate('results.newCreature')}
          name={translate(`logbook.creatures.${unitId}.name`)}>
          <Creature unitId={unitId} size={rewardSize} />
        </RewardRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 250,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ship: {aspectRatio: SHIP_BOUNDS.width / SHIP_BOUNDS.height},
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: RADII.small,
    backgroundColor: COLORS.panelBorder,
  },
  fill: {borderRadius: RADII.small, backgroundColor: COLORS.goldLight},
  reward: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
  },
  rewardText: {flex: 1},
});
