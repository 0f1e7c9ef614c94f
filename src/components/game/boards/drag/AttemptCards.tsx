import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {SlotLayout, Slots} from '../../../../types/drag';
import type {Size} from '../../../../types/geometry';
import {createCenteredFrame} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';
import {Typography} from '../../../common/Typography';
import {CardFace} from './CardFace';
import {StatusBadge} from './StatusBadge';

interface AttemptCardsProps {
  layout: SlotLayout;
  slots: Slots;
  solution: number[];
  cardLabels: string[];
  renderCard(cardIndex: number, size: Size): ReactNode;
}

/** The child's own answer beside a worked answer, with its legend. */
export function AttemptCards({
  layout: {cardSize, attemptCenters, attemptScale, undoFrame},
  slots,
  solution,
  cardLabels,
  renderCard,
}: AttemptCardsProps) {
  const {translate} = useMessages();
  const size = {
    width: cardSize.width * attemptScale,
    height: cardSize.height * attemptScale,
  };
  return (
    <>
      {cardLabels.map((label, cardIndex) => {
        const slotIndex = slots.indexOf(cardIndex);
        const center = attemptCenters[slotIndex];
        return (
          center && (
            <View
              key={cardIndex}
              accessible
              role="img"
              testID="attempt-card"
              aria-label={translate('drag.attempt', {
                number: slotIndex + 1,
                label,
              })}
              style={getFrameStyle(createCenteredFrame(center, size))}>
              <CardFace
                size={size}
                state={
                  solution[slotIndex] === cardIndex
                    ? 'rightAttempt'
                    : 'wrongAttempt'
                }>
                {renderCard(cardIndex, size)}
              </CardFace>
            </View>
          )
        );
      })}
      <View aria-hidden style={[styles.legend, getFrameStyle(undoFrame)]}>
        <StatusBadge status="attempt" size={undoFrame.height * 0.45} />
        <Typography size={undoFrame.height * 0.28} color={COLORS.primaryDark}>
          {translate('drag.attemptLegend')}
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.paper,
    borderRadius: RADII.small,
  },
});
