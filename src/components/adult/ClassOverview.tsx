import {Pressable, StyleSheet, View} from 'react-native';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../config/tokens';
import {UNITS} from '../../config/units';
import {
  isStuck,
  recommendNextStep,
} from '../../engine/learning/recommendNextStep';
import {sumStars} from '../../engine/progress/rewards';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {selectRecords} from '../../store/selectors';
import type {Profile, UnitProgress} from '../../types/save';
import {Avatar} from '../art/avatars/Avatar';
import {Card} from '../common/Card';
import {Typography} from '../common/Typography';
import {StatusGrid, type CellStatus} from './StatusGrid';
import {StatusLegend} from './StatusLegend';

const STATUS_BY_STARS: CellStatus[] = [
  'open',
  'oneStar',
  'twoStars',
  'threeStars',
];

function getUnitStatus(unit: UnitProgress): CellStatus {
  if (unit.state === 'locked') {
    return 'inactive';
  }
  return isStuck(unit) ? 'warning' : STATUS_BY_STARS[unit.stars];
}

interface ProfileRowProps {
  profile: Profile;
  isSelected: boolean;
  onPress(): void;
}

function ProfileRow({profile, isSelected, onPress}: ProfileRowProps) {
  const {translate} = useMessages();
  const {isPortrait, scaleSize} = useMetrics();
  const records = useAppSelector(state => selectRecords(state, profile.id));
  const {units} = records.progress;
  const {kind, unitId} = recommendNextStep(records);
  const status = translate(`adult.nextStep.${kind}.status`, {unitId});
  return (
    <Pressable
      role="radio"
      testID="adult-profile"
      aria-checked={isSelected}
      aria-label={`${profile.name}, ${translate('common.stars', {count: sumStars(units)})}, ${status}`}
      onPress={onPress}
      style={({pressed}) => [
        styles.row,
        styles.profileRow,
        isPortrait && styles.wrapping,
        (isSelected || pressed) && styles.selectedRow,
      ]}>
      <View style={styles.nameColumn}>
        <Avatar avatarId={profile.avatarId} size={scaleSize(30, 40)} />
        <View style={styles.flexible}>
          <Typography variant="caption" isBold numberOfLines={1}>
            {profile.name}
          </Typography>
          <Typography
            variant="caption"
            color={kind === 'stuck' ? COLORS.goldDark : COLORS.inkMuted}>
            {status}
          </Typography>
        </View>
      </View>
      <View style={[styles.unitColumns, isPortrait && styles.ownLine]}>
        <StatusGrid rows={[units.map(getUnitStatus)]} />
      </View>
    </Pressable>
  );
}

interface ClassOverviewProps {
  profiles: Profile[];
  selectedProfileId: string;
  onSelectProfile(profileId: string): void;
}

/** Every child against every unit. */
export function ClassOverview({
  profiles,
  selectedProfileId,
  onSelectProfile,
}: ClassOverviewProps) {
  const {translate} = useMessages();
  const {width, isPortrait} = useMetrics();
  return (
    <Card>
      <View>
        <View aria-hidden style={[styles.row, isPortrait && styles.wrapping]}>
          <View style={styles.nameColumn}>
            <Typography
              variant="caption"
              isBold
              color={COLORS.primaryDark}
              style={styles.flexible}>
              {translate('adult.overview')}
            </Typography>
          </View>
          <View style={[styles.unitColumns, isPortrait && styles.ownLine]}>
            {UNITS.map(({id, grade}) => (
              <Typography
                key={id}
                size={Math.min(15, width / 52)}
                align="center"
                color={grade === 3 ? COLORS.primaryDark : COLORS.blueDark}
                style={styles.flexible}>
                {id}
              </Typography>
            ))}
          </View>
        </View>
        <View role="radiogroup" aria-label={translate('adult.overview')}>
          {profiles.map(profile => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              isSelected={profile.id === selectedProfileId}
              onPress={() => onSelectProfile(profile.id)}
            />
          ))}
        </View>
      </View>
      <StatusLegend
        entries={[
          ['threeStars', 'adult.legend.stars'],
          ['warning', 'adult.legend.stuck'],
          ['open', 'adult.legend.open'],
          ['inactive', 'adult.legend.locked'],
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  profileRow: {minHeight: MIN_TARGET_SIZE, borderRadius: RADII.small},
  selectedRow: {borderColor: COLORS.primary, backgroundColor: COLORS.white},
  nameColumn: {
    flex: 1,
    minWidth: '25%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  unitColumns: {flex: 3, flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', paddingVertical: 3},
  ownLine: {flexBasis: '100%'},
  flexible: {flex: 1},
});
