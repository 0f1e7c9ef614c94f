import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {hasCreature} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {UnitProgress} from '../../../types/save';
import type {UnitId} from '../../../types/unit';
import {Creature} from '../../art/creatures/Creature';
import {SpringButton} from '../../common/SpringButton';
import {StarRow} from '../../common/StarRow';
import {Typography} from '../../common/Typography';

interface CreatureStickerProps {
  unit: UnitProgress;
  width: number;
  height: number;
  isSelected: boolean;
  onSelect(unitId: UnitId): void;
}

export const CreatureSticker = memo(function CreatureStickerView({
  unit,
  width,
  height,
  isSelected,
  onSelect,
}: CreatureStickerProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const {unitId, stars} = unit;
  const isFound = hasCreature(unit);
  const starSize = scaleSize(14, 24);
  const inset = scaleSize(14, 24);
  const label = isFound
    ? translate(`logbook.creatures.${unitId}.name`)
    : translate('logbook.hiddenLabel', {
        unitId,
        stars: translate('common.stars', {count: stars}),
      });
  return (
    <SpringButton
      testID={`logbook-creature-${unitId}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      activation="everyTap"
      onPress={() => onSelect(unitId)}
      style={[
        styles.sticker,
        {width, height},
        isFound ? styles.found : styles.hidden,
        isSelected && styles.selected,
      ]}>
      <Creature
        unitId={unitId}
        size={Math.min(width, height - starSize) - inset}
        silhouetteColor={isFound ? undefined : COLORS.disabledBorder}
      />
      <View style={styles.footer}>
        <Typography size={scaleSize(11, 18)} color={COLORS.inkMuted}>
          {unitId}
        </Typography>
        <StarRow starCount={stars} size={starSize} />
      </View>
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  sticker: {
    borderWidth: 2,
    borderColor: COLORS.paperBorder,
    borderRadius: RADII.small,
  },
  found: {backgroundColor: COLORS.white},
  hidden: {backgroundColor: COLORS.paper, borderStyle: 'dashed'},
  selected: {
    backgroundColor: COLORS.primaryTint,
    borderWidth: 4,
    borderStyle: 'solid',
    borderColor: COLORS.primary,
  },
  footer: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
