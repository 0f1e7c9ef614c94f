import type {Slots} from '../../types/drag';
import type {
  DecimalQuantity,
  MatchQuestion,
  Quantity,
} from '../../types/games/match';
import type {MistakePrediction} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {getCardHighlight, getSlotsKey, moveCard} from '../slots';
import {getHundredths, readDecimalDigits, solveMatch} from './quantities';

interface DecimalMistake {
  mistakeId: MistakeId;
  /** Whether the faulty method takes `decimal` and `other` for equal. */
  isTakenAsEqual?(decimal: DecimalQuantity, other: Quantity): boolean;
  /** The sort key that the faulty method gives a decimal below 1. */
  getSortKey?(decimal: DecimalQuantity): number;
}

function getIntegerPart({hundredths}: DecimalQuantity): number {
  return Math.floor(hundredths / 100);
}

function hasLeadingZero({hundredths}: DecimalQuantity): boolean {
  return hundredths % 100 < 10;
}

function dropLeadingZero(decimal: DecimalQuantity): number {
  return hasLeadingZero(decimal)
    ? 100 * getIntegerPart(decimal) + 10 * readDecimalDigits(decimal)
    : decimal.hundredths;
}

const DECIMAL_MISTAKES: DecimalMistake[] = [
  {
    mistakeId: 'dec-longer-larger',
    isTakenAsEqual: (decimal, other) =>
      (other.form === 'square' || other.form === 'coins') &&
      other.hundredths ===
        100 * getIntegerPart(decimal) + readDecimalDigits(decimal),
    getSortKey: readDecimalDigits,
  },
  {
    mistakeId: 'dec-shorter-larger',
    getSortKey: ({hundredths, decimalCount}) => hundredths - 100 * decimalCount,
  },
  {
    mistakeId: 'dec-zero-rule',
    getSortKey: decimal =>
      readDecimalDigits(decimal) - (hasLeadingZero(decimal) ? 100 : 0),
  },
  {
    mistakeId: 'dec-leading-zero',
    isTakenAsEqual: (decimal, other) =>
      dropLeadingZero(decimal) === getHundredths(other),
    getSortKey: dropLeadingZero,
  },
  {
    mistakeId: 'dec-trailing-zero',
    isTakenAsEqual: ({hundredths, decimalCount}, other) =>
      decimalCount === 2 &&
      hundredths % 10 === 0 &&
      getHundredths(other) === 10 * hundredths,
  },
  {
    mistakeId: 'dec-numerator-after-comma',
    isTakenAsEqual: (decimal, other) =>
      other.form === 'fraction' &&
      other.denominator % 10 === 0 &&
      getIntegerPart(decimal) === 0 &&
      !hasLeadingZero(decimal) &&
      other.numerator === readDecimalDigits(decimal),
  },
  {
    mistakeId: 'dec-bar-as-comma',
    isTakenAsEqual: (decimal, other) =>
      other.form === 'fraction' &&
      other.numerator === getIntegerPart(decimal) &&
      other.denominator === readDecimalDigits(decimal),
  },
  {
    mistakeId: 'dec-as-denominator',
    isTakenAsEqual: (decimal, other) =>
      other.form === 'fraction' &&
      getIntegerPart(decimal) === 0 &&
      other.numerator === 1 &&
      other.denominator === readDecimalDigits(decimal),
  },
];

export function getTargetHighlight(targetIndex: number): string {
  return `target-${targetIndex}`;
}

/** Points at the first target whose card is wrong, and at that card. */
export function listMatchHighlights(slots: Slots, solution: number[]) {
  const slotIndex = slots.findIndex(
    (cardIndex, index) => cardIndex !== solution[index],
  );
  return [getTargetHighlight(slotIndex), getCardHighlight(slots[slotIndex])];
}

/** Lists the answers that differ from `solution` by one or more of the pairs that the mistake confuses. */
function listConfusedAnswers(
  {targets, cards}: MatchQuestion,
  solution: number[],
  {isTakenAsEqual}: DecimalMistake,
): Slots[] {
  const isConfused = (first: Quantity, second: Quantity) =>
    first.form === 'decimal' && isTakenAsEqual?.(first, second);

  const answers: Slots[] = [];
  targets.forEach((target, slotIndex) => {
    cards.forEach((card, cardIndex) => {
      if (
        cardIndex !== solution[slotIndex] &&
        (isConfused(card, target) || isConfused(target, card))
      ) {
        answers.push(
          ...[solution, ...answers].map(slots =>
            moveCard(slots, cardIndex, slotIndex),
          ),
        );
      }
    });
  });
  return answers;
}

/** On one number line, a child lays the cards from left to right in the order that they believe in. */
function listMisorderedAnswers(
  {cards}: MatchQuestion,
  solution: number[],
  {getSortKey}: DecimalMistake,
): Slots[] {
  if (!getSortKey) {
    return [];
  }
  const sortKeys = cards.map(card =>
    card.form === 'decimal' ? getSortKey(card) : getHundredths(card),
  );
  const slots = [...solution].sort(
    (first, second) => sortKeys[first] - sortKeys[second],
  );
  return getSlotsKey(slots) === getSlotsKey(solution) ? [] : [slots];
}

export function predictMatchMistakes(
  question: MatchQuestion,
): MistakePrediction[] {
  const solution = solveMatch(question);
  const listAnswers =
    question.arrangement === 'pairs'
      ? listConfusedAnswers
      : listMisorderedAnswers;
  return DECIMAL_MISTAKES.flatMap(mistake =>
    listAnswers(question, solution, mistake).map(slots => ({
      mistakeId: mistake.mistakeId,
      answerKey: getSlotsKey(slots),
      highlights: listMatchHighlights(slots, solution),
      familyHintKey: 'hints.match.placeValue' as const,
    })),
  );
}
