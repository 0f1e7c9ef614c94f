import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import type {SlotLayout} from '../../../../types/drag';
import type {Point} from '../../../../types/geometry';
import {createCenteredFrame} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';
import {Typography} from '../../../common/Typography';
import {getCardRadius} from './CardFace';

interface CardOutlinesProps {
  layout: SlotLayout;
  /** The text of each empty slot. */
  placeholders?: string[];
  /** A card is selected, so the slots invite the second tap. */
  isAwaitingSlot: boolean;
}

/** The empty positions of the tray and of the slots. */
export const CardOutlines = memo(function EmptyCardPositions({
  layout: {cardSize, trayCenters, slotZones},
  placeholders,
  isAwaitingSlot,
}: CardOutlinesProps) {
  // Slightly smaller than a card, so that a card hides it completely.
  const outlineSize = {width: cardSize.width - 2, height: cardSize.height - 2};
  const getOutlineStyle = (center: Point) => ({
    ...getFrameStyle(createCenteredFrame(center, outlineSize)),
    borderRadius: getCardRadius(cardSize),
  });
  return (
    <>
      {trayCenters.map((center, cardIndex) => (
        <View
          key={cardIndex}
          style={[styles.trayPosition, getOutlineStyle(center)]}
        />
      ))}
      {slotZones.map(({center}, slotIndex) => (
        <View
          key={slotIndex}
          style={[
            styles.slot,
            isAwaitingSlot && styles.awaitingSlot,
            getOutlineStyle(center),
          ]}>
          {placeholders && (
            <Typography size={cardSize.height * 0.32} color={COLORS.inkMuted}>
              {placeholders[slotIndex]}
            </Typography>
          )}
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  trayPosition: {backgroundColor: COLORS.primaryLight, opacity: 0.3},
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.paper,
    borderColor: COLORS.disabledBorder,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  awaitingSlot: {
    backgroundColor: COLORS.primaryTint,
    borderColor: COLORS.primary,
  },
});
