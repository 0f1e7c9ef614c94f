import type {Page} from 'playwright-core';
import {getCenter} from '../touch';
import {createSlotSolver, findSlots, readCards} from './slotBoard';

// Each list names 2 to 9 times its multiplier.
const WORD_LISTS: [number, string][] = [
  [1, 'δύο τρεις τέσσερις πέντε έξι επτά οκτώ εννιά'],
  [10, 'είκοσι τριάντα σαράντα πενήντα εξήντα εβδομήντα ογδόντα ενενήντα'],
  [
    100,
    'διακόσιες τριακόσιες τετρακόσιες πεντακόσιες εξακόσιες επτακόσιες οκτακόσιες εννιακόσιες',
  ],
  [1, 'two three four five six seven eight nine'],
  [10, 'twenty thirty forty fifty sixty seventy eighty ninety'],
];

const ADDEND_BY_WORD = new Map(
  WORD_LISTS.flatMap(([multiplier, words]) =>
    words
      .split(' ')
      .map((word, index) => [word, (index + 2) * multiplier] as const),
  ),
);

const FACTOR_BY_WORD = new Map([
  ['χιλιάδες', 1000],
  ['thousand', 1000],
  ['hundred', 100],
]);

/** Reads a number written in digits or in words. */
export function readCardValue(text: string): number {
  if (/\d/.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return text
    .split(' ')
    .reduce(
      (value, word) =>
        value * (FACTOR_BY_WORD.get(word) ?? 1) +
        (ADDEND_BY_WORD.get(word) ?? 0),
      0,
    );
}

async function solveBoard(page: Page): Promise<number[]> {
  const values = (await readCards(page)).map(readCardValue);
  const firstStep = await getCenter(findSlots(page).first());
  const lastStep = await getCenter(findSlots(page).last());
  const ascending = [...values.keys()].sort(
    (first, second) => values[first] - values[second],
  );
  return lastStep.y < firstStep.y ? ascending : ascending.reverse();
}

export const orderingSolver = createSlotSolver(solveBoard);
