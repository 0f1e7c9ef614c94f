import {useCallback, useMemo} from 'react';
import {COLORS} from '../../../../config/tokens';
import {getTargetHighlight} from '../../../../engine/match/matchMistakes';
import {solveMatch} from '../../../../engine/match/quantities';
import {getCardHighlight} from '../../../../engine/slots';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {MatchDraft, MatchQuestion} from '../../../../types/games/match';
import type {Size} from '../../../../types/geometry';
import type {Marking} from '../../../../types/marking';
import {SlotBoard} from '../drag/SlotBoard';
import {describeQuantity} from './describeQuantity';
import {createMatchLayout} from './matchLayout';
import {QuantityView} from './QuantityView';
import {SharedLine} from './SharedLine';
import type {TargetState} from './targetAppearance';
import {TargetPanel} from './TargetPanel';

type MatchBoardProps = BoardProps<MatchQuestion, MatchDraft>;

function getTargetState(
  {draft, marking, explanationIndex}: MatchBoardProps,
  targetIndex: number,
): TargetState {
  if (explanationIndex !== null) {
    return {
      appearance: targetIndex === explanationIndex ? 'explained' : 'idle',
      hasCard: targetIndex <= explanationIndex,
    };
  }
  const isHighlighted =
    marking?.verdict === 'wrong' &&
    marking.highlights.includes(getTargetHighlight(targetIndex));
  return {
    appearance: isHighlighted ? 'hint' : 'idle',
    hasCard: draft.slots[targetIndex] !== null,
  };
}

/** A hint highlights a target and the card on it, until that card moves. */
function removeStaleHighlights(
  marking: Marking | null,
  draft: MatchDraft,
): Marking | null {
  if (marking?.verdict !== 'wrong') {
    return marking;
  }
  const isPairIntact = draft.slots.some(
    (cardIndex, targetIndex) =>
      marking.highlights.includes(getTargetHighlight(targetIndex)) &&
      marking.highlights.includes(getCardHighlight(cardIndex)),
  );
  return isPairIntact ? marking : {...marking, highlights: []};
}

export function MatchBoard(props: MatchBoardProps) {
  // A new marking cancels a drag, so it must keep its identity between renders.
  const marking = useMemo(
    () => removeStaleHighlights(props.marking, props.draft),
    [props.marking, props.draft],
  );
  const board = {...props, marking};
  const {question, explanationIndex, width, height, isExample} = board;
  const {arrangement, targets, cards} = question;
  const messages = useMessages();
  const layout = useMemo(
    () => createMatchLayout(question, {width, height}, !isExample),
    [question, width, height, isExample],
  );
  const [slotLabels, cardLabels] = useMemo(
    () =>
      [targets, cards].map(quantities =>
        quantities.map(quantity =>
          describeQuantity(quantity, arrangement, messages),
        ),
      ),
    [targets, cards, arrangement, messages],
  );
  const renderCard = useCallback(
    (cardIndex: number, size: Size) => (
      <QuantityView
        quantity={cards[cardIndex]}
        textColor={COLORS.primaryDark}
        {...size}
      />
    ),
    [cards],
  );
  const states = targets.map((_, index) => getTargetState(board, index));

  return (
    <SlotBoard
      board={board}
      layout={layout}
      solution={solveMatch(question)}
      solvedCount={explanationIndex === null ? null : explanationIndex + 1}
      cardLabels={cardLabels}
      slotLabels={slotLabels}
      slotTestIDs={targets.map(({form}) => `slot-${form}`)}
      background={
        arrangement === 'sharedLine' ? (
          <SharedLine targets={targets} states={states} layout={layout} />
        ) : (
          targets.map((target, index) => (
            <TargetPanel
              key={index}
              target={target}
              targetIndex={index}
              layout={layout}
              {...states[index]}
            />
          ))
        )
      }
      renderCard={renderCard}
    />
  );
}
