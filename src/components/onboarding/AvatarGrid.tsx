import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AVATAR_IDS} from '../../config/limits';
import {COLORS} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import type {AvatarId} from '../../types/save';
import {Avatar} from '../art/avatars/Avatar';
import {Icon} from '../common/Icon';
import {SpringButton} from '../common/SpringButton';

interface AvatarOptionProps {
  avatarId: AvatarId;
  size: number;
  isSelected: boolean;
  isTaken: boolean;
  onSelect(avatarId: AvatarId): void;
}

const AvatarOption = memo(function AvatarButton({
  avatarId,
  size,
  isSelected,
  isTaken,
  onSelect,
}: AvatarOptionProps) {
  const {translate} = useMessages();
  return (
    <SpringButton
      activation="everyTap"
      role="radio"
      testID={`avatar-${avatarId}`}
      aria-label={translate(`avatars.${avatarId}`)}
      aria-checked={isSelected}
      disabled={isTaken}
      onPress={() => onSelect(avatarId)}
      style={[
        styles.option,
        isSelected && styles.selected,
        isTaken && styles.taken,
      ]}>
      <Avatar avatarId={avatarId} size={size} />
      {isSelected && (
        <View style={styles.badge}>
          <Icon
            name="check"
            color={COLORS.white}
            size={size * 0.22}
            strokeWidth={3.5}
          />
        </View>
      )}
    </SpringButton>
  );
});

interface AvatarGridProps {
  selectedId: AvatarId;
  takenIds: AvatarId[];
  onSelect(avatarId: AvatarId): void;
}

export function AvatarGrid({selectedId, takenIds, onSelect}: AvatarGridProps) {
  const {translate} = useMessages();
  const {width, height, isPortrait, spacing} = useMetrics();
  const columnCount = isPortrait ? 3 : 6;
  const size = Math.min(
    (width / columnCount) * 0.74,
    Math.min(width, height) * 0.22,
  );
  return (
    <View
      role="radiogroup"
      aria-label={translate('profile.avatarLabel')}
      style={[styles.grid, {rowGap: spacing}]}>
      {AVATAR_IDS.map(avatarId => (
        <View
          key={avatarId}
          style={[styles.cell, {width: `${99.9 / columnCount}%`}]}>
          <AvatarOption
            avatarId={avatarId}
            size={size}
            isSelected={avatarId === selectedId}
            isTaken={takenIds.includes(avatarId)}
            onSelect={onSelect}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
  },
  cell: {alignItems: 'center'},
  option: {
    borderRadius: 999,
    borderWidth: 4,
    padding: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint},
  taken: {opacity: 0.3},
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 4,
    borderRadius: 999,
    backgroundColor: COLORS.primary,
  },
});
