import type {Slots} from '../../types/drag';
import type {OrderingQuestion} from '../../types/games/ordering';
import type {MistakePrediction} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {getCardHighlight, getSlotsKey} from '../slots';
import {solveOrdering, sortCards} from './numberOrder';

const MAX_DIGIT_COUNT = 7;

interface OrderingMistake {
  mistakeId: MistakeId;
  /** The mistake misreads only the card that is written in words. */
  isAboutWords: boolean;
  getSortKey(value: number): number;
}

const ORDERING_MISTAKES: OrderingMistake[] = [
  {
    mistakeId: 'big-first-digit',
    isAboutWords: false,
    getSortKey: value => Number(String(value).padEnd(MAX_DIGIT_COUNT, '0')),
  },
  {
    mistakeId: 'big-last-group',
    isAboutWords: false,
    getSortKey: value => value % 1000,
  },
  {
    mistakeId: 'big-reversed-order',
    isAboutWords: false,
    getSortKey: value => -value,
  },
  {
    mistakeId: 'big-zero-omitted',
    isAboutWords: true,
    getSortKey: value => Number(`${Math.floor(value / 1000)}${value % 1000}`),
  },
  {
    mistakeId: 'big-as-heard',
    isAboutWords: true,
    getSortKey: value => Number(`${value - (value % 1000)}${value % 1000}`),
  },
];

/** Points at the first two neighbours that are out of order. */
export function listOrderingHighlights(
  slots: Slots,
  solution: Slots,
): string[] {
  const ranks = slots.map(cardIndex => solution.indexOf(cardIndex));
  const slotIndex = ranks.findIndex((rank, index) => rank > ranks[index + 1]);
  return slots.slice(slotIndex, slotIndex + 2).map(getCardHighlight);
}

export function predictOrderingMistakes(
  question: OrderingQuestion,
): MistakePrediction[] {
  const {numbers, wordsIndex} = question;
  const solution = solveOrdering(question);
  return ORDERING_MISTAKES.flatMap(({mistakeId, isAboutWords, getSortKey}) => {
    const slots = sortCards(
      question,
      numbers.map((value, index) =>
        !isAboutWords || index === wordsIndex ? getSortKey(value) : value,
      ),
    );
    const answerKey = getSlotsKey(slots);
    if (answerKey === getSlotsKey(solution)) {
      return [];
    }
    return {
      mistakeId,
      answerKey,
      highlights: isAboutWords
        ? [getCardHighlight(wordsIndex)]
        : listOrderingHighlights(slots, solution),
    };
  });
}
