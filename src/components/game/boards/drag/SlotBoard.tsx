import {useMemo, type ReactNode} from 'react';
import {getCardHighlight} from '../../../../engine/slots';
import {useCardMoves} from '../../../../hooks/useCardMoves';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {
  DragPiece,
  SlotDraft,
  SlotLayout,
  Slots,
} from '../../../../types/drag';
import type {Size} from '../../../../types/geometry';
import {createCenteredFrame, createZone} from '../../../../utils/zones';
import {GestureDemo} from '../../GestureDemo';
import {AttemptCards} from './AttemptCards';
import {CardFace, type CardState} from './CardFace';
import {CardOutlines} from './CardOutlines';
import {CardSprite} from './CardSprite';
import {DragSurface} from './DragSurface';
import {SnapPreview} from './SnapPreview';
import {TapArea} from './TapArea';
import {ToolButton} from './ToolButton';

function listCardPieces(
  {cardSize, trayCenters, slotZones}: SlotLayout,
  slots: Slots,
): DragPiece[] {
  return trayCenters.map((trayCenter, cardIndex) => {
    const center = slotZones[slots.indexOf(cardIndex)]?.center ?? trayCenter;
    return {center, gripZones: [createZone(center, cardSize)]};
  });
}

interface SlotBoardProps {
  board: BoardProps<unknown, SlotDraft>;
  layout: SlotLayout;
  /** The index of the right card for each slot. */
  solution: number[];
  /** The number of slots that the worked answer has filled, or null while the child answers. */
  solvedCount: number | null;
  cardLabels: string[];
  slotLabels: string[];
  slotTestIDs: string[];
  placeholders?: string[];
  background: ReactNode;
  /** Must keep its identity between renders, or every card re-renders. */
  renderCard(cardIndex: number, size: Size): ReactNode;
}

/** A board on which cards go from a tray into slots, one card a slot. */
export function SlotBoard({
  board,
  layout,
  solution,
  solvedCount,
  cardLabels,
  slotLabels,
  slotTestIDs,
  placeholders,
  background,
  renderCard,
}: SlotBoardProps) {
  const {draft, marking, isLocked, isExample, isFirstUse} = board;
  const {cardSize, trayCenters, slotZones, undoFrame} = layout;
  const {translate} = useMessages();
  const {
    selectedIndex,
    canUndo,
    dropCard,
    tapCard,
    tapSlot,
    tapTray,
    undoMove,
  } = useCardMoves(board);

  const isExplaining = solvedCount !== null;
  const slots: Slots = isExplaining
    ? solution.slice(0, solvedCount)
    : draft.slots;
  const isUntouched = !canUndo && selectedIndex === null;
  const pieces = useMemo(() => listCardPieces(layout, slots), [layout, slots]);

  function getCardState(cardIndex: number): CardState {
    if (isExplaining || marking?.verdict === 'right') {
      return slots.includes(cardIndex) ? 'right' : 'idle';
    }
    if (cardIndex === selectedIndex) {
      return 'selected';
    }
    const isHighlighted =
      marking?.verdict === 'wrong' &&
      marking.highlights.includes(getCardHighlight(cardIndex));
    return isHighlighted ? 'hint' : 'idle';
  }

  return (
    <DragSurface
      board={board}
      pieces={pieces}
      listDropZones={() => slotZones}
      onTapPiece={tapCard}
      onDropPiece={dropCard}
      background={
        <>
          {background}
          <CardOutlines
            layout={layout}
            placeholders={placeholders}
            isAwaitingSlot={selectedIndex !== null}
          />
        </>
      }
      renderPreview={() => (
        <SnapPreview size={cardSize}>
          <CardFace size={cardSize} state="selected" />
        </SnapPreview>
      )}
      sprites={pieces.map(({center}, cardIndex) => (
        <CardSprite
          key={cardIndex}
          cardIndex={cardIndex}
          size={cardSize}
          center={center}
          state={getCardState(cardIndex)}
          renderCard={renderCard}
        />
      ))}>
      {trayCenters.map((center, cardIndex) => (
        <TapArea
          key={cardIndex}
          testID="tray-card"
          frame={createCenteredFrame(center, cardSize)}
          label={translate(
            slots.includes(cardIndex) ? 'drag.emptyTray' : 'drag.card',
            {label: cardLabels[cardIndex]},
          )}
          isSelected={cardIndex === selectedIndex && !slots.includes(cardIndex)}
          actsOnTouchStart={cardIndex !== selectedIndex}
          onPress={() => tapTray(cardIndex)}
        />
      ))}
      {slotZones.map(({frame}, slotIndex) => {
        const cardIndex = slots[slotIndex] ?? null;
        return (
          <TapArea
            key={slotIndex}
            testID={slotTestIDs[slotIndex]}
            frame={frame}
            label={translate('drag.slot', {
              slot: slotLabels[slotIndex],
              label:
                cardIndex === null
                  ? translate('common.empty')
                  : cardLabels[cardIndex],
            })}
            isSelected={cardIndex !== null && cardIndex === selectedIndex}
            actsOnTouchStart={cardIndex === null || selectedIndex === null}
            onPress={() => tapSlot(slotIndex)}
          />
        );
      })}
      {!isExplaining && (
        <ToolButton
          icon="undo"
          label={translate('common.undo')}
          frame={undoFrame}
          isDisabled={isLocked || !canUndo}
          onPress={undoMove}
        />
      )}
      {isExplaining && !isExample && (
        <AttemptCards
          layout={layout}
          slots={draft.slots}
          solution={solution}
          cardLabels={cardLabels}
          renderCard={renderCard}
        />
      )}
      {isFirstUse && !isLocked && isUntouched && (
        <GestureDemo from={trayCenters[solution[0]]} to={slotZones[0].center} />
      )}
    </DragSurface>
  );
}
