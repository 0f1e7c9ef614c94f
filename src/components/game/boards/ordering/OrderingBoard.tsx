import {useCallback, useMemo} from 'react';
import {COLORS} from '../../../../config/tokens';
import {solveOrdering} from '../../../../engine/ordering/numberOrder';
import {spellNumber} from '../../../../engine/ordering/numberWords';
import {listOrderingSteps} from '../../../../engine/ordering/orderingSteps';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {SlotLayout, Slots} from '../../../../types/drag';
import type {
  OrderingDraft,
  OrderingQuestion,
} from '../../../../types/games/ordering';
import type {Size} from '../../../../types/geometry';
import {formatInteger} from '../../../../utils/notation';
import {Typography} from '../../../common/Typography';
import {SlotBoard} from '../drag/SlotBoard';
import {createStairLayout} from './stairLayout';
import {StairPicture} from './StairPicture';
import {StepNumber} from './StepNumber';

/** In a worked answer the tray holds the child's own order, and the cards leave from there. */
function arrangeTrayAsAttempt(layout: SlotLayout, slots: Slots): SlotLayout {
  return {
    ...layout,
    trayCenters: layout.trayCenters.map(
      (center, cardIndex) =>
        layout.attemptCenters[slots.indexOf(cardIndex)] ?? center,
    ),
  };
}

export function OrderingBoard(
  board: BoardProps<OrderingQuestion, OrderingDraft>,
) {
  const {question, draft, explanationIndex, width, height} = board;
  const {numbers, wordsIndex} = question;
  const {language, translate} = useMessages();
  const layout = useMemo(
    () => createStairLayout(question, {width, height}),
    [question, width, height],
  );
  const slotLabels = useMemo(
    () =>
      numbers.map((_, index) =>
        translate('ordering.step', {number: index + 1}),
      ),
    [numbers, translate],
  );
  const step =
    explanationIndex === null
      ? null
      : listOrderingSteps(question)[explanationIndex];
  const cardLabels = useMemo(
    () =>
      numbers.map((value, index) => {
        if (index !== wordsIndex) {
          return formatInteger(value, language);
        }
        const {key, values} = spellNumber(value);
        return translate(key, values);
      }),
    [numbers, wordsIndex, language, translate],
  );

  const renderCard = useCallback(
    (cardIndex: number, size: Size) => {
      if (cardIndex === wordsIndex && !step) {
        // The longest numbers take three tight lines.
        const fontSize = Math.min(size.width * 0.105, size.height * 0.25);
        return (
          <Typography
            size={fontSize}
            style={{lineHeight: fontSize * 1.1}}
            align="center"
            color={COLORS.primaryDark}>
            {cardLabels[cardIndex]}
          </Typography>
        );
      }
      return (
        <StepNumber
          value={numbers[cardIndex]}
          isUnderlined={step?.cardIndices.includes(cardIndex) ?? false}
          digitIndex={step?.digitIndex ?? null}
          {...size}
        />
      );
    },
    [numbers, wordsIndex, cardLabels, step],
  );

  return (
    <SlotBoard
      board={board}
      layout={step ? arrangeTrayAsAttempt(layout, draft.slots) : layout}
      solution={solveOrdering(question)}
      solvedCount={step?.solvedCount ?? null}
      cardLabels={cardLabels}
      slotLabels={slotLabels}
      slotTestIDs={numbers.map(() => 'slot-step')}
      placeholders={slotLabels}
      background={<StairPicture stair={layout.stair} />}
      renderCard={renderCard}
    />
  );
}
